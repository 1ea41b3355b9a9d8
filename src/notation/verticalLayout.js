import { clamp } from '../music/math';
import { getReachableOverflow } from './counterClef';
import { RING_RADIUS } from './engraveInterval';
import { engraveSlot } from './engraveSlot';
import { engraveClef } from './signatures';
import { STAFF_HEIGHT, positionStaff } from './staffLines';
import { getStaff } from './writtenScore';

// In staff spaces.
/** Holds stems, key signatures, the bracket's tips and the notes around one ledger line. */
const MIN_MARGIN = 2;
/** Holds three ledger lines on the outer side of the counter staff. */
const MIN_OUTER_COUNTER_MARGIN = 3.5;
const MIN_SYSTEM_HEIGHT =
  2 * STAFF_HEIGHT + 3 * MIN_MARGIN + MIN_OUTER_COUNTER_MARGIN;
/** Holds a double flat, a whole note on a ledger line and the final barline. */
const MIN_COLUMN_WIDTH = 5.5;

// In points.
const MAX_STAFF_SPACE = 10;
/** Kept free at each of the four margins: beside the two edges and the interval numbers. */
const MIN_PADDING = 3;
const MARGIN_COUNT = 4;

function getIntervalFontSize(height) {
  return clamp(height / 15, 10, 12);
}

function getIntervalRowHeight(height) {
  return 2 * RING_RADIUS * getIntervalFontSize(height);
}

function fitStaffSpace(height, systemHeight) {
  const freeHeight =
    height - getIntervalRowHeight(height) - MARGIN_COUNT * MIN_PADDING;
  return Math.min(freeHeight / systemHeight, MAX_STAFF_SPACE);
}

/** The largest staff space, in points, of any score that is `height` points high. */
export function getMaxStaffSpace(height) {
  return fitStaffSpace(height, MIN_SYSTEM_HEIGHT);
}

/** A step is half a staff space, and a notehead extends one step past its center. */
function getNoteheadMargin(overflow) {
  return (overflow + 1) / 2;
}

/** The `{ above, below }` staff spaces that a clef and its `bars` need outside the staff lines. */
export function getStaffMargins({ clef, bars }) {
  const staff = { clef, top: 0, lineThickness: 0 };
  const column = { left: 0, center: 0, right: MIN_COLUMN_WIDTH };
  const shapes = [
    engraveClef(staff, 0),
    ...bars
      .flat()
      .flatMap(slot => engraveSlot(staff, slot, column, 'whole').symbols),
  ];
  return {
    above: Math.max(MIN_MARGIN, ...shapes.map(({ top }) => -top)),
    below: Math.max(
      MIN_MARGIN,
      ...shapes.map(({ bottom }) => bottom - STAFF_HEIGHT),
    ),
  };
}

/** Reserves the height of every valid line, so that changing the option moves no staff. */
function getCounterMargins(score, position) {
  const needed = getStaffMargins(getStaff(score, 'counter'));
  const reach = getReachableOverflow(getStaff(score, 'melody').range, position);
  const getMargin = side =>
    Math.max(
      needed[side],
      getNoteheadMargin(reach[side]),
      side === position ? MIN_OUTER_COUNTER_MARGIN : MIN_MARGIN,
    );
  return { above: getMargin('above'), below: getMargin('below') };
}

/**
 * Scales and positions the two staves, and the row of interval numbers between them.
 * @returns {{
 *   staffSpace: number,
 *   staves: import('./staffLines').PositionedStaff[],
 *   intervalFontSize: number,
 *   intervalCenterY: number,
 * }} `staves` is in staff spaces, and the rest in points.
 */
export function layOutSystem(
  score,
  { position, height, columnWidth, pixelRatio },
) {
  const [upper, lower] = score.staves.map(staff =>
    staff.voice === 'counter'
      ? getCounterMargins(score, position)
      : getStaffMargins(staff),
  );
  const upperHeight = upper.above + STAFF_HEIGHT + upper.below;
  const lowerHeight = lower.above + STAFF_HEIGHT + lower.below;
  const fittingSpace = Math.min(
    fitStaffSpace(height, upperHeight + lowerHeight),
    columnWidth / MIN_COLUMN_WIDTH,
  );
  const pixelsPerSpace = Math.max(Math.floor(fittingSpace * pixelRatio), 1);
  const staffSpace = pixelsPerSpace / pixelRatio;

  const rowHeight = getIntervalRowHeight(height) / staffSpace;
  const contentHeight = upperHeight + rowHeight + lowerHeight;
  const padding = (height / staffSpace - contentHeight) / MARGIN_COUNT;
  const rowTop = padding + upperHeight + padding;
  const staffTops = [
    padding + upper.above,
    rowTop + rowHeight + padding + lower.above,
  ];
  return {
    staffSpace,
    staves: score.staves.map((staff, index) =>
      positionStaff(staff, staffTops[index], pixelsPerSpace),
    ),
    intervalFontSize: getIntervalFontSize(height),
    intervalCenterY: (rowTop + rowHeight / 2) * staffSpace,
  };
}
