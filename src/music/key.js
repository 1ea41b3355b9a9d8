import { getModulo } from './math';
import { MODES, MODE_IDS, TONICS } from './modes';
import {
  SEMITONES_PER_OCTAVE,
  STEPS_PER_OCTAVE,
  formatPitchClassName,
  getNaturalPitch,
} from './note';

/**
 * @typedef {object} Key
 * @property {number} tonic Pitch class, C = 0.
 * @property {string} mode Id in `MODES`.
 * @property {number} fifths Key signature from -6 (flats) to 5 (sharps).
 * @property {number} tonicLetterIndex Letter of the tonic, C = 0.
 * @property {number[]} alterations Semitones that the signature adds to each letter, C first.
 */

const STEPS_PER_FIFTH = 4;
const SEMITONES_PER_FIFTH = 7;
const MIDDLE_C = 60;

/** The position of `pitch` on the line of fifths (C = 0, G = 1, F = -1), from `lowestPosition` upward. */
function getFifthsPosition(pitch, lowestPosition) {
  return (
    lowestPosition +
    getModulo(
      pitch * SEMITONES_PER_FIFTH - lowestPosition,
      SEMITONES_PER_OCTAVE,
    )
  );
}

function getLetterIndex(fifthsPosition) {
  return getModulo(fifthsPosition * STEPS_PER_FIFTH, STEPS_PER_OCTAVE);
}

/** Positions -1 (F) to 5 (B) are natural, and each further 7 add a sharp. */
function getAlteration(fifthsPosition) {
  return Math.floor((fifthsPosition + 1) / STEPS_PER_OCTAVE);
}

/**
 * Spells a key with the signature that has the fewest accidentals, flats at six.
 * @param {{ tonic: number, mode: string }} source A project, or any object with these fields.
 * @returns {Key}
 */
export function createKey({ tonic, mode }) {
  const { fifthsOffset } = MODES[mode];
  const tonicPosition = getFifthsPosition(tonic, -6 - fifthsOffset);
  const fifths = tonicPosition + fifthsOffset;
  const alterations = new Array(STEPS_PER_OCTAVE).fill(0);
  for (let position = fifths - 1; position <= fifths + 5; position++) {
    alterations[getLetterIndex(position)] = getAlteration(position);
  }
  return {
    tonic,
    mode,
    fifths,
    tonicLetterIndex: getLetterIndex(tonicPosition),
    alterations,
  };
}

/** The 84 keys. */
export const ALL_KEYS = MODE_IDS.flatMap(mode =>
  TONICS.map(tonic => createKey({ tonic, mode })),
);

/** The note of the key's scale at `step`. */
export function getScaleNote(key, step) {
  const alteration = key.alterations[getModulo(step, STEPS_PER_OCTAVE)];
  return { step, pitch: getNaturalPitch(step) + alteration };
}

/** The scale degree at `step`, from 1 (the final) to 7. */
export function getScaleDegree(key, step) {
  return getModulo(step - key.tonicLetterIndex, STEPS_PER_OCTAVE) + 1;
}

/**
 * Spells any MIDI number. The five pitches outside the scale take the spellings nearest to the
 * signature: with no signature, E♭, B♭, F♯, C♯ and G♯. These include every ficta note.
 * @returns {import('./note').Note}
 */
export function spellPitch(key, pitch) {
  const position = getFifthsPosition(pitch, key.fifths - 3);
  const naturalPitch = pitch - getAlteration(position);
  const octave = Math.floor(naturalPitch / SEMITONES_PER_OCTAVE) - 1;
  return { step: octave * STEPS_PER_OCTAVE + getLetterIndex(position), pitch };
}

/** Whether a MIDI number belongs to the key's scale. */
export function isPitchInScale(key, pitch) {
  return getScaleNote(key, spellPitch(key, pitch).step).pitch === pitch;
}

/** Whether a MIDI number is the key's tonic, in any octave. */
export function isFinalPitch(key, pitch) {
  return pitch % SEMITONES_PER_OCTAVE === key.tonic;
}

/** The key's final in the octave from middle C upward. */
export function getMiddleFinal(key) {
  return spellPitch(key, MIDDLE_C + key.tonic);
}

/** "E♭". */
export function formatTonicName(key) {
  return formatPitchClassName(getMiddleFinal(key));
}

/** "D dorian", "C major". */
export function formatKeyName(key) {
  return `${formatTonicName(key)} ${MODES[key.mode].keyName}`;
}
