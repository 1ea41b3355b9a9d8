import { createNote } from './note';

const ALTERATIONS = {
  '': 0,
  '♮': 0,
  '#': 1,
  '♯': 1,
  '##': 2,
  '♯♯': 2,
  x: 2,
  '𝄪': 2,
  b: -1,
  '♭': -1,
  bb: -2,
  '♭♭': -2,
  '𝄫': -2,
};

const NOTE_NAME_PATTERN = new RegExp(
  `^([a-g])(${Object.keys(ALTERATIONS).join('|')})(\\d{1,2})$`,
);

/**
 * Parses a letter, an optional accidental and an octave, in either case: "C#4", "bb3", "F♮5".
 * @returns {import('./note').Note | null} `null` if `text` is not a note name.
 */
export function parseNoteName(text) {
  const match = NOTE_NAME_PATTERN.exec(text.normalize('NFKC').toLowerCase());
  if (!match) {
    return null;
  }
  const [, letter, accidental, octave] = match;
  return createNote({
    letter: letter.toUpperCase(),
    alteration: ALTERATIONS[accidental],
    octave: Number(octave),
  });
}
