import { screen } from '@testing-library/react-native';
import { FUX_MELODY } from '../../support/buildProject';
import {
  getColumn,
  openMelody,
  performAction,
  pressNamed,
  readColumns,
  typeNotes,
} from '../../support/editorScreen';

const VALID_LINE = 'A4 A4 G4 A4 B4 C5 C5 B4 D5 C♯5 D5';
const LINE_WITH_DISSONANCE = 'A4 A4 G4 A4 B4 C5 D5 B4 D5 C♯5 D5';

const typeLine = noteNames => typeNotes(noteNames, 'Counter-line notes');
const readLine = () => readColumns().map(column => column.counter);

beforeEach(async () => {
  await openMelody();
  await pressNamed('Practice');
});

test('the generated line is hidden', () => {
  expect(readLine().filter(Boolean)).toEqual([]);
});

test('the grid edits the counter-line and leaves the melody', async () => {
  await performAction(getColumn(1), 'increment');
  expect(readLine()[0]).toBe('D4');
  expect(
    readColumns()
      .map(column => column.melody)
      .join(' '),
  ).toBe(FUX_MELODY);
});

test('a drawn leading note gets its ficta', async () => {
  await typeLine('- - - - - - - - - B4');
  await performAction(getColumn(10), 'increment');
  expect(readLine()[9]).toBe('C♯5');
});

test('a broken rule appears as the student writes', async () => {
  await typeLine('D5 C5 B4');
  expect(screen.getByText('Parallel 5ths, notes 2 and 3')).toBeVisible();
});

test('a legal start that cannot be completed is called a dead end', async () => {
  await typeLine('- - - - - - - - - G4');
  expect(screen.getByText('Dead end ahead')).toBeVisible();
});

test('Hint names the pitches that can open a valid line', async () => {
  await pressNamed('Hint');
  expect(
    screen.getByText(
      'With D4, A4, D5 or A5, you can still finish a valid line.',
    ),
  ).toBeVisible();
});

test('Hint at a dead end points to the note that causes it', async () => {
  await typeLine('- - - - - - - - - G4');
  await pressNamed('Hint');
  expect(screen.getByText('Hint for note 10')).toBeVisible();
});

test('an accepted correction changes only the wrong note', async () => {
  await typeLine(LINE_WITH_DISSONANCE);
  await pressNamed('Correct it');
  await pressNamed('Accept');
  expect(readLine().join(' ')).toBe(VALID_LINE);
});

test('a dismissed correction changes nothing', async () => {
  await typeLine(LINE_WITH_DISSONANCE);
  await pressNamed('Correct it');
  await pressNamed('Dismiss');
  expect(readLine().join(' ')).toBe(LINE_WITH_DISSONANCE);
});

test('a valid line shows its success beside the score of option 1', async () => {
  await typeLine(VALID_LINE);
  expect(screen.getByText('Every rule met')).toBeVisible();
  expect(screen.getByText('0.682')).toBeVisible();
});

test('a line that breaks a rule cannot be exported', async () => {
  await typeLine(LINE_WITH_DISSONANCE);
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});
