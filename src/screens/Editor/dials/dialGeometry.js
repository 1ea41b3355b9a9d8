import { clamp } from '../../../music/math';
import { MAX_DIAL_VALUE, MIN_DIAL_VALUE } from '../../../project/projectLimits';

export const DIAL_SIZE = 104;
const CENTER = DIAL_SIZE / 2;
const RADIUS = 41;
const SWEEP_ANGLE = 1.5 * Math.PI;

/** Near the center a small movement is a large angle, so touches there are ignored. */
const DEAD_ZONE_RADIUS = 16;

/** The point of `value` on the arc, which runs clockwise from lower left to lower right. */
export function getDialPoint(value) {
  const angle = (value / MAX_DIAL_VALUE - 0.5) * SWEEP_ANGLE;
  return {
    x: CENTER + RADIUS * Math.sin(angle),
    y: CENTER - RADIUS * Math.cos(angle),
  };
}

/** The SVG path of the arc from the minimum to `value`. */
export function getArcPath(value) {
  const start = getDialPoint(MIN_DIAL_VALUE);
  const end = getDialPoint(value);
  const largeArcFlag = Number((value / MAX_DIAL_VALUE) * SWEEP_ANGLE > Math.PI);
  return `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

/** The value under a touch at `x`, `y`, or `null` in the dead zone. */
function getValueAt({ x, y }) {
  if (Math.hypot(x - CENTER, y - CENTER) < DEAD_ZONE_RADIUS) {
    return null;
  }
  const angle = Math.atan2(x - CENTER, CENTER - y);
  return clamp(
    Math.round((angle / SWEEP_ANGLE + 0.5) * MAX_DIAL_VALUE),
    MIN_DIAL_VALUE,
    MAX_DIAL_VALUE,
  );
}

/** The value after a drag from `previousValue` to `point`. It stops at each end and does not wrap. */
export function getTurnedValue(previousValue, point) {
  const value = getValueAt(point) ?? previousValue;
  const hasCrossedGap =
    previousValue !== null &&
    Math.abs(value - previousValue) > MAX_DIAL_VALUE / 2;
  return hasCrossedGap ? previousValue : value;
}
