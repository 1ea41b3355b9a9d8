import { screen } from '@testing-library/react-native';
import {
  openMelody,
  performAction,
  readColumns,
} from '../support/editorScreen';

async function countImperfectAtDialEnd(actionName, expectedValue) {
  for (let count = 0; count < 10; count++) {
    await performAction(screen.getByLabelText('Consonance'), actionName);
  }
  expect(screen.getByLabelText('Consonance')).toHaveAccessibilityValue({
    now: expectedValue,
  });
  return readColumns().filter(column => /major|minor/.test(column.interval))
    .length;
}

test('check 5: consonance at 100 gives at least as many 3rds and 6ths as at 0', async () => {
  await openMelody();

  const countAtMinimum = await countImperfectAtDialEnd('decrement', 0);
  const countAtMaximum = await countImperfectAtDialEnd('increment', 100);

  expect(countAtMaximum).toBeGreaterThanOrEqual(countAtMinimum);
});
