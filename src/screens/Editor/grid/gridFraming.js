import { createKey, getMiddleFinal } from '../../../music/key';
import { getSteps } from '../../../music/line';
import { clamp } from '../../../music/math';
import { getRowTop, getStepRange } from './gridGeometry';

/** A 6th: the room left beside the melody for a counter-line that is not written yet. */
const COUNTER_ROOM_STEP_COUNT = 5;

/** Steps from the final that a typical melody covers. */
const DEFAULT_STEP_OFFSETS = [-1, 4];

/**
 * The rows that the grid should show: `fullRange` holds both voices, and `priorityRange` the notes
 * that stay in view when that is too tall. Those are `priorityNotes`, or else the melody.
 */
export function getGridFrame({
  projectFields,
  melodyNotes,
  counterNotes,
  priorityNotes,
}) {
  const writtenSteps = getSteps(melodyNotes);
  const finalStep = getMiddleFinal(createKey(projectFields)).step;
  const melodySteps =
    writtenSteps.length > 0
      ? writtenSteps
      : DEFAULT_STEP_OFFSETS.map(offset => finalStep + offset);
  const counterSteps = getSteps(counterNotes);
  const roomOffset =
    projectFields.position === 'above'
      ? COUNTER_ROOM_STEP_COUNT
      : -COUNTER_ROOM_STEP_COUNT;
  const roomSteps =
    counterSteps.length < melodySteps.length
      ? melodySteps.map(step => step + roomOffset)
      : [];
  const prioritySteps = getSteps(priorityNotes);
  return {
    fullRange: getStepRange([
      ...melodySteps,
      ...counterSteps,
      ...roomSteps,
      ...prioritySteps,
    ]),
    priorityRange: getStepRange(
      prioritySteps.length > 0 ? prioritySteps : melodySteps,
    ),
  };
}

/** The scroll offset that centers a frame as far as its priority range allows. */
export function getFramedOffset(
  { fullRange, priorityRange },
  viewportHeight,
  rowHeight,
) {
  const rowCount = Math.floor(viewportHeight / rowHeight);
  const centeredTopStep = Math.round(
    (fullRange.lowStep + fullRange.highStep + rowCount - 1) / 2,
  );
  return clamp(
    getRowTop(centeredTopStep, rowHeight),
    getRowTop(priorityRange.lowStep - 1, rowHeight) - viewportHeight,
    getRowTop(priorityRange.highStep, rowHeight),
  );
}
