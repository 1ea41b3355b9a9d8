import { DEFAULT_TITLE, normalizeTitle } from '../project/title';

/** Reserved by a file system, read as URI syntax on Android, or invisible. */
const UNSAFE_CHARACTERS = /[\\/:*?"<>|#%\p{Cf}\p{Cs}\uFFFE\uFFFF]/gu;
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Leaves room for a suffix within the 255 bytes that file systems allow. */
const MAX_STEM_BYTE_COUNT = 200;

function truncateToByteCount(text, maxByteCount) {
  const characters = Array.from(text);
  while (new TextEncoder().encode(characters.join('')).length > maxByteCount) {
    characters.pop();
  }
  return characters.join('');
}

/**
 * A file name that is valid on every platform and keeps as much of `title` as possible.
 * @param {string} suffix Ends with the extension: ".mid" or " handout.musicxml".
 */
export function createExportFileName(title, suffix) {
  const safeTitle = normalizeTitle(title.replace(UNSAFE_CHARACTERS, ' '));
  const stem = truncateToByteCount(safeTitle, MAX_STEM_BYTE_COUNT)
    .replace(OUTER_DOTS_AND_SPACES, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return (stem || DEFAULT_TITLE) + suffix;
}
