import {
  getButton,
  openApp,
  openMelody,
  typeNotes,
} from '../support/appActions';
import { defineScreen } from './defineScreen';

defineScreen('notation-half-notes', async page => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Half' }).click();
  await page.getByRole('tab', { name: 'Projects' }).click();
  await getButton(page, 'New').click();
  await typeNotes(page, 'D3 F3 E3 - G3 F3 A3 G3 F3 D3 C3 D3');
});

defineScreen('notation-full-range', page => openMelody(page, 'C2 C7 E4 D4'));
