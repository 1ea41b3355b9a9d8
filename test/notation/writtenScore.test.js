import { LETTERS, getSpelling } from '../../src/music/note';
import { MODES } from '../../src/music/modes';
import { CLEFS } from '../../src/notation/clefs';
import { buildWrittenScore, getStaff } from '../../src/notation/writtenScore';
import {
  FUX_MELODY,
  buildProject,
  parsePitches,
} from '../support/buildProject';
import { buildExportCases } from '../support/exportCases';

function buildScore(
  melody,
  counter,
  { notationValue = 'whole', ...overrides } = {},
) {
  return buildWrittenScore(
    buildProject(melody, overrides),
    counter && parsePitches(counter),
    notationValue,
  );
}

function getSlots(score, voice) {
  return getStaff(score, voice).bars.flat();
}

function getAccidentals(score, voice) {
  return getSlots(score, voice).map(slot => slot.accidental);
}

describe('staves', () => {
  test.each([
    ['above', ['counter', 'melody']],
    ['below', ['melody', 'counter']],
  ])('a counter-line %s gives the order %j', (position, expectedVoices) => {
    const { staves } = buildScore(FUX_MELODY, null, { position });
    expect(staves.map(staff => staff.voice)).toEqual(expectedVoices);
  });

  test.each([
    ['whole', [1, 1, 1]],
    ['half', [2, 1]],
  ])(
    'three %s notes fill bars of %j slots',
    (notationValue, expectedCounts) => {
      const score = buildScore('D4 E4 D4', null, { notationValue });
      expect(score.staves[0].bars.map(bar => bar.length)).toEqual(
        expectedCounts,
      );
    },
  );

  test('the counter-line rests with the melody, but not where it is unwritten', () => {
    const slots = getSlots(buildScore('D4 - E4', 'A4 - -'), 'counter');
    expect(slots.map(slot => slot.isRest)).toEqual([false, true, false]);
  });

  test('an empty counter staff has no rests', () => {
    const slots = getSlots(buildScore('D4 -', null), 'counter');
    expect(slots.map(slot => slot.isRest)).toEqual([false, false]);
  });

  test.each(['A4', 'A4 B4 C5 D5'])(
    'the outdated line %s takes the length of the melody',
    counter => {
      expect(getSlots(buildScore('D4 E4', counter), 'counter')).toHaveLength(2);
    },
  );
});

describe('clefs', () => {
  test.each([
    ['- -', 'treble'],
    ['C4 G4', 'treble'],
    ['A3 A4', 'treble'],
    ['G3 G4', 'octaveTreble'],
    ['E3 E4', 'octaveTreble'],
    ['D3 D4', 'bass'],
    ['C2 C3', 'bass'],
  ])('the melody %s takes the %s clef', (melody, clefId) => {
    expect(getStaff(buildScore(melody, null), 'melody').clef).toBe(
      CLEFS[clefId],
    );
  });

  test.each([
    ['D3 F3 D3', 'bass'],
    ['D4 F4 D4', 'bass'],
    ['D4 A4 D4', 'treble'],
  ])(
    'a line keeps the default bass clef up to two ledger lines: %s is %s',
    (counter, clefId) => {
      const score = buildScore('D4 A4 D4', counter, { position: 'below' });
      expect(getStaff(score, 'counter').clef).toBe(CLEFS[clefId]);
    },
  );
});

describe('accidentals', () => {
  test.each([
    ['holds to the end of its bar', 'C#5 C#5 C#5', [1, null, 1]],
    ['is cancelled within its bar', 'C#5 C5 C5', [1, 0, null]],
    ['does not carry to another octave', 'C#5 C#6 D6', [1, 1, null]],
  ])('an accidental %s', (_, counter, expectedAccidentals) => {
    const score = buildScore('A4 A4 A4', counter, { notationValue: 'half' });
    expect(getAccidentals(score, 'counter')).toEqual(expectedAccidentals);
  });

  test.each([
    ['a natural in C dorian', 'C4 Bb3 C4', { tonic: 0, mode: 'dorian' }, 0],
    [
      'a double sharp in G♯ aeolian',
      'G#4 F#4 G#4',
      { tonic: 8, mode: 'aeolian' },
      2,
    ],
  ])('ficta in the melody is %s', (_, melody, key, alteration) => {
    expect(getAccidentals(buildScore(melody, null, key), 'melody')).toEqual([
      null,
      alteration,
      null,
    ]);
  });

  test('in all 84 keys, only the ficta note has one, on the letter below the final', () => {
    for (const { name, project, options } of buildExportCases()) {
      const { key, staves } = buildWrittenScore(
        project,
        options[0].pitches,
        'whole',
      );
      const letters = staves
        .flatMap(staff => staff.bars.flat())
        .filter(slot => slot.accidental !== null)
        .map(slot => getSpelling(slot.note).letter);
      const expectedLetters = MODES[key.mode].hasFicta
        ? [LETTERS.at(key.tonicLetterIndex - 1)]
        : [];
      expect({ name, letters }).toEqual({ name, letters: expectedLetters });
    }
  });
});

describe('intervals', () => {
  test.each([
    ['B3', 1, true],
    ['D4', 3, false],
    ['E4', 4, false],
    ['F4', 5, false],
    ['B4', 8, true],
    ['F#5', 12, true],
  ])(
    '%s over B3 is numbered %i, perfect consonance: %s',
    (counter, number, isPerfectConsonance) => {
      expect(buildScore('B3', counter).intervals).toEqual([
        { number, isPerfectConsonance },
      ]);
    },
  );

  test('a rest or an unwritten slot has none', () => {
    expect(buildScore('- D4', '- -').intervals).toEqual([null, null]);
  });
});
