import { getModulo } from './math';

/**
 * A pitch with its spelling. Elsewhere, a bare "pitch" is a MIDI number.
 * @typedef {object} Note
 * @property {number} step Letter position counted from C0, so C4 and C♯4 are 28.
 * @property {number} pitch MIDI number.
 */

export const STEPS_PER_OCTAVE = 7;
export const SEMITONES_PER_OCTAVE = 12;
export const LETTERS = ['C', 'D', 'E', 'F', 'G', 'A', 'B'];

/** Semitones above C of each natural letter, which is also the major scale. */
export const NATURAL_SEMITONES = [0, 2, 4, 5, 7, 9, 11];

/** MIDI number of the letter at `step`, with no accidental. */
export function getNaturalPitch(step) {
  const octave = Math.floor(step / STEPS_PER_OCTAVE);
  const semitones = NATURAL_SEMITONES[step - octave * STEPS_PER_OCTAVE];
  return (octave + 1) * SEMITONES_PER_OCTAVE + semitones;
}

/**
 * Builds a note from its written parts. The octave follows the letter, so C♭4 is MIDI 59.
 * @param {{ letter: string, alteration: number, octave: number }} spelling
 * @returns {Note}
 */
export function createNote({ letter, alteration, octave }) {
  const step = octave * STEPS_PER_OCTAVE + LETTERS.indexOf(letter);
  return { step, pitch: getNaturalPitch(step) + alteration };
}

/**
 * The inverse of `createNote`. `alteration` is in semitones: 1 is a sharp.
 * @returns {{ letter: string, alteration: number, octave: number }}
 */
export function getSpelling({ step, pitch }) {
  return {
    letter: LETTERS[getModulo(step, STEPS_PER_OCTAVE)],
    alteration: pitch - getNaturalPitch(step),
    octave: Math.floor(step / STEPS_PER_OCTAVE),
  };
}

/** "C♯". A double accidental repeats the sign, because text fonts lack 𝄪 and 𝄫. */
export function formatPitchClassName(note) {
  const { letter, alteration } = getSpelling(note);
  const sign = alteration > 0 ? '♯' : '♭';
  return letter + sign.repeat(Math.abs(alteration));
}

/** "C♯5". */
export function formatNoteName(note) {
  return formatPitchClassName(note) + getSpelling(note).octave;
}
