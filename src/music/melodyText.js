import { isRaisedLeadingPitch } from './ficta';
import {
  ALL_KEYS,
  formatKeyName,
  formatTonicName,
  getScaleNote,
  isFinalPitch,
  isPitchInScale,
} from './key';
import { MIN_PITCH } from './limits';
import { getPitches, getSoundingIndexes, resizeLine } from './line';
import { createTextError, parseLineText } from './lineText';
import { formatNoteName } from './note';

/** Whether slot `index` holds a raised 7th whose diatonic pitch is within range. */
function isRaisedAt(key, pitches, index) {
  return (
    pitches[index] > MIN_PITCH && isRaisedLeadingPitch(key, pitches[index])
  );
}

/** The index of a raised 7th that precedes the closing final, or that awaits it while typing; or -1. */
function findLeadingNoteIndex(key, pitches, isComplete) {
  const [lastIndex, penultimateIndex] = getSoundingIndexes(pitches).reverse();
  const isRaised = index => isRaisedAt(key, pitches, index);
  if (isRaised(penultimateIndex) && isFinalPitch(key, pitches[lastIndex])) {
    return penultimateIndex;
  }
  return !isComplete && isRaised(lastIndex) ? lastIndex : -1;
}

function findOutOfScaleIndex(key, pitches, isComplete) {
  const leadingNoteIndex = findLeadingNoteIndex(key, pitches, isComplete);
  return pitches.findIndex(
    (pitch, index) =>
      pitch !== null &&
      index !== leadingNoteIndex &&
      !isPitchInScale(key, pitch),
  );
}

/**
 * A key that holds every pitch, or `null`. In order, it prefers any mode to locrian, a final on the
 * last note, the current tonic, major or minor, and few accidentals.
 */
function findFittingKey(pitches, currentKey) {
  const lastPitch = pitches[getSoundingIndexes(pitches).at(-1)];
  const getCosts = key =>
    [
      key.mode === 'locrian',
      !isFinalPitch(key, lastPitch),
      key.tonic !== currentKey.tonic,
      !['ionian', 'aeolian'].includes(key.mode),
      Math.abs(key.fifths),
    ]
      .map(Number)
      .join();
  const fittingKeys = ALL_KEYS.filter(
    key => findOutOfScaleIndex(key, pitches, true) === -1,
  );
  return (
    fittingKeys.reduce(
      (bestKey, key) => (getCosts(key) < getCosts(bestKey) ? key : bestKey),
      fittingKeys[0],
    ) ?? null
  );
}

function createOutOfScaleError(key, token) {
  const noteName = formatNoteName(token.note);
  const message = isRaisedLeadingPitch(key, token.note.pitch)
    ? `In ${formatKeyName(key)}, ${noteName} fits only just before the closing ${formatTonicName(key)}.`
    : `${noteName} is not in ${formatKeyName(key)}. Try ${formatNoteName(getScaleNote(key, token.note.step))}.`;
  return createTextError('outOfScale', token, message);
}

/** Whether the cadence has a 7th degree that the user marked with a natural sign. */
function hasExplicitModalCadence(key, tokens) {
  const [last, penultimate] = tokens.filter(token => token.note).reverse();
  return (
    Boolean(penultimate?.text.includes('♮')) &&
    isFinalPitch(key, last.note.pitch) &&
    isRaisedLeadingPitch(key, penultimate.note.pitch + 1)
  );
}

/**
 * Reads a typed melody in `key`. `fictaSlotIndex` is a slot that the field itself showed raised: its
 * sharp is dropped, not refused, once the cadence has moved elsewhere.
 * @returns {{ pitches: (number | null)[], fields: object } | { error: import('./lineText').TextError }}
 *   `pitches` are diatonic, and `fields` holds `musicaFicta` if the text decides it. An `outOfScale`
 *   error has a `suggestedKey`, which is `null` if no key fits.
 */
export function parseMelodyText(
  text,
  key,
  { isComplete, fictaSlotIndex = -1 },
) {
  const { tokens, error } = parseLineText(text, { isComplete });
  if (error) {
    return { error };
  }
  const pitches = getPitches(tokens.map(token => token.note));
  const leadingNoteIndex = findLeadingNoteIndex(key, pitches, isComplete);
  if (
    fictaSlotIndex !== leadingNoteIndex &&
    isRaisedAt(key, pitches, fictaSlotIndex)
  ) {
    pitches[fictaSlotIndex] -= 1;
  }
  const outOfScaleIndex = findOutOfScaleIndex(key, pitches, isComplete);
  if (outOfScaleIndex !== -1) {
    return {
      error: {
        ...createOutOfScaleError(key, tokens[outOfScaleIndex]),
        suggestedKey: findFittingKey(pitches, key),
      },
    };
  }
  if (leadingNoteIndex !== -1) {
    pitches[leadingNoteIndex] -= 1;
    return { pitches, fields: { musicaFicta: true } };
  }
  return {
    pitches,
    fields: hasExplicitModalCadence(key, tokens) ? { musicaFicta: false } : {},
  };
}

/**
 * Reads a student's typed counter-line. Notes outside the scale are kept, for the rules to report.
 * @returns {{ pitches: (number | null)[] } | { error: import('./lineText').TextError }}
 */
export function parseCounterText(text, melodyPitches, { isComplete }) {
  const { tokens, error } = parseLineText(text, {
    isComplete,
    maxSlotCount: melodyPitches.length,
  });
  const restIndex = tokens.findIndex(
    (token, index) => token.note && melodyPitches[index] === null,
  );
  if (restIndex !== -1) {
    return {
      error: createTextError(
        'noteOverRest',
        tokens[restIndex],
        `The melody rests in slot ${restIndex + 1}. Type - there.`,
      ),
    };
  }
  return error
    ? { error }
    : {
        pitches: resizeLine(
          getPitches(tokens.map(token => token.note)),
          melodyPitches.length,
        ),
      };
}
