import { createSlots, getPitches, trimTrailingRests } from '../../music/line';
import { buildWrittenScore } from '../../notation/writtenScore';

/** The part of each voice. `channel` counts from 0. */
export const PARTS = {
  melody: { name: 'Melody', channel: 0 },
  counter: { name: 'Counterpoint', channel: 1 },
};

/**
 * The score of the preview, without the empty slots after the last note.
 * @param {(number | null)[] | null} counterPitches `null` leaves the counter staff empty.
 * @throws {RangeError} If `counterPitches` lacks a pitch for a melody note.
 * @returns {import('../../notation/writtenScore').WrittenScore}
 */
export function buildExportScore(project, counterPitches, notationValue) {
  const melody = createSlots(trimTrailingRests(getPitches(project.melody)));
  const unmatchedSlot =
    counterPitches &&
    melody.find(({ index, pitch }) => pitch !== null && !counterPitches[index]);
  if (unmatchedSlot) {
    throw new RangeError(
      `counterPitches has no pitch for the melody note at index ${unmatchedSlot.index}.`,
    );
  }
  return buildWrittenScore(
    { ...project, melody },
    counterPitches,
    notationValue,
  );
}
