import {
  createKey,
  formatKeyName,
  getScaleDegree,
  getScaleNote,
  isPitchInScale,
  spellPitch,
} from '../../src/music/key';
import { formatNoteName } from '../../src/music/note';
import { parseNoteName } from '../../src/music/parseNoteName';
import { ALL_KEYS, formatNotes } from '../support/buildProject';

function formatScale(key, firstNoteName) {
  const { step } = parseNoteName(firstNoteName);
  return formatNotes(
    [0, 1, 2, 3, 4, 5, 6].map(offset => getScaleNote(key, step + offset)),
  );
}

test.each([
  [1, 'ionian', 'D♭ major'],
  [1, 'dorian', 'C♯ dorian'],
  [3, 'aeolian', 'E♭ aeolian'],
  [6, 'ionian', 'G♭ major'],
  [11, 'lydian', 'C♭ lydian'],
])('tonic %i in %s is spelled %s', (tonic, mode, expectedName) => {
  expect(formatKeyName(createKey({ tonic, mode }))).toBe(expectedName);
});

test.each([
  ['ionian', 'C4 D4 E4 F4 G4 A4 B4'],
  ['dorian', 'C4 D4 E♭4 F4 G4 A4 B♭4'],
  ['phrygian', 'C4 D♭4 E♭4 F4 G4 A♭4 B♭4'],
  ['lydian', 'C4 D4 E4 F♯4 G4 A4 B4'],
  ['mixolydian', 'C4 D4 E4 F4 G4 A4 B♭4'],
  ['aeolian', 'C4 D4 E♭4 F4 G4 A♭4 B♭4'],
  ['locrian', 'C4 D♭4 E♭4 F4 G♭4 A♭4 B♭4'],
])('C %s has the scale %s', (mode, expectedScale) => {
  expect(formatScale(createKey({ tonic: 0, mode }), 'C4')).toBe(expectedScale);
});

test('the octave number follows the letter', () => {
  expect(
    formatNoteName(spellPitch(createKey({ tonic: 6, mode: 'ionian' }), 59)),
  ).toBe('C♭4');
});

test('every key has seven pitches in an octave', () => {
  const octave = Array.from({ length: 12 }, (_, index) => 60 + index);
  const counts = ALL_KEYS.map(
    key => octave.filter(pitch => isPitchInScale(key, pitch)).length,
  );
  expect(new Set(counts)).toEqual(new Set([7]));
});

test('the tonic is degree 1 in every key', () => {
  const degrees = ALL_KEYS.map(key =>
    getScaleDegree(key, spellPitch(key, 60 + key.tonic).step),
  );
  expect(new Set(degrees)).toEqual(new Set([1]));
});
