import { screen } from '@testing-library/react-native';
import { openMelody } from '../support/editorScreen';

test('check 8: two notes ask for a third and cannot be exported', async () => {
  await openMelody('E4 D4');

  expect(screen.getByText('Add at least 3 notes')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});
