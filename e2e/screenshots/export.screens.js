import { getButton, openMelody } from '../support/appActions';
import { defineScreen } from './defineScreen';

async function openExportSheet(page) {
  await openMelody(page);
  await getButton(page, 'Export').click();
}

async function toggleHandoutOption(page, rank) {
  await openExportSheet(page);
  await getButton(page, /^Handout/).click();
  await page.getByRole('checkbox', { name: `Option ${rank},` }).click();
}

defineScreen('export-choices', openExportSheet);

defineScreen('export-handout', page => toggleHandoutOption(page, 2));

defineScreen('export-handout-empty', page => toggleHandoutOption(page, 1));

defineScreen('export-failure', async page => {
  await openExportSheet(page);
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('The test makes the download fail.');
    };
  });
  await getButton(page, /^MIDI/).click();
  await page.getByText('The file could not be exported').waitFor();
});
