import { screen } from '@testing-library/react-native';
import {
  getColumn,
  openMelody,
  performAction,
  readColumns,
} from '../support/editorScreen';

test('check 7: a cleared column rests in both voices, and the melody still solves', async () => {
  await openMelody();

  await performAction(getColumn(5), 'clear');

  expect(readColumns()[4]).toEqual({ melody: 'rest' });
  expect(readColumns().filter(column => column.counter)).toHaveLength(10);
  expect(screen.getByText('Option 1 of 50')).toBeVisible();
});
