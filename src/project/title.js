import { MAX_TITLE_LENGTH } from './projectLimits';

export const DEFAULT_TITLE = 'Untitled melody';

/** The length of `text` in code points, so that 🎵 or 𠮷 counts once. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Replaces each run of white space or control characters with one space, and trims. */
export function normalizeTitle(text) {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** A valid title from any text, such as a file name: normalized, truncated and never empty. */
export function coerceTitle(text) {
  const characters = Array.from(normalizeTitle(text));
  return characters.slice(0, MAX_TITLE_LENGTH).join('').trim() || DEFAULT_TITLE;
}
