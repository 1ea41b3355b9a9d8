import { screen } from '@testing-library/react-native';
import { openMelody, pressNamed } from '../support/editorScreen';

test('check 4: the score never increases from one option to the next', async () => {
  await openMelody();

  const scores = [];
  for (let rank = 1; rank <= 50; rank++) {
    scores.push(Number(screen.getByText(/^0\.\d{3}$/).props.children));
    await pressNamed('Next option');
  }

  expect(scores).toEqual([...scores].sort((first, second) => second - first));
  expect([scores[0], scores[49]]).toEqual([0.682, 0.637]);
});
