import { analyzeLine } from '../../src/counterpoint/analyzeLine';
import { buildProject, parsePitches } from '../support/buildProject';
import fuxFigures from './fixtures/fuxFigures.json';

const BELOW = { position: 'below' };

/** Each violation as "ruleId 1,2". */
function listViolations(melody, counter, overrides) {
  const project = buildProject(melody, overrides);
  return analyzeLine(project, parsePitches(counter)).violations.map(
    ({ ruleId, slotIndexes }) => `${ruleId} ${slotIndexes}`,
  );
}

/** Puts a passage between an unwritten opening and ending, so that it starts at slot 1. */
function listPassageViolations(melody, counter, overrides) {
  return listViolations(`D4 ${melody} E4 D4`, `- ${counter} - -`, overrides);
}

describe('a passage that breaks one rule', () => {
  test.each([
    ['a note outside the scale', 'D4', 'F#4', 'scaleMembership 1'],
    ['a leading note before the cadence', 'A4', 'C#5', 'scaleMembership 1'],
    ['a 4th', 'D4', 'G4', 'verticalConsonance 1'],
    ['a 9th', 'D4', 'E5', 'verticalConsonance 1'],
    ['a diminished 5th', 'B3', 'F4', 'verticalConsonance 1'],
    [
      'a diminished then a perfect 5th',
      'B3 C4',
      'F4 G4',
      'verticalConsonance 1',
    ],
    ['a unison', 'F4', 'F4', 'interiorUnison 1'],
    ['parallel 5ths', 'F4 G4', 'C5 D5', 'consecutivePerfect 1,2'],
    ['parallel octaves by leap', 'D4 F4', 'D5 F5', 'consecutivePerfect 1,2'],
    ['a 5th to a 12th', 'G4 D4', 'D5 A5', 'consecutivePerfect 1,2'],
    ['a repeated 5th', 'F4 F4', 'C5 C5', 'consecutivePerfect 1,2'],
    ['a similar leap into a 5th', 'F4 G4', 'A4 D5', 'directPerfect 1,2'],
    ['a note under the melody', 'F4', 'D4', 'voiceCrossing 1'],
    ['a 13th', 'D4', 'B5', 'voiceSpacing 1'],
    ['a tritone leap', 'D4 D4', 'F4 B4', 'melodicInterval 1,2'],
    ['a leap of a 7th', 'E4 D4', 'G4 F5', 'melodicInterval 1,2'],
    ['a leap of a 9th', 'D4 E4', 'F4 G5', 'melodicInterval 1,2'],
    ['four 6ths', 'C4 D4 E4 F4', 'A4 B4 C5 D5', 'imperfectRun 1,2,3,4'],
    [
      'five 3rds and 10ths',
      'D4 E4 F4 F4 E4',
      'F4 G4 A4 A5 G5',
      'imperfectRun 1,2,3,4,5',
    ],
    ['a range of an 11th', 'C4 - F4', 'E4 - A5', 'pitchRange 1,3'],
    ['a note above C7', 'B6', 'D7', 'pitchRange 1'],
  ])('%s', (_, melody, counter, expected) => {
    expect(listPassageViolations(melody, counter)).toEqual([expected]);
  });

  test('a melody that leaps into a 5th over a counter-line that steps', () => {
    expect(listPassageViolations('A4 D5', 'F4 G4', BELOW)).toEqual([
      'directPerfect 1,2',
    ]);
  });
});

describe('a passage that breaks no rule', () => {
  test.each([
    ['a 5th reached by contrary steps', 'E4 D4', 'G4 A4'],
    ['an octave leap from a 3rd to a 10th', 'D4 D4', 'F4 F5'],
    ['a 5th reached by a similar step in the upper voice', 'E4 G4', 'C5 D5'],
    ['a 12th', 'D4', 'A5'],
    ['three 3rds', 'D4 E4 F4', 'F4 G4 A4'],
    ['four 3rds divided by a rest', 'D4 E4 - F4 G4', 'F4 G4 - A4 B4'],
    ['5ths divided by a rest', 'F4 - G4', 'C5 - D5'],
    ['a range of a 10th', 'D4 - F4', 'F4 - A5'],
  ])('%s', (_, melody, counter) => {
    expect(listPassageViolations(melody, counter)).toEqual([]);
  });
});

describe('the opening', () => {
  test.each([
    ['D4', 'above', []],
    ['A4', 'above', []],
    ['D3', 'below', []],
    ['F4', 'above', ['openingInterval 0']],
    ['G3', 'below', ['openingInterval 0']],
  ])('%s %s D4 gives %j', (counter, position, expected) => {
    expect(listViolations('D4 E4 D4', counter, { position })).toEqual(expected);
  });
});

describe('the cadence', () => {
  test.each([
    ['a raised leading note', 'D4 E4 D4', '- C#5 D5', []],
    ['a falling step against a rising ending', 'D4 C4 D4', '- E4 D4', []],
    ['a last 5th', 'D4 E4 D4', '- G4 A4', ['cadence 2']],
    ['a leap to the last note', 'D4 E4 D4', '- G4 D5', ['cadence 1,2']],
    ['a leap across a rest', 'D4 E4 - D4', '- G4 - D5', ['cadence 1,3']],
    ['an unraised leading note', 'D4 E4 D4', '- C5 D5', ['cadence 1']],
  ])('with ficta and %s', (_, melody, counter, expected) => {
    expect(listViolations(melody, counter)).toEqual(expected);
  });

  test.each([
    ['- C5 D5', []],
    ['- C#5 D5', ['scaleMembership 1']],
  ])('without ficta, %s gives %j', (counter, expected) => {
    expect(listViolations('D4 E4 D4', counter, { musicaFicta: false })).toEqual(
      expected,
    );
  });

  test('F to G♯ is an augmented 2nd, not a minor 3rd', () => {
    const aeolian = { mode: 'aeolian', tonic: 9 };

    expect(listViolations('A3 D4 B3 A3', 'A4 F4 G#4 A4', aeolian)).toEqual([
      'melodicInterval 1,2',
    ]);
  });
});

describe("a student's line", () => {
  test('an unwritten line breaks no rule', () => {
    expect(listViolations('D4 F4 E4 D4', '- - - -')).toEqual([]);
  });

  test('erasing a passage erases its violations', () => {
    const melody = 'F4 G4 A4 G4';

    expect(listPassageViolations(melody, 'C5 D5 C5 C5')).toEqual([
      'consecutivePerfect 1,2',
      'verticalConsonance 4',
    ]);
    expect(listPassageViolations(melody, '- - C5 C5')).toEqual([
      'verticalConsonance 4',
    ]);
  });

  test('a note outside the scale causes no other violation', () => {
    expect(listPassageViolations('F4 E4 D4', 'A4 Eb3 F4')).toEqual([
      'scaleMembership 2',
    ]);
  });

  test('a note under a melody rest is ignored', () => {
    expect(listPassageViolations('F4 - D4', 'A4 Eb3 F4')).toEqual([]);
  });
});

describe("Fux's solutions in Gradus ad Parnassum", () => {
  const EXPECTED_VIOLATIONS = {
    14: [
      'voiceCrossing 3',
      'scaleMembership 4',
      'voiceCrossing 5',
      'voiceCrossing 6',
    ],
    21: ['scaleMembership 10'],
  };

  test.each(fuxFigures)(
    'figure $figure',
    ({ figure, melody, counter, ...overrides }) => {
      expect(listViolations(melody, counter, overrides)).toEqual(
        EXPECTED_VIOLATIONS[figure] ?? [],
      );
    },
  );
});
