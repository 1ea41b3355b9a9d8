import { analyzeLine } from '../counterpoint/analyzeLine';
import { getPitches, getSoundingIndexes } from '../music/line';

/** The slots that most need a hint: those of broken rules, the first unwritten one, then written ones from the end. */
function listHintSlots(project, pitches) {
  const violationIndexes = analyzeLine(project, pitches).violations.flatMap(
    violation => violation.slotIndexes,
  );
  const unwrittenIndexes = getSoundingIndexes(
    getPitches(project.melody),
  ).filter(index => pitches[index] === null);
  return [
    ...new Set([
      ...violationIndexes,
      ...unwrittenIndexes.slice(0, 1),
      ...getSoundingIndexes(pitches).reverse(),
    ]),
  ];
}

/**
 * The pitches of one slot from which the student's line `pitches` can still be completed. Without
 * `slotIndex`, it takes the first slot that needs a hint and has such a pitch.
 * @returns {Promise<{ index: number, pitch: number }[]>} Empty if no change to one note is enough.
 */
export async function findHint(
  solver,
  project,
  pitches,
  { slotIndex, signal },
) {
  for (const index of slotIndex === undefined
    ? listHintSlots(project, pitches)
    : [slotIndex]) {
    const viablePitches = await solver.findViablePitches(
      project,
      pitches,
      index,
    );
    if (viablePitches === null || signal?.aborted) {
      break;
    }
    if (viablePitches.length > 0) {
      return viablePitches.map(pitch => ({ index, pitch }));
    }
  }
  return [];
}
