import {
  FUX_MELODY,
  getButton,
  openApp,
  openMelody,
} from './support/appActions';
import { downloadFile } from './support/downloadFile';
import { expect, test } from './support/fixtures';

async function importFile(page, file) {
  await openApp(page);
  const chooserEvent = page.waitForEvent('filechooser');
  await getButton(page, 'Import').click();
  const chooser = await chooserEvent;
  await chooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
}

test.beforeEach(async ({ page }) => {
  await openMelody(page);
  await getButton(page, 'Export').click();
});

for (const [buttonName, extension] of [
  [/^MIDI/, '.mid'],
  [/^MusicXML/, '.musicxml'],
  [/^Compressed MusicXML/, '.mxl'],
]) {
  test(`a downloaded ${extension} file imports as the same melody`, async ({
    page,
  }) => {
    const file = await downloadFile(page, buttonName);
    expect(file.name).toBe(`Untitled melody${extension}`);

    await importFile(page, file);
    await page.getByRole('radio', { name: /^Melody/ }).click();
    await getButton(page, 'Confirm').click();
    await expect(page.getByLabel('Melody notes')).toHaveValue(FUX_MELODY);
  });
}

test('a downloaded handout holds the ticked options', async ({ page }) => {
  await getButton(page, /^Handout/).click();
  await page.getByRole('checkbox', { name: /^Option 9,/ }).click();

  const { buffer } = await downloadFile(page, 'Export 2 options');

  expect(buffer.toString().match(/Option \d+/g)).toEqual([
    'Option 1',
    'Option 9',
  ]);
});
