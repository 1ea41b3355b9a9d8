import { getScaleNote } from '../../../music/key';
import { clamp } from '../../../music/math';
import { NEW_PROJECT_SLOT_COUNT } from '../../../project/createProject';
import { TOUCH_SIZE } from '../../../theme/metrics';

/**
 * @typedef {{ slotIndex: number, step: number }} Cell
 * @typedef {{ lowStep: number, highStep: number }} StepRange
 */

export const RULER_HEIGHT = TOUCH_SIZE;
const MIN_ROW_HEIGHT = 28;
const MAX_COLUMN_WIDTH = 110;
const END_PADDING = 10;
const C3 = { step: 21, pitch: 48 };
const C6 = { step: 42, pitch: 84 };

/** The step at y = 0. It lies above every note, so that adding rows moves no existing row. */
const ORIGIN_STEP = 52;

/** The horizontal measures that the grid and the notation share. */
export function getColumnMetrics({ width, gutterWidth, slotCount }) {
  const viewportWidth = Math.max(width - gutterWidth, 0);
  const fittedWidth =
    (viewportWidth - END_PADDING) / Math.max(slotCount, NEW_PROJECT_SLOT_COUNT);
  const columnWidth = clamp(fittedWidth, TOUCH_SIZE, MAX_COLUMN_WIDTH);
  const contentWidth = columnWidth * slotCount + END_PADDING;
  return { slotCount, gutterWidth, columnWidth, viewportWidth, contentWidth };
}

/** Rows stretch when C3 to C6 would not fill `viewportHeight`. */
export function getRowHeight(viewportHeight) {
  return Math.max(
    MIN_ROW_HEIGHT,
    Math.ceil(viewportHeight / (C6.step - C3.step)),
  );
}

/** The y of the top of the row of `step`. */
export function getRowTop(step, rowHeight) {
  return (ORIGIN_STEP - step) * rowHeight;
}

/** The step of the row that contains `y`. */
export function getStepAt(y, rowHeight) {
  'worklet';
  return ORIGIN_STEP - Math.floor(y / rowHeight);
}

/** The smallest range that holds `steps`. */
export function getStepRange(steps) {
  return { lowStep: Math.min(...steps), highStep: Math.max(...steps) };
}

/** The rows of the key's pitches from C3 to C6, extended to hold `steps`. */
export function getRowRange(key, steps) {
  const lowStep =
    getScaleNote(key, C3.step).pitch < C3.pitch ? C3.step + 1 : C3.step;
  const highStep =
    getScaleNote(key, C6.step).pitch > C6.pitch ? C6.step - 1 : C6.step;
  return getStepRange([lowStep, highStep, ...steps]);
}

/** The steps of a range, lowest first. */
export function listSteps({ lowStep, highStep }) {
  return Array.from(
    { length: highStep - lowStep + 1 },
    (_, index) => lowStep + index,
  );
}

/** One cell for each column after `fromCell` up to `toCell`, on the straight line between them. */
export function interpolateCells(fromCell, toCell) {
  const slotDelta = toCell.slotIndex - fromCell.slotIndex;
  const cellCount = Math.max(Math.abs(slotDelta), 1);
  return Array.from({ length: cellCount }, (_, index) => {
    const progress = (index + 1) / cellCount;
    return {
      slotIndex: Math.round(fromCell.slotIndex + slotDelta * progress),
      step: Math.round(
        fromCell.step + (toCell.step - fromCell.step) * progress,
      ),
    };
  });
}
