import { isRaisedLeadingPitch } from '../../music/ficta';
import { createKey, isPitchInScale } from '../../music/key';
import { getModulo } from '../../music/math';
import { MODE_IDS, TONICS } from '../../music/modes';
import { SEMITONES_PER_OCTAVE } from '../../music/note';

/** Signatures this many fifths apart, such as those of F♯ and G♭, have the same scale. */
export const ENHARMONIC_FIFTHS = 12;

const MAJOR_TRIAD_SEMITONES = [0, 4, 7];
const WHOLE_TONE = 2;

/** A raised 7th before the cadence is common in the minor modes, so it counts as half a misfit. */
const LEADING_NOTE_COST = 0.5;

/**
 * Finds the key of a melody. `source` names the evidence that decided it.
 * @param {number[]} pitches At least one, without rests.
 * @param {{ fifths: number, mode: string | null }} [signature] As the file states it.
 * @returns {{ tonic: number, mode: string, source: 'statedMode' | 'signature' | 'notes' }}
 */
export function detectKey(pitches, signature) {
  const statedKey = signature && getStatedKey(pitches, signature);
  if (statedKey) {
    return {
      tonic: statedKey.tonic,
      mode: statedKey.mode,
      source: 'statedMode',
    };
  }
  const tonic = getModulo(pitches.at(-1), SEMITONES_PER_OCTAVE);
  const keys = MODE_IDS.map(mode => createKey({ tonic, mode }));
  const fittingKeys = selectLowest(keys, key => getMisfitCost(key, pitches));

  // Programs write an empty signature by default, so it holds only where the notes agree.
  const signatureKey =
    signature && keys.find(key => hasSignature(key, signature));
  if (
    signatureKey &&
    (signature.fifths !== 0 || fittingKeys.includes(signatureKey))
  ) {
    return { tonic, mode: signatureKey.mode, source: 'signature' };
  }
  const diatonicKeys = selectLowest(fittingKeys, key =>
    countChromaticPitches(key, pitches),
  );
  const [{ mode }] = selectLowest(diatonicKeys, key => Math.abs(key.fifths));
  return { tonic, mode, source: 'notes' };
}

function hasSignature(key, { fifths }) {
  return (key.fifths - fifths) % ENHARMONIC_FIFTHS === 0;
}

function findKey(mode, signature) {
  return TONICS.map(tonic => createKey({ tonic, mode })).find(key =>
    hasSignature(key, signature),
  );
}

/** "Major" may be a default, so it holds only for a melody that leaps to a note of its triad. */
function getStatedKey(pitches, signature) {
  if (signature.mode !== 'major') {
    return signature.mode && findKey(signature.mode, signature);
  }
  const key = findKey('ionian', signature);
  const lastPitch = pitches.at(-1);
  const approachPitch =
    pitches.filter(pitch => pitch !== lastPitch).at(-1) ?? lastPitch;
  const isConfirmed =
    Math.abs(lastPitch - approachPitch) > WHOLE_TONE &&
    MAJOR_TRIAD_SEMITONES.includes(
      getModulo(lastPitch - key.tonic, SEMITONES_PER_OCTAVE),
    ) &&
    (signature.fifths !== 0 || countChromaticPitches(key, pitches) === 0);
  return isConfirmed ? key : null;
}

function countChromaticPitches(key, pitches) {
  return pitches.filter(pitch => !isPitchInScale(key, pitch)).length;
}

function getMisfitCost(key, pitches) {
  const costs = pitches.map((pitch, index) => {
    if (isPitchInScale(key, pitch)) {
      return 0;
    }
    if (isRaisedLeadingPitch(key, pitch)) {
      return index === pitches.length - 2 ? 0 : LEADING_NOTE_COST;
    }
    return 1;
  });
  return costs.reduce((total, cost) => total + cost, 0);
}

/** The items that share the lowest `getCost(item)`. */
function selectLowest(items, getCost) {
  const costs = items.map(getCost);
  const lowestCost = Math.min(...costs);
  return items.filter((_, index) => costs[index] === lowestCost);
}
