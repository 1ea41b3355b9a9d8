import { screen } from '@testing-library/react-native';
import { openMelody, readColumns } from '../support/editorScreen';

test('check 2: a typed melody gives options that end on an octave', async () => {
  await openMelody('D4 F4 E4 D4 G4 F4 A4 G4 F4 E4 D4');

  expect(screen.getByText('Option 1 of 50')).toBeVisible();
  expect(screen.getByText('Score 0.682')).toBeVisible();
  expect(screen.getByText('34,844 valid lines')).toBeVisible();
  expect(readColumns().at(-1).interval).toBe('octave');
});
