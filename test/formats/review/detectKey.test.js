import { detectKey } from '../../../src/formats/review/detectKey';
import { createKey, formatKeyName } from '../../../src/music/key';
import { FUX_MELODY, parsePitches } from '../../support/buildProject';

function detectKeyName(noteNames, signature) {
  return formatKeyName(
    createKey(detectKey(parsePitches(noteNames), signature)),
  );
}

test.each([
  [FUX_MELODY, 'D dorian'],
  ['D4 F4 Bb4 A4 E4 D4', 'D aeolian'],
  ['E4 C4 D4 A4 G4 F4 E4', 'E phrygian'],
  ['G4 B4 C5 A4 F#4 G4', 'G major'],
  ['G4 F4 B4 A4 F#4 G4', 'G mixolydian'],
  ['D4 F4 E4 C#4 D4', 'D dorian'],
  ['A4 G#4 A4 C5 G#4 F4 B4 A4', 'A aeolian'],
])('"%s" without a signature is %s', (noteNames, expectedName) => {
  expect(detectKeyName(noteNames)).toBe(expectedName);
});

test('a stated mode holds wherever the melody ends', () => {
  expect(detectKeyName('G4 Bb4 A4', { fifths: -1, mode: 'dorian' })).toBe(
    'G dorian',
  );
});

test('the last note overrules a default "major"', () => {
  expect(detectKeyName(FUX_MELODY, { fifths: 0, mode: 'major' })).toBe(
    'D dorian',
  );
});

test('the notes overrule a default empty signature', () => {
  expect(
    detectKeyName('G4 F#4 G4 C5 B4 D5 G4', { fifths: 0, mode: 'major' }),
  ).toBe('G major');
});

test('a signature supplies the degrees that the melody lacks', () => {
  expect(detectKeyName(FUX_MELODY, { fifths: -1, mode: null })).toBe(
    'D aeolian',
  );
});

test('a major tune may leap to its third at the end', () => {
  expect(detectKeyName('G4 A4 B4 D5 B4', { fifths: 1, mode: 'major' })).toBe(
    'G major',
  );
});
