import { getCounterNote, getMelodyNotes } from '../../src/music/ficta';
import { formatNoteName } from '../../src/music/note';
import { parseNoteName } from '../../src/music/parseNoteName';
import { buildProject, formatNotes } from '../support/buildProject';

const formatMelody = (noteNames, overrides) =>
  formatNotes(getMelodyNotes(buildProject(noteNames, overrides)));

test('ficta raises a 7th degree that precedes the closing final', () => {
  expect(formatMelody('D4 C4 E4 C4 - D4 -')).toBe('D4 C4 E4 C♯4 - D4 -');
});

test('ficta off leaves the 7th degree', () => {
  expect(formatMelody('D4 C4 D4', { musicaFicta: false })).toBe('D4 C4 D4');
});

test('ficta leaves a melody that does not end on its final', () => {
  expect(formatMelody('D4 C4 E4')).toBe('D4 C4 E4');
});

test('ficta changes nothing in phrygian', () => {
  expect(formatMelody('E4 D4 E4', { tonic: 4, mode: 'phrygian' })).toBe(
    'E4 D4 E4',
  );
});

test('a raised note keeps its letter', () => {
  expect(formatMelody('G#4 F#4 G#4', { tonic: 8, mode: 'aeolian' })).toBe(
    'G♯4 F♯♯4 G♯4',
  );
});

test('a counter note on the 7th degree is raised only in the penultimate slot', () => {
  const project = buildProject('D4 E4 E4 D4');
  const { step } = parseNoteName('C5');
  expect(
    [1, 2].map(slotIndex =>
      formatNoteName(getCounterNote(project, slotIndex, step)),
    ),
  ).toEqual(['C5', 'C♯5']);
});
