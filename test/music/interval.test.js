import { formatIntervalName, getIntervalClass } from '../../src/music/interval';
import { parseNoteName } from '../../src/music/parseNoteName';

test.each([
  ['D4', 'D4', 'unison'],
  ['C4', 'C#4', 'augmented unison'],
  ['F4', 'G#4', 'augmented 2nd'],
  ['F4', 'Ab4', 'minor 3rd'],
  ['B3', 'F4', 'diminished 5th'],
  ['C#5', 'E4', 'major 6th'],
  ['D4', 'D5', 'octave'],
  ['D4', 'A5', 'perfect 12th'],
  ['C2', 'B4', 'major 21st'],
])('%s to %s is named %s', (firstName, secondName, expectedName) => {
  expect(
    formatIntervalName(parseNoteName(firstName), parseNoteName(secondName)),
  ).toBe(expectedName);
});

test('a 10th has the class of a 3rd', () => {
  expect(getIntervalClass(parseNoteName('D4'), parseNoteName('F5'))).toBe(3);
});
