import { TOP_LINE_POSITION } from './clefs';
import { createRectangle } from './shapes';

/**
 * A written staff with its vertical position. Engraving measures in staff spaces.
 * @typedef {import('./writtenScore').WrittenStaff & { top: number, lineThickness: number }} PositionedStaff
 */

export const STAFF_HEIGHT = 4;

const LINE_POSITIONS = [0, 2, 4, 6, 8];
const LINE_THICKNESS = 0.11;
const THICK_BARLINE_WIDTH = 0.5;

/** From the left edge of the thin line to the right edge of the thick one. */
export const FINAL_BARLINE_WIDTH = 1;

/** Rounds a coordinate in staff spaces to the nearest pixel edge. */
export function roundToPixel(coordinate, pixelsPerSpace) {
  return Math.round(coordinate * pixelsPerSpace) / pixelsPerSpace;
}

/**
 * Puts a staff's top line at `top` staff spaces, rounded so that its lines cover whole pixels.
 * @returns {PositionedStaff}
 */
export function positionStaff(staff, top, pixelsPerSpace) {
  const pixelCount = Math.max(Math.round(LINE_THICKNESS * pixelsPerSpace), 1);
  const lineThickness = pixelCount / pixelsPerSpace;
  const topEdge = roundToPixel(top, pixelsPerSpace);
  return { ...staff, top: topEdge + lineThickness / 2, lineThickness };
}

/** The y coordinate of a staff position. */
export function getPositionY(staff, position) {
  return staff.top + (TOP_LINE_POSITION - position) / 2;
}

/** The outer `{ top, bottom }` edges of the lines from `upperStaff` to `lowerStaff`. */
export function getOuterEdges(upperStaff, lowerStaff = upperStaff) {
  return {
    top: upperStaff.top - upperStaff.lineThickness / 2,
    bottom: lowerStaff.top + STAFF_HEIGHT + lowerStaff.lineThickness / 2,
  };
}

/** A staff line or ledger line at `position`. */
export function engraveHorizontalLine(name, staff, { position, left, right }) {
  const top = getPositionY(staff, position) - staff.lineThickness / 2;
  const bottom = top + staff.lineThickness;
  return createRectangle(name, { left, top, right, bottom });
}

/** The five lines, from `left` to `right`. */
export function engraveStaffLines(staff, left, right) {
  return LINE_POSITIONS.map(position =>
    engraveHorizontalLine('staffLine', staff, { position, left, right }),
  );
}

/** A barline that ends at `right`. */
export function engraveBarline(staff, right) {
  const left = right - staff.lineThickness;
  return createRectangle('barline', { ...getOuterEdges(staff), left, right });
}

/** The thin and thick lines of a final barline that ends at `right`. */
export function engraveFinalBarline(staff, right) {
  const left = right - THICK_BARLINE_WIDTH;
  return [
    engraveBarline(staff, right - FINAL_BARLINE_WIDTH + staff.lineThickness),
    createRectangle('finalBarline', { ...getOuterEdges(staff), left, right }),
  ];
}
