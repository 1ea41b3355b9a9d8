import { analyzeLine } from '../counterpoint/analyzeLine';
import { createDyads, getSlotIndexes } from '../counterpoint/dyad';
import { createMelodyContext } from '../counterpoint/melodyContext';
import { createMotions } from '../counterpoint/motion';
import { formatSlots } from './phrases';

/** What the describers read about one counter-line: `{ project, context, dyads, motions, analysis }`. */
export function collectLineFacts(project, pitches) {
  const context = createMelodyContext(project);
  const dyads = createDyads(context, pitches);
  return {
    project,
    context,
    dyads,
    motions: createMotions(dyads),
    analysis: analyzeLine(project, pitches),
  };
}

/** The first of `items` with the greatest `getValue(item)`, or `undefined` if there are none. */
export function findMaximum(items, getValue) {
  const values = items.map(getValue);
  return items[values.indexOf(Math.max(...values))];
}

/** The dyads with the lowest and the highest counter note. */
export function findCounterExtremes(dyads) {
  return [
    findMaximum(dyads, dyad => -dyad.counterNote.pitch),
    findMaximum(dyads, dyad => dyad.counterNote.pitch),
  ];
}

/** "notes 2 and 3". */
export function formatDyadSlots(dyads) {
  return formatSlots(getSlotIndexes(dyads));
}
