import fc from 'fast-check';
import { CLASSIC_MELODIES } from '../../src/constants/classicMelodies';
import { solveCounterpoint } from '../../src/counterpoint/solveCounterpoint';
import { engraveScore } from '../../src/notation/engraveScore';
import { getScoreGutterWidth } from '../../src/notation/gutter';
import {
  FUX_MELODY,
  buildProject,
  parsePitches,
} from '../support/buildProject';
import {
  findClippedBoxes,
  findCollisions,
  getBoxes,
  pitchArbitrary,
  projectArbitrary,
} from '../support/engraving';

function engraveProject(project, { height = 220, ...overrides } = {}) {
  return engraveScore({
    project,
    counterPitches: null,
    notationValue: 'whole',
    height,
    gutterWidth: getScoreGutterWidth(project, height),
    columnWidth: 70,
    pixelRatio: 2,
    ...overrides,
  });
}

/** Puts the melody on the top staff, which `getStaffPosition` measures. */
function engraveNotes(noteNames, { notationValue = 'whole', ...key } = {}) {
  return engraveProject(
    buildProject(noteNames, { position: 'below', ...key }),
    { notationValue },
  );
}

function findBoxes(tile, name) {
  return getBoxes(tile.layers).filter(box => box.name === name);
}

function getCenterY(box) {
  return (box.top + box.bottom) / 2;
}

function getStaffPosition(tile, y) {
  const [bottomLineY, secondLineY] = findBoxes(tile, 'staffLine').map(
    getCenterY,
  );
  return Math.round((2 * (bottomLineY - y)) / (bottomLineY - secondLineY)) || 0;
}

function getPositions(tile, name) {
  return findBoxes(tile, name).map(box =>
    getStaffPosition(tile, getCenterY(box)),
  );
}

function getCentersX(tile, name) {
  return findBoxes(tile, name).map(box =>
    Math.round(tile.left + (box.left + box.right) / 2),
  );
}

describe('symbols', () => {
  test.each([
    ['treble', 'E4 B4 F5'],
    ['octave treble', 'E3 B3 F4'],
    ['bass', 'G2 D3 A3'],
  ])('the outer and middle lines of the %s clef are %s', (_, noteNames) => {
    expect(
      getPositions(engraveNotes(noteNames).tiles[0], 'noteheadWhole'),
    ).toEqual([0, 4, 8]);
  });

  test.each([
    ['D4', []],
    ['C4 C5', [-2]],
    ['A3 A4', [-2, -4]],
    ['D6', [10, 12]],
  ])('%s has ledger lines at %j', (noteNames, expectedPositions) => {
    expect(
      getPositions(engraveNotes(noteNames).tiles[0], 'ledgerLine'),
    ).toEqual(expectedPositions);
  });

  test.each([
    ['A4', 'rises an octave', [3, 10]],
    ['B4', 'falls an octave', [-3, 4]],
    ['E6', 'falls to the middle line', [4, 14]],
  ])('the stem of %s %s', (noteName, _, expectedPositions) => {
    const [tile] = engraveNotes(noteName, { notationValue: 'half' }).tiles;
    const [stem] = findBoxes(tile, 'stem');
    expect([stem.bottom, stem.top].map(y => getStaffPosition(tile, y))).toEqual(
      expectedPositions,
    );
  });

  test.each([
    ['treble', 'B4', [8, 5, 9, 6, 3]],
    ['bass', 'B2', [6, 3, 7, 4, 1]],
  ])(
    'five sharps stand on F, C, G, D and A of the %s clef',
    (_, noteName, expectedPositions) => {
      const { gutter } = engraveNotes(noteName, { tonic: 11, mode: 'ionian' });
      expect(getPositions(gutter, 'accidentalSharp').slice(0, 5)).toEqual(
        expectedPositions,
      );
    },
  );

  test('half notes have a barline after every second slot, and the last one is final', () => {
    const [tile] = engraveNotes('D4 E4 - F4 E4 D4', {
      notationValue: 'half',
    }).tiles;
    const getRightEdges = name => [
      ...new Set(findBoxes(tile, name).map(box => Math.round(box.right))),
    ];
    expect(getRightEdges('barline')).toEqual([140, 280, 411]);
    expect(getRightEdges('finalBarline')).toEqual([420]);
  });

  test('only perfect intervals are ringed', () => {
    const { tiles } = engraveProject(buildProject('D4 E4 D4'), {
      counterPitches: parsePitches('A4 C#5 D5'),
    });
    expect(getCentersX(tiles[0], 'ring')).toEqual([35, 175]);
  });
});

describe('layout', () => {
  const longestProject = buildProject(Array(32).fill('D4').join(' '));

  test('every note is centered in its column', () => {
    const { tiles } = engraveProject(longestProject);
    expect(tiles.flatMap(tile => getCentersX(tile, 'noteheadWhole'))).toEqual(
      longestProject.melody.map(({ index }) => 70 * index + 35),
    );
  });

  test('no tile reaches 4096 pixels at 32 wide columns on a 3x screen', () => {
    const { tiles } = engraveProject(longestProject, { columnWidth: 110 });
    expect(Math.max(...tiles.map(tile => tile.width)) * 3).toBeLessThan(4096);
  });

  test('fractional columns give tiles of whole points that add up to the score', () => {
    const { tiles } = engraveProject(longestProject, { columnWidth: 50.3 });
    expect(tiles.map(tile => tile.width)).toEqual([402, 403, 402, 403]);
  });

  describe.each(['above', 'below'])('with the counter-line %s', position => {
    test.each(CLASSIC_MELODIES)('no option of $title moves a staff', fields => {
      const project = buildProject(FUX_MELODY, { ...fields, position });
      const getStaffLines = counterPitches =>
        findBoxes(
          engraveProject(project, { counterPitches }).gutter,
          'staffLine',
        );
      const { options } = solveCounterpoint(project);
      expect(options.map(option => getStaffLines(option.pitches))).toEqual(
        Array(50).fill(getStaffLines(null)),
      );
    });
  });

  test('nothing is clipped or collides, for any notes at any size', () => {
    const settingsArbitrary = fc.record({
      counterPitches: fc.option(
        fc.array(pitchArbitrary, { maxLength: 32, size: 'max' }),
      ),
      notationValue: fc.constantFrom('whole', 'half'),
      height: fc.integer({ min: 120, max: 260 }),
      columnWidth: fc.double({ min: 44, max: 110, noNaN: true }),
      pixelRatio: fc.constantFrom(1, 2, 2.625, 3),
    });
    fc.assert(
      fc.property(projectArbitrary, settingsArbitrary, (project, settings) => {
        const { gutter, tiles } = engraveProject(project, settings);
        for (const { layers, width } of [gutter, ...tiles]) {
          const boxes = getBoxes(layers);
          expect(findClippedBoxes(boxes, width, settings.height)).toEqual([]);
          expect(findCollisions(boxes)).toEqual([]);
        }
      }),
    );
  });

  test('a double flat on a ledger line clears both barlines of the narrowest last column', () => {
    const project = buildProject('Eb4 Eb5', { tonic: 3, mode: 'aeolian' });
    const counterPitches = parsePitches('Eb5 Bbb5');
    const [tile] = engraveProject(project, {
      counterPitches,
      columnWidth: 44,
      height: 260,
    }).tiles;
    expect(findBoxes(tile, 'accidentalDoubleFlat')).toHaveLength(1);
    expect(findCollisions(getBoxes(tile.layers))).toEqual([]);
  });
});
