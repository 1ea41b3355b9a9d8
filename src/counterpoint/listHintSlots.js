import { getPitches, getSoundingIndexes } from '../music/line';
import { analyzeLine } from './analyzeLine';

/** The slots that most need a hint: those of broken rules, the first unwritten one, then written ones from the end. */
export function listHintSlots(project, pitches) {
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
