import { getScaleDegree } from '../music/key';
import { MIN_NOTE_COUNT } from '../music/limits';
import { isStep } from './motion';

/** Whether a melody whose last two notes are on these steps reaches the final by step. */
export function isValidEnding(key, penultimateStep, lastStep) {
  return (
    getScaleDegree(key, lastStep) === 1 && isStep(lastStep - penultimateStep)
  );
}

/**
 * The reason why a melody cannot have a counter-line, if that is evident without a search.
 * @returns {{ status: string, reasonCode?: string, faultSlotIndexes: number[] } | null}
 */
export function findMelodyFault(context) {
  const { key, melodyNotes, penultimateIndex, lastIndex } = context;
  if (context.soundingIndexes.length < MIN_NOTE_COUNT) {
    return { status: 'tooShort', faultSlotIndexes: [] };
  }
  const penultimateStep = melodyNotes[penultimateIndex].step;
  if (!isValidEnding(key, penultimateStep, melodyNotes[lastIndex].step)) {
    return {
      status: 'noSolution',
      reasonCode: 'invalidMelodyEnding',
      faultSlotIndexes: [penultimateIndex, lastIndex],
    };
  }
  return null;
}
