/**
 * Writes src/notation/glyphOutlines.json and its licence from Bravura's music symbols and Inter's
 * digits. Run `node scripts/extractGlyphOutlines.js` after changing the glyph list.
 *
 * "Bravura" is a Reserved Font Name under the SIL Open Font License, so the extracted subset
 * must not be named after it.
 */
const fs = require('node:fs');
const path = require('node:path');
const opentype = require('opentype.js');

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/notation');
const TEXT_FONT_DIRECTORY = path.join(__dirname, '../src/assets/fonts');
const STAFF_SPACES_PER_EM = 4;

/** Code points by SMuFL glyph name. */
const SYMBOL_CODE_POINTS = {
  bracketTop: 0xe003,
  bracketBottom: 0xe004,
  gClef: 0xe050,
  gClef8vb: 0xe052,
  fClef: 0xe062,
  timeSig4: 0xe084,
  noteheadWhole: 0xe0a2,
  noteheadHalf: 0xe0a3,
  accidentalFlat: 0xe260,
  accidentalNatural: 0xe261,
  accidentalSharp: 0xe262,
  accidentalDoubleSharp: 0xe263,
  accidentalDoubleFlat: 0xe264,
  restWhole: 0xe4e3,
  restHalf: 0xe4e4,
};

function readFont(filePath) {
  return opentype.parse(Uint8Array.from(fs.readFileSync(filePath)).buffer);
}

function roundCoordinate(value) {
  return Number(value.toFixed(3));
}

function getCommandPoints({ x1, y1, x2, y2, x, y }) {
  return [
    [x1, y1],
    [x2, y2],
    [x, y],
  ]
    .filter(point => point[0] !== undefined)
    .map(point => point.map(roundCoordinate));
}

/** SVG path data in relative commands, so that one leading `M x y` positions the whole glyph. */
function formatRelativePath(commands) {
  let [penX, penY] = [0, 0];
  let pathData = '';
  // A fill closes each contour implicitly, so `Z` is omitted.
  for (const command of commands.filter(({ type }) => type !== 'Z')) {
    const points = getCommandPoints(command);
    const offsets = points.flatMap(([x, y]) => [x - penX, y - penY]);
    pathData += command.type.toLowerCase();
    pathData += offsets.map(roundCoordinate).join(' ');
    [penX, penY] = points.at(-1);
  }
  return pathData;
}

function extractGlyph(font, character, unitsPerEm) {
  const outline = font.charToGlyph(character).getPath(0, 0, unitsPerEm);
  const { x1, y1, x2, y2 } = outline.getBoundingBox();
  return {
    left: roundCoordinate(x1),
    top: roundCoordinate(y1),
    right: roundCoordinate(x2),
    bottom: roundCoordinate(y2),
    pathData: formatRelativePath(outline.commands),
  };
}

function writeOutlines() {
  const musicFont = readFont(
    require.resolve('@vexflow-fonts/bravura/bravura.otf'),
  );
  const textFont = readFont(
    path.join(TEXT_FONT_DIRECTORY, 'Inter-SemiBold.ttf'),
  );
  const glyphs = {};
  for (const [name, codePoint] of Object.entries(SYMBOL_CODE_POINTS)) {
    const character = String.fromCodePoint(codePoint);
    glyphs[name] = extractGlyph(musicFont, character, STAFF_SPACES_PER_EM);
  }
  for (const digit of '0123456789') {
    glyphs[`digit${digit}`] = extractGlyph(textFont, digit, 1);
  }
  fs.writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'glyphOutlines.json'),
    `${JSON.stringify(glyphs, null, 2)}\n`,
  );
}

function writeLicense() {
  const notice = [
    'The music symbols in glyphOutlines.json are derived from the font whose licence follows.',
    'Its digits are derived from Inter: see ../assets/fonts/Inter-LICENSE.txt.',
  ].join('\n');
  const license = fs.readFileSync(
    require.resolve('@vexflow-fonts/bravura/LICENSE.txt'),
    'utf8',
  );
  fs.writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'glyphOutlines-LICENSE.txt'),
    `${notice}\n\n${license}`,
  );
}

writeOutlines();
writeLicense();
