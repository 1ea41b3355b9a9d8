import { screen } from '@testing-library/react-native';
import {
  fireAndSettle,
  getColumn,
  openNewProject,
  performAction,
  pressNamed,
  readColumns,
  typeNotes,
} from '../../support/editorScreen';

const getField = () => screen.getByLabelText('Melody notes');
const readMelody = () =>
  readColumns()
    .map(column => column.melody)
    .join(' ');

beforeEach(async () => {
  await openNewProject();
  await fireAndSettle(getField(), 'focus');
});

test('focused text is not rewritten', async () => {
  await typeNotes('d4, f4  e4');
  expect(getField()).toHaveProp('value', 'd4, f4  e4');
});

test('leaving the field tidies its text', async () => {
  await typeNotes('d4, f4  e4');
  await fireAndSettle(getField(), 'blur');
  expect(getField()).toHaveDisplayValue('D4 F4 E4');
});

test('a bad token is underlined with its reason', async () => {
  await typeNotes('D4 F E4');
  expect(
    screen.getByTestId('invalid-token', { includeHiddenElements: true }),
  ).toHaveTextContent('F');
  expect(
    screen.getByText('F needs an octave number, such as F4.'),
  ).toBeVisible();
});

test('the last valid melody stands while the text has an error', async () => {
  await typeNotes('D4 F4');
  await typeNotes('D4 H4 E4');
  expect(readMelody()).toBe('D4 F4');
});

test('text with an error survives leaving the field', async () => {
  await typeNotes('D4 H4 E4');
  await fireAndSettle(getField(), 'blur');
  expect(getField()).toHaveDisplayValue('D4 H4 E4');
});

test('one tap switches to a key that fits a note outside the scale', async () => {
  await typeNotes('G4 B4 F#4 G4');
  await pressNamed('Use G major');
  expect(readMelody()).toBe('G4 B4 F♯4 G4');
});

test('choosing a fitting mode accepts text that was outside the scale', async () => {
  await typeNotes('D4 F#4 E4 D4');
  await pressNamed('Mode: Dorian');
  await pressNamed('Mixolydian');
  expect(readMelody()).toBe('D4 F♯4 E4 D4');
});

test('an edit on the grid shows in the field', async () => {
  await typeNotes('d4 f4 e4');
  await performAction(getColumn(2), 'increment');
  expect(getField()).toHaveDisplayValue('D4 G4 E4');
});

test('the note keys type whole notes and rests', async () => {
  await pressNamed('Type D4');
  await pressNamed('Type a rest');
  await pressNamed('Type E4');
  expect(readMelody()).toBe('D4 rest E4');
});

test('retyping a melody note keeps the student’s note in that column', async () => {
  await typeNotes('D4 F4 E4 D4');
  await pressNamed('Practice');
  await typeNotes('A4 D5 C#5 D5', 'Counter-line notes');
  await pressNamed('Compose');

  await typeNotes('D4 E4 D4');
  await typeNotes('D4 G4 E4 D4');

  await pressNamed('Practice');
  expect(screen.getByLabelText('Counter-line notes')).toHaveDisplayValue(
    'A4 D5 C♯5 D5',
  );
});

test('a melody can be extended past the sharp that ficta wrote into the field', async () => {
  await typeNotes('D4 F4 C4 D4');
  await fireAndSettle(getField(), 'blur');
  await typeNotes(`${getField().props.value} E4 D4`);
  expect(readMelody()).toBe('D4 F4 C4 D4 E4 D4');
});

describe('text with an error', () => {
  beforeEach(async () => {
    await typeNotes('D4');
    await typeNotes('D4 H4 E4 D4');
    await fireAndSettle(getField(), 'blur');
  });

  test('survives an edit on the grid', async () => {
    await performAction(getColumn(1), 'increment');
    expect(getField()).toHaveDisplayValue('D4 H4 E4 D4');
  });

  test('can be discarded', async () => {
    await pressNamed('Discard');
    expect(getField()).toHaveDisplayValue('D4');
  });

  test('makes Back ask before it leaves', async () => {
    await pressNamed('Back');
    expect(screen.getByText('Leave without your typing?')).toBeVisible();
    await pressNamed('Leave');
    expect(screen.getByRole('tab', { name: 'Projects' })).toBeVisible();
  });
});
