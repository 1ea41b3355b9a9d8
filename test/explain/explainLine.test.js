import { RULE_IDS } from '../../src/counterpoint/rules';
import { explainLine } from '../../src/explain/explainLine';
import {
  FUX_MELODY,
  buildProject,
  parsePitches,
} from '../support/buildProject';

const FUX_COUNTER = 'A4 A4 G4 A4 B4 C5 C5 B4 D5 C#5 D5';

function explainNames(melodyNames, counterNames, overrides) {
  return explainLine(
    buildProject(melodyNames, overrides),
    parsePitches(counterNames),
  );
}

const getTitles = findings => findings.map(finding => finding.title);
const findRule = (explanation, ruleId) =>
  explanation.satisfiedRules.find(rule => rule.id === ruleId);

describe('a valid line', () => {
  const explanation = explainNames(FUX_MELODY, FUX_COUNTER);

  test('lists every hard rule', () => {
    expect(explanation.satisfiedRules.map(rule => rule.id).sort()).toEqual(
      [...RULE_IDS].sort(),
    );
  });

  test('cites its own cadence', () => {
    expect(findRule(explanation, 'cadence')).toMatchObject({
      detail:
        'A major 6th opens out to the octave. Musica ficta raises C to C♯, so that it leads up to D.',
      slotIndexes: [9, 10],
    });
  });

  test('names each penalty with its notes', () => {
    expect(getTitles(explanation.penalties)).toEqual([
      'Repeated note: A4–A4',
      'Repeated note: C5–C5',
      'Repeated climax: D5',
    ]);
  });

  test('has a modal cadence with ficta off', () => {
    const modalExplanation = explainNames(
      FUX_MELODY,
      FUX_COUNTER.replace('#', ''),
      { musicaFicta: false },
    );
    expect(findRule(modalExplanation, 'cadence').detail).toContain(
      'modal cadence',
    );
  });
});

test.each([
  ['- Bb4', 'B♭4 at note 2 is outside the scale'],
  ['- - A4', 'A perfect 4th at note 3'],
  ['- F4', 'A unison at note 2'],
  ['F4', 'Opens on a minor 3rd'],
  ['- C5 B4', 'Parallel 5ths, notes 2 and 3'],
  ['- - - F4 D5', 'Hidden 5th, notes 4 and 5'],
  ['- D4', 'The voices cross at note 2'],
  ['- D6', 'Too far apart at note 2'],
  ['- - B4 F5', 'Hard to sing, notes 3 and 4'],
  ['- D5 C5 B4 E5', 'Too many 6ths, notes 2 to 5'],
  ['D4 - - - - - F5 - A5', 'The line spans more than a 10th'],
  ['- - - - - - - - - - A4', 'Ends on a perfect 5th'],
  ['- - - - - - - - - G4 D5', 'The last note is not reached by step'],
  ['- - - - - - - - - C5 D5', 'The leading note is not raised'],
])('the counter-line %s is reported as "%s"', (counterNames, expectedTitle) => {
  expect(getTitles(explainNames(FUX_MELODY, counterNames).violations)).toEqual([
    expectedTitle,
  ]);
});

describe('style notes', () => {
  test.each([
    ['D4 G4', 'F4 B4', 'Overlap, notes 1 and 2'],
    ['D4 F4 E4', 'A4 D5 E5', 'No step back, notes 1 to 3'],
    ['D4 E4 F4 G4 F4', 'F4 G4 A4 B4 A4', 'Outlined tritone, notes 1 to 4'],
    ['D4 F4', 'B4 D5', 'Both voices leap, notes 1 and 2'],
    ['F4 B4', '- -', 'Awkward melody, notes 1 and 2'],
  ])('%s against %s gives "%s"', (melodyNames, counterNames, expectedTitle) => {
    expect(
      getTitles(explainNames(melodyNames, counterNames).styleNotes),
    ).toContain(expectedTitle);
  });

  test('a large leap followed by a step back gives none', () => {
    expect(explainNames('F4 F4 E4', 'A4 D5 C5').styleNotes).toEqual([]);
  });

  test('a tritone inside a longer scale gives none', () => {
    expect(explainNames('D4 E4 F4 G4 A4', 'F4 G4 A4 B4 C5').styleNotes).toEqual(
      [],
    );
  });
});

test('the student is not told to double the melody’s leading note', () => {
  expect(
    getTitles(explainNames('D4 F4 E4 C4 D4', '- - - C5').violations),
  ).toContain('The melody already has the leading note');
});
