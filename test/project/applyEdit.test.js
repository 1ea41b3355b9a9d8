import fc from 'fast-check';
import { ALL_KEYS, isPitchInScale } from '../../src/music/key';
import { getPitches } from '../../src/music/line';
import { applyEdit } from '../../src/project/applyEdit';
import {
  buildProject,
  formatPitches,
  parsePitches,
} from '../support/buildProject';

function applyEdits(project, ...edits) {
  return edits.reduce(applyEdit, { project, keyOrigin: null })?.project ?? null;
}

const createKeyEdit = fields => ({ type: 'changeKey', fields });
const formatMelody = project =>
  formatPitches(project, getPitches(project.melody));
const formatPractice = project =>
  formatPitches(project, project.practicePitches);
const formatPins = project => formatPitches(project, project.pinnedPitches);

const EXERCISE = buildProject('D4 F4 E4 D4', {
  pinnedPitches: parsePitches('- A4 - -'),
  practicePitches: parsePitches('A4 D5 C#5 D5'),
});

describe('slots', () => {
  test('clearing a note leaves a rest and shifts nothing', () => {
    expect(
      formatMelody(
        applyEdits(EXERCISE, {
          type: 'setMelodyNotes',
          slots: [{ index: 1, pitch: null }],
        }),
      ),
    ).toBe('D4 - E4 D4');
  });

  test('clearing a note releases its pin', () => {
    expect(
      applyEdits(EXERCISE, {
        type: 'setMelodyNotes',
        slots: [{ index: 1, pitch: null }],
      }).pinnedPitches,
    ).toBeUndefined();
  });

  test('a pin follows an inserted column', () => {
    expect(
      formatPins(applyEdits(EXERCISE, { type: 'insertSlot', slotIndex: 0 })),
    ).toBe('- - A4 - -');
  });

  test('the practice line follows a deleted column', () => {
    expect(
      formatPractice(
        applyEdits(EXERCISE, { type: 'deleteSlot', slotIndex: 1 }),
      ),
    ).toBe('A4 C♯5 D5');
  });

  test('a note typed into the middle acts as an inserted column', () => {
    expect(
      formatPractice(
        applyEdits(EXERCISE, {
          type: 'replaceMelody',
          pitches: parsePitches('D4 G4 F4 E4 D4'),
        }),
      ),
    ).toBe('A4 - D5 C♯5 D5');
  });

  test('empty text gives 8 empty slots', () => {
    expect(
      formatMelody(
        applyEdits(EXERCISE, { type: 'replaceMelody', pitches: [] }),
      ),
    ).toBe('- - - - - - - -');
  });

  test('a 33rd slot is refused', () => {
    expect(
      applyEdits(buildProject(new Array(32).fill('D4').join(' ')), {
        type: 'insertSlot',
        slotIndex: 0,
      }),
    ).toBeNull();
  });

  test('the only slot cannot be deleted', () => {
    expect(
      applyEdits(buildProject('D4'), { type: 'deleteSlot', slotIndex: 0 }),
    ).toBeNull();
  });
});

describe('ficta in the practice line', () => {
  test('follows the toggle', () => {
    expect(
      formatPractice(
        applyEdits(EXERCISE, {
          type: 'setFields',
          fields: { musicaFicta: false },
        }),
      ),
    ).toBe('A4 D5 C5 D5');
  });

  test('follows a fix', () => {
    expect(
      formatPractice(
        applyEdits(EXERCISE, {
          type: 'applyFix',
          fields: { musicaFicta: false },
        }),
      ),
    ).toBe('A4 D5 C5 D5');
  });
});

describe('key changes', () => {
  test.each([
    [
      'a new mode keeps the degrees',
      'D4 F4 G4',
      { mode: 'ionian' },
      'D4 F♯4 G4',
    ],
    [
      'a melody that ends on its final moves to the nearest tonic',
      'D4 F4 E4 D4',
      { tonic: 9 },
      'A3 C4 B3 A3',
    ],
    ['a tritone moves downward', 'D4 E4 D4', { tonic: 8 }, 'A♭3 B♭3 A♭3'],
    [
      'another melody keeps its pitches if they fit',
      'G4 A4 G4',
      { tonic: 7 },
      'G4 A4 G4',
    ],
    [
      'another melody keeps its letters otherwise',
      'G4 B4 A4 G4',
      { tonic: 7 },
      'G4 B♭4 A4 G4',
    ],
    [
      'an octave shift keeps the melody in range',
      'D2 E2 D2',
      { tonic: 9 },
      'A2 B2 A2',
    ],
  ])('%s', (_, noteNames, fields, expectedNames) => {
    expect(
      formatMelody(applyEdits(buildProject(noteNames), createKeyEdit(fields))),
    ).toBe(expectedNames);
  });

  test('a key that no octave fits is refused', () => {
    expect(
      applyEdits(buildProject('C2 C7 D4'), createKeyEdit({ tonic: 4 })),
    ).toBeNull();
  });

  test('the order of the two pickers does not matter', () => {
    const project = buildProject('G4 B4 A4 G4');
    const edits = [
      createKeyEdit({ tonic: 7 }),
      createKeyEdit({ mode: 'mixolydian' }),
    ];
    expect(applyEdits(project, ...edits).melody).toEqual(
      applyEdits(project, ...edits.reverse()).melody,
    );
  });

  test('the practice line and its leading note move with the melody', () => {
    expect(
      formatPractice(applyEdits(EXERCISE, createKeyEdit({ tonic: 0 }))),
    ).toBe('G4 C5 B4 C5');
  });

  test('going back to the first key restores everything', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...ALL_KEYS)), keys => {
        const edits = [...keys, EXERCISE].map(({ tonic, mode }) =>
          createKeyEdit({ tonic, mode }),
        );
        expect(applyEdits(EXERCISE, ...edits)).toEqual(EXERCISE);
      }),
    );
  });

  test('the melody is in the scale of every new key', () => {
    for (const key of ALL_KEYS) {
      const { melody } = applyEdits(
        buildProject('D4 E4 F4 G4 A4 B4 C5'),
        createKeyEdit({ tonic: key.tonic, mode: key.mode }),
      );
      expect(melody.filter(({ pitch }) => !isPitchInScale(key, pitch))).toEqual(
        [],
      );
    }
  });
});

test('a practice note outside the scale keeps its sound in a new mode', () => {
  const project = buildProject('D4 E4 D4', {
    practicePitches: parsePitches('Bb4 - -'),
  });
  expect(
    formatPractice(applyEdits(project, createKeyEdit({ mode: 'aeolian' }))),
  ).toBe('B♭4 - -');
});

test('two swapped melody notes keep their practice notes', () => {
  expect(
    formatPractice(
      applyEdits(EXERCISE, {
        type: 'replaceMelody',
        pitches: parsePitches('D4 E4 F4 D4'),
      }),
    ),
  ).toBe('A4 D5 C♯5 D5');
});
