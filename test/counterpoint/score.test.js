import { analyzeLine } from '../../src/counterpoint/analyzeLine';
import { createOption } from '../../src/counterpoint/createOption';
import {
  FUX_MELODY,
  buildProject,
  parsePitches,
} from '../support/buildProject';

const FUX_COUNTER = 'A4 A4 G4 A4 B4 C5 C5 B4 D5 C#5 D5';

function analyzeNotes(melody, counter, overrides) {
  return analyzeLine(buildProject(melody, overrides), parsePitches(counter));
}

test('the ratios count 3rds and 6ths, independent motions and steps', () => {
  expect(analyzeNotes(FUX_MELODY, FUX_COUNTER).ratios).toEqual({
    imperfectRatio: 7 / 11,
    contraryObliqueRatio: 6 / 10,
    stepRatio: 7 / 10,
  });
});

test('the dials weight the ratios into the score', () => {
  const dials = { consonanceDial: 80, independenceDial: 30 };
  const consonance = 0.5 * (0.8 * (7 / 11) + 0.2 * 0.5);
  const independence = 0.5 * (0.3 * 0.6 + 0.7 * 0.7);

  expect(analyzeNotes(FUX_MELODY, FUX_COUNTER, dials)).toMatchObject({
    scoreTerms: {
      consonance: expect.closeTo(consonance, 10),
      independence: expect.closeTo(independence, 10),
      penalty: 0.06,
    },
    score: expect.closeTo(consonance + independence - 0.06, 10),
  });
});

test('a negative score is clamped to 0', () => {
  const dials = { consonanceDial: 100, independenceDial: 0 };

  expect(analyzeNotes('D4 D4 D4', 'A4 A4 A4', dials).score).toBe(0);
});

test.each([
  [
    'each repeated note',
    'A4 A4 A4 B4',
    ['repeatedNote 0,1', 'repeatedNote 1,2'],
  ],
  [
    'each two adjacent leaps',
    'F4 A4 C5 A4',
    ['consecutiveLeaps 0,1,2', 'consecutiveLeaps 1,2,3'],
  ],
  ['a repeated climax, once', 'B4 A4 B4 A4 B4', ['repeatedClimax 0,2,4']],
  ['nothing across a gap', 'F4 A4 - A4 C5', []],
])('the penalties cover %s', (_, counter, expected) => {
  const { penalties } = analyzeNotes(FUX_MELODY, counter);

  expect(
    penalties.map(
      ({ penaltyId, slotIndexes }) => `${penaltyId} ${slotIndexes}`,
    ),
  ).toEqual(expected);
});

test('a line is complete once every melody note has a counter note', () => {
  expect(analyzeNotes('D4 - E4 D4', 'D5 - C#5 D5').isComplete).toBe(true);
  expect(analyzeNotes('D4 - E4 D4', 'D5 - - D5').isComplete).toBe(false);
});

test('an empty melody has a finite score and no violations', () => {
  expect(analyzeNotes('- -', '- -')).toMatchObject({
    score: 0.125,
    violations: [],
  });
});

test('createOption pads a line to the length of the melody', () => {
  const project = buildProject('D4 E4 D4 -');

  expect(createOption(project, parsePitches('D5 C#5 D5'), 7)).toEqual({
    key: '74,73,74,-',
    pitches: [74, 73, 74, null],
    score: expect.closeTo(0.688333, 6),
    rank: 7,
    penalties: ['repeatedClimax'],
  });
});
