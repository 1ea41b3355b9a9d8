import { CLEFS } from './clefs';
import { createGlyph, getGlyphWidth } from './shapes';
import { getPositionY } from './staffLines';

/** `positions` are the staff positions under a treble clef, in the order of writing. */
const SHARP_SIGNATURE = {
  glyphName: 'accidentalSharp',
  positions: [8, 5, 9, 6, 3, 7, 4],
  advance: 1.05,
};
const FLAT_SIGNATURE = {
  glyphName: 'accidentalFlat',
  positions: [4, 7, 3, 6, 2, 5, 1],
  advance: 0.95,
};

const GAP = 0.6;
const CLEF_INDENT = 0.85;
const CLEF_WIDTH = CLEF_INDENT + getGlyphWidth(CLEFS.bass.glyphName) + GAP;
const TIME_SIGNATURE_POSITIONS = [6, 2];

/** The width of `engraveTimeSignature`, with the space after it. */
export const TIME_SIGNATURE_WIDTH = getGlyphWidth('timeSig4') + GAP / 2;

function getSignature({ fifths }) {
  const signature = fifths > 0 ? SHARP_SIGNATURE : FLAT_SIGNATURE;
  const positions = signature.positions.slice(0, Math.abs(fifths));
  return { ...signature, positions };
}

/** The width of `engraveClefAndKey`, with the space around it. It is the same for every clef. */
export function getClefAndKeyWidth(key) {
  const { positions, advance } = getSignature(key);
  return positions.length === 0
    ? CLEF_WIDTH
    : CLEF_WIDTH + positions.length * advance + GAP;
}

/** The clef of `staff`, with its left edge at `left`. */
export function engraveClef(staff, left) {
  const { glyphName, line } = staff.clef;
  return createGlyph(glyphName, left, getPositionY(staff, 2 * (line - 1)));
}

/** The clef and key signature of a staff that starts at `left`. */
export function engraveClefAndKey(staff, key, left) {
  const { glyphName, positions, advance } = getSignature(key);
  const accidentals = positions.map((position, index) =>
    createGlyph(
      glyphName,
      left + CLEF_WIDTH + index * advance,
      getPositionY(staff, position + staff.clef.signatureOffset),
    ),
  );
  return [engraveClef(staff, left + CLEF_INDENT), ...accidentals];
}

/** The 4/4 time signature, which serves both note values. */
export function engraveTimeSignature(staff, left) {
  return TIME_SIGNATURE_POSITIONS.map(position =>
    createGlyph('timeSig4', left, getPositionY(staff, position)),
  );
}
