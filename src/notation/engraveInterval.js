import { createGlyph, createRing, getGlyphWidth } from './shapes';

// In ems.
export const RING_RADIUS = 0.92;
const RING_THICKNESS = 0.08;
const DIGIT_HEIGHT = 0.727;
const DIGIT_GAP = 0.11;

/** An interval number around a center, in ems. A perfect consonance is ringed. */
export function engraveInterval(interval, centerX, centerY) {
  const glyphNames = Array.from(`${interval.number}`, digit => `digit${digit}`);
  const width = glyphNames.reduce(
    (sum, name) => sum + getGlyphWidth(name) + DIGIT_GAP,
    -DIGIT_GAP,
  );
  const shapes = [];
  let left = centerX - width / 2;
  for (const name of glyphNames) {
    shapes.push(createGlyph(name, left, centerY + DIGIT_HEIGHT / 2));
    left += getGlyphWidth(name) + DIGIT_GAP;
  }
  if (interval.isPerfectConsonance) {
    shapes.push(
      createRing({
        centerX,
        centerY,
        radius: RING_RADIUS,
        thickness: RING_THICKNESS,
      }),
    );
  }
  return shapes;
}
