import GLYPH_OUTLINES from './glyphOutlines.json';

/**
 * A filled outline with its bounding box. The y axis points down.
 * @typedef {object} Shape
 * @property {string} name A glyph name, or what a line is: 'stem', 'ledgerLine', 'barline'.
 * @property {number} left
 * @property {number} top
 * @property {number} right
 * @property {number} bottom
 * @property {string} pathData SVG path data.
 */

/**
 * The shapes of one color, which are drawn as one path.
 * @typedef {object} Layer
 * @property {'staff' | 'symbols' | 'melody' | 'counter' | 'intervals'} name
 * @property {number} scale Points in one unit of the shapes' coordinates.
 * @property {Shape[]} shapes
 */

function roundCoordinate(value) {
  return Math.round(value * 1000) / 1000;
}

function formatMove(x, y) {
  return `M${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

/** The width of a glyph's outline: in staff spaces for a music symbol, in ems for a digit. */
export function getGlyphWidth(name) {
  return GLYPH_OUTLINES[name].right - GLYPH_OUTLINES[name].left;
}

/** A glyph with its left edge at `left` and its baseline at `baseline`. */
export function createGlyph(name, left, baseline) {
  const outline = GLYPH_OUTLINES[name];
  return {
    name,
    left,
    top: baseline + outline.top,
    right: left + getGlyphWidth(name),
    bottom: baseline + outline.bottom,
    pathData: formatMove(left - outline.left, baseline) + outline.pathData,
  };
}

/** A rectangle, wound counterclockwise like the glyphs so that their overlap stays filled. */
export function createRectangle(name, { left, top, right, bottom }) {
  const width = roundCoordinate(right - left);
  const height = roundCoordinate(bottom - top);
  const pathData = `${formatMove(left, top)}v${height}h${width}v${-height}z`;
  return { name, left, top, right, bottom, pathData };
}

function formatCircle(centerX, centerY, radius, sweepFlag) {
  const diameter = roundCoordinate(2 * radius);
  const arc = `a${diameter / 2} ${diameter / 2} 0 1 ${sweepFlag}`;
  const move = formatMove(centerX - radius, centerY);
  return `${move}${arc} ${diameter} 0${arc} ${-diameter} 0z`;
}

/** A ring whose outer edge has the given `radius`. */
export function createRing({ centerX, centerY, radius, thickness }) {
  return {
    name: 'ring',
    left: centerX - radius,
    top: centerY - radius,
    right: centerX + radius,
    bottom: centerY + radius,
    pathData:
      formatCircle(centerX, centerY, radius, 0) +
      formatCircle(centerX, centerY, radius - thickness, 1),
  };
}

/** The data of one SVG path that draws all of `shapes`. */
export function mergePathData(shapes) {
  return shapes.map(shape => shape.pathData).join('');
}
