import { screen } from '@testing-library/react-native';
import { FUX_MELODY } from '../../support/buildProject';
import {
  openMelody,
  pressNamed,
  readColumns,
} from '../../support/editorScreen';

describe('a fix', () => {
  beforeEach(async () => {
    await openMelody(`${FUX_MELODY} D4`);
    await screen.findByText('Drop the repeated D4');
    await pressNamed('Drop the repeated D4');
  });

  test('solves the melody in one tap', () => {
    expect(screen.getByText('Option 1 of 50')).toBeVisible();
  });

  test('is reverted by one undo', async () => {
    await pressNamed('Undo');
    expect(screen.getByLabelText('Melody notes')).toHaveDisplayValue(
      `${FUX_MELODY} D4`,
    );
  });
});

describe('a pin', () => {
  beforeEach(async () => {
    await openMelody();
    await pressNamed('Slot 5 menu');
    await pressNamed('Choose counter note');
    await pressNamed('Major 3rd with G4');
  });

  test('binds the last option as well as the first', async () => {
    await pressNamed('Previous option');
    expect(readColumns()[4].counter).toBe('B4');
  });

  test('is named when an edit makes it impossible', async () => {
    await pressNamed('Below');
    expect(screen.getByText(/^Check the pin on note 5/)).toBeVisible();
  });

  test('can be released in one tap when it conflicts', async () => {
    await pressNamed('Below');
    await pressNamed('Release 1 pin');
    expect(screen.getByText('36,826 valid lines')).toBeVisible();
  });
});

describe('Browse', () => {
  beforeEach(async () => {
    await openMelody();
    await pressNamed('Browse');
  });

  test('selects the option that is tapped', async () => {
    await pressNamed('Option 9');
    expect(screen.getByText('Option 9 of 50')).toBeVisible();
  });

  test('narrows to five with "Most different"', async () => {
    await pressNamed('Most different');
    expect(screen.getAllByText(/^Option \d+$/)).toHaveLength(5);
  });
});
