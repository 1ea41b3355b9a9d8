import { getButton, openMelody } from '../support/appActions';
import { defineScreen } from './defineScreen';

defineScreen('audio-playing', async page => {
  await openMelody(page);
  await page.getByRole('switch', { name: 'Loop' }).click();
  await getButton(page, 'Play').click();
  await getButton(page, 'Stop').waitFor();
});

defineScreen('audio-unavailable', async page => {
  await page.route(/\.flac/, route => route.fulfill({ body: 'corrupt' }));
  await openMelody(page);
  await getButton(page, 'Reload sound').waitFor();
});
