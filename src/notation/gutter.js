import { createKey } from '../music/key';
import { createGlyph, createRectangle } from './shapes';
import {
  TIME_SIGNATURE_WIDTH,
  engraveClefAndKey,
  engraveTimeSignature,
  getClefAndKeyWidth,
} from './signatures';
import { engraveStaffLines, getOuterEdges } from './staffLines';
import { getMaxStaffSpace } from './verticalLayout';

// In staff spaces.
const BRACKET_LEFT = 1.3;
const BRACKET_THICKNESS = 0.5;
const BRACKET_OVERHANG = 0.25;
const STAFF_LEFT = 2.15;

/**
 * The width, in whole points, of the bracket, clefs and signatures. It depends only on the key and
 * on `height`, so the columns beside it do not move when a note changes.
 */
export function getScoreGutterWidth(project, height) {
  const width =
    STAFF_LEFT + getClefAndKeyWidth(createKey(project)) + TIME_SIGNATURE_WIDTH;
  return Math.ceil(width * getMaxStaffSpace(height));
}

function engraveBracket([upperStaff, lowerStaff]) {
  const edges = getOuterEdges(upperStaff, lowerStaff);
  const top = edges.top - BRACKET_OVERHANG;
  const bottom = edges.bottom + BRACKET_OVERHANG;
  return [
    createGlyph('bracketTop', BRACKET_LEFT, top),
    createGlyph('bracketBottom', BRACKET_LEFT, bottom),
    createRectangle('bracket', {
      left: BRACKET_LEFT,
      top,
      right: BRACKET_LEFT + BRACKET_THICKNESS,
      bottom,
    }),
    createRectangle('systemBarline', {
      ...edges,
      left: STAFF_LEFT,
      right: STAFF_LEFT + upperStaff.lineThickness,
    }),
  ];
}

/**
 * The start of the system, `width` points wide, which stays in view while the bars scroll.
 * @returns {import('./shapes').Layer[]}
 */
export function engraveGutter(key, { staves, staffSpace }, width) {
  const lines = staves.flatMap(staff =>
    engraveStaffLines(staff, STAFF_LEFT, width / staffSpace),
  );
  const signatures = staves.flatMap(staff => [
    ...engraveClefAndKey(staff, key, STAFF_LEFT),
    ...engraveTimeSignature(staff, STAFF_LEFT + getClefAndKeyWidth(key)),
  ]);
  const symbols = [...engraveBracket(staves), ...signatures];
  return [
    { name: 'staff', scale: staffSpace, shapes: lines },
    { name: 'symbols', scale: staffSpace, shapes: symbols },
  ];
}
