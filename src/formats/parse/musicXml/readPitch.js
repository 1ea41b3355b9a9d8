import { MODE_IDS } from '../../../music/modes';
import {
  LETTERS,
  SEMITONES_PER_OCTAVE,
  STEPS_PER_OCTAVE,
  createNote,
} from '../../../music/note';
import { ImportError } from '../../importError';
import { getNumber, getText } from './xml';

/** The interval from written to sounding pitch of an instrument at concert pitch. */
export const NO_TRANSPOSITION = { stepCount: 0, semitoneCount: 0 };

const MAX_OCTAVE = 10;
const MAX_ALTERATION = 3;
const MAX_TRANSPOSITION = 60;
const MAX_FIFTHS = 14;

function getInteger(nodes, tagName, { defaultValue, maxMagnitude }) {
  const value = Math.round(getNumber(nodes, tagName, defaultValue));
  if (Math.abs(value) > maxMagnitude) {
    throw new ImportError(
      'malformed',
      `<${tagName}> value ${value} is out of range.`,
    );
  }
  return value;
}

/** The interval from written to sounding pitch, from the children of `<transpose>`. */
export function readTransposition(nodes) {
  const limits = { defaultValue: 0, maxMagnitude: MAX_TRANSPOSITION };
  const octaveCount = getInteger(nodes, 'octave-change', limits);
  const semitoneCount = getInteger(nodes, 'chromatic', limits);
  const stepCount =
    getInteger(nodes, 'diatonic', limits) ||
    Math.round((semitoneCount * STEPS_PER_OCTAVE) / SEMITONES_PER_OCTAVE);
  return {
    stepCount: stepCount + octaveCount * STEPS_PER_OCTAVE,
    semitoneCount: semitoneCount + octaveCount * SEMITONES_PER_OCTAVE,
  };
}

/** The sounding `{ step, pitch, isMicrotonal }`, from the children of `<pitch>`. */
export function readPitch(nodes, { stepCount, semitoneCount }) {
  const letter = getText(nodes, 'step').toUpperCase();
  const alteration = getNumber(nodes, 'alter', 0);
  if (!LETTERS.includes(letter) || Math.abs(alteration) > MAX_ALTERATION) {
    throw new ImportError(
      'malformed',
      `<step> "${letter}" with <alter> ${alteration} is not a pitch.`,
    );
  }
  const { step, pitch } = createNote({
    letter,
    alteration: Math.round(alteration),
    octave: getInteger(nodes, 'octave', { maxMagnitude: MAX_OCTAVE }),
  });
  return {
    step: step + stepCount,
    pitch: pitch + semitoneCount,
    isMicrotonal: !Number.isInteger(alteration),
  };
}

/** The sounding `{ fifths, mode }`, from the children of `<key>`. */
export function readKeySignature(nodes, { stepCount, semitoneCount }) {
  const writtenFifths = getInteger(nodes, 'fifths', {
    defaultValue: 0,
    maxMagnitude: MAX_FIFTHS,
  });
  // The position of the interval on the line of fifths: -2 for a B♭ instrument.
  const fifthsOffset =
    semitoneCount * STEPS_PER_OCTAVE - stepCount * SEMITONES_PER_OCTAVE;
  return { fifths: writtenFifths + fifthsOffset, mode: readMode(nodes) };
}

function readMode(nodes) {
  const mode = getText(nodes, 'mode').toLowerCase();
  if (mode === 'minor') {
    return 'aeolian';
  }
  return mode === 'major' || MODE_IDS.includes(mode) ? mode : null;
}
