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

/** The transposition from the source tonic to the nearest target tonic, downward at a tritone. */
function createTonicTransposition(sourceKey, targetKey) {
  const semitoneDelta =
    getModulo(
      targetKey.tonic - sourceKey.tonic + TRITONE_SEMITONES,
      SEMITONES_PER_OCTAVE,
    ) - TRITONE_SEMITONES;
  const stepDelta =
    spellPitch(targetKey, sourceKey.tonic + semitoneDelta).step -
    spellPitch(sourceKey, sourceKey.tonic).step;
  return { semitoneDelta, mapStep: step => step + stepDelta };
}

/** The `{ mapStep, semitoneDelta }` that keeps the degrees, the pitches or the letters. */
function createTransposition(melodyPitches, sourceKey, targetKey) {
  const endsOnFinal =
    melodyPitches.length > 0 && isFinalPitch(sourceKey, melodyPitches.at(-1));
  if (endsOnFinal || sourceKey.tonic === targetKey.tonic) {
    return createTonicTransposition(sourceKey, targetKey);
  }
  if (melodyPitches.every(pitch => isPitchInScale(targetKey, pitch))) {
    const mapStep = step => {
      const { pitch } = getScaleNote(sourceKey, step);
      return isPitchInScale(targetKey, pitch)
        ? spellPitch(targetKey, pitch).step
        : step;
    };
    return { semitoneDelta: 0, mapStep };
  }
  return { semitoneDelta: 0, mapStep: step => step };
}

/**
 * Rewrites `columns` from `sourceKey` in `targetKey`, shifted by an octave if the range requires it.
 * @returns {import('./columns').Column[] | null} `null` if no octave holds the melody.
 */
export function transposeColumns(columns, sourceKey, targetKey) {
  const { mapStep, semitoneDelta } = createTransposition(
    getSoundingPitches(columns),
    sourceKey,
    targetKey,
  );

  /** A note outside the source scale keeps its sound, whatever the target scale has on its step. */
  function mapAlteration({ step, alteration }) {
    if (alteration === null) {
      return null;
    }
    const pitch =
      getScaleNote(sourceKey, step).pitch + alteration + semitoneDelta;
    return pitch - getScaleNote(targetKey, mapStep(step)).pitch;
  }

  function transposeWithShift(octaveShift) {
    const mapEntry = entry =>
      entry && {
        alteration: mapAlteration(entry),
        step: mapStep(entry.step) + octaveShift,
      };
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
