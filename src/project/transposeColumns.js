import {
  getScaleNote,
  isFinalPitch,
  isPitchInScale,
  spellPitch,
} from '../music/key';
import { isPitchInRange } from '../music/limits';
import { getPitches } from '../music/line';
import { getModulo } from '../music/math';
import { SEMITONES_PER_OCTAVE, STEPS_PER_OCTAVE } from '../music/note';

const TRITONE_SEMITONES = 6;
const OCTAVE_SHIFTS = [0, -STEPS_PER_OCTAVE, STEPS_PER_OCTAVE];

function getSoundingPitches(columns) {
  return getPitches(columns).filter(pitch => pitch !== null);
}

/** Steps from the source tonic to the nearest target tonic, downward at a tritone. */
function getTonicStepDelta(sourceKey, targetKey) {
  const semitoneDelta =
    getModulo(
      targetKey.tonic - sourceKey.tonic + TRITONE_SEMITONES,
      SEMITONES_PER_OCTAVE,
    ) - TRITONE_SEMITONES;
  return (
    spellPitch(targetKey, sourceKey.tonic + semitoneDelta).step -
    spellPitch(sourceKey, sourceKey.tonic).step
  );
}

/** A function from source steps to target steps that keeps the degrees, the pitches or the letters. */
function createStepMapper(melodyPitches, sourceKey, targetKey) {
  const endsOnFinal =
    melodyPitches.length > 0 && isFinalPitch(sourceKey, melodyPitches.at(-1));
  if (endsOnFinal || sourceKey.tonic === targetKey.tonic) {
    const stepDelta = getTonicStepDelta(sourceKey, targetKey);
    return step => step + stepDelta;
  }
  if (melodyPitches.every(pitch => isPitchInScale(targetKey, pitch))) {
    return step => {
      const { pitch } = getScaleNote(sourceKey, step);
      return isPitchInScale(targetKey, pitch)
        ? spellPitch(targetKey, pitch).step
        : step;
    };
  }
  return step => step;
}

/**
 * Rewrites `columns` from `sourceKey` in `targetKey`, shifted by an octave if the range requires it.
 * @returns {import('./columns').Column[] | null} `null` if no octave holds the melody.
 */
export function transposeColumns(columns, sourceKey, targetKey) {
  const mapStep = createStepMapper(
    getSoundingPitches(columns),
    sourceKey,
    targetKey,
  );

  function transposeWithShift(octaveShift) {
    const mapEntry = entry =>
      entry && { ...entry, step: mapStep(entry.step) + octaveShift };
    const mapPitch = pitch =>
      getScaleNote(
        targetKey,
        mapStep(spellPitch(sourceKey, pitch).step) + octaveShift,
      ).pitch;
    return columns.map(({ pitch, pin, practice }) => ({
      pitch: pitch === null ? null : mapPitch(pitch),
      pin: mapEntry(pin),
      practice: mapEntry(practice),
    }));
  }

  return (
    OCTAVE_SHIFTS.map(transposeWithShift).find(candidate =>
      getSoundingPitches(candidate).every(isPitchInRange),
    ) ?? null
  );
}
