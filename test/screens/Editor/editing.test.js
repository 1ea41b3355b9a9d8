import { screen } from '@testing-library/react-native';
import { FUX_MELODY } from '../../support/buildProject';
import {
  getColumn,
  openMelody,
  openNewProject,
  performAction,
  pressNamed,
  readColumns,
} from '../../support/editorScreen';

test('a new project shows 8 empty columns', async () => {
  await openNewProject();
  expect(readColumns()).toEqual(new Array(8).fill({ melody: 'rest' }));
});

test('accessibility actions alone enter a melody and step through its options', async () => {
  await openNewProject();
  const actionsBySlot = [
    ['increment'],
    ['increment', 'increment', 'increment'],
    ['decrement', 'decrement'],
    ['decrement', 'decrement'],
  ];
  for (const [slotIndex, actionNames] of actionsBySlot.entries()) {
    for (const actionName of actionNames) {
      await performAction(getColumn(slotIndex + 1), actionName);
    }
  }
  expect(screen.getByLabelText('Melody notes')).toHaveDisplayValue(
    'D4 F4 E4 D4',
  );
  const firstOptionColumns = readColumns();

  await pressNamed('Next option');

  expect(screen.getByText(/^Option 2 of/)).toBeVisible();
  expect(readColumns()).not.toEqual(firstOptionColumns);
});

test('setting a note gives a haptic tick', async () => {
  const { haptics } = await openNewProject();
  await performAction(getColumn(1), 'increment');
  expect(haptics.playTick).toHaveBeenCalledTimes(1);
});

test('setting a note sounds it', async () => {
  const { player } = await openNewProject();
  await performAction(getColumn(1), 'increment');
  expect(player.notes.map(note => note.pitch)).toEqual([62]);
});

test.each([
  ['Insert slot before', 'D4 - F4 E4 D4'],
  ['Insert slot after', 'D4 F4 - E4 D4'],
  ['Delete slot 2', 'D4 E4 D4'],
])('"%s" in the menu of column 2 gives %s', async (itemLabel, expectedText) => {
  await openMelody('D4 F4 E4 D4');
  await pressNamed('Slot 2 menu');
  await pressNamed(itemLabel);
  expect(screen.getByLabelText('Melody notes')).toHaveDisplayValue(
    expectedText,
  );
});

test('a 33rd slot cannot be added', async () => {
  await openMelody('D4 '.repeat(32));
  expect(screen.getByLabelText('Add slot')).toBeDisabled();
});

test('Undo reverts a key change', async () => {
  await openMelody();
  await pressNamed('Tonic: D');
  await pressNamed('G');
  await pressNamed('Undo');
  expect(screen.getByLabelText('Melody notes')).toHaveDisplayValue(FUX_MELODY);
});

test('the ficta toggle says why it changes nothing in lydian', async () => {
  await openMelody();
  await pressNamed('Mode: Dorian');
  await pressNamed('Lydian');
  await pressNamed('Musica ficta');
  expect(
    screen.getByText(/D lydian already has a semitone next to its final/),
  ).toBeOnTheScreen();
});

test('an Explain entry highlights its columns in the grid and the notation', async () => {
  await openMelody();
  await pressNamed('Explain');
  await pressNamed('Closes with a cadence');
  expect(
    screen.getAllByTestId(/^highlight/).map(band => band.props.testID),
  ).toEqual(['highlight-10', 'highlight-11', 'highlight-10', 'highlight-11']);
});
