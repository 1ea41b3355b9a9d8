import {
  FUX_MELODY,
  getButton,
  openApp,
  typeNotes,
} from './support/appActions';
import { downloadFile } from './support/downloadFile';
import { expect, test } from './support/fixtures';

test('check 11: creating, solving, playing and exporting work with the network cut', async ({
  page,
  context,
}) => {
  await openApp(page);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  const requestedUrls = [];
  context.on('request', request => requestedUrls.push(request.url()));

  await getButton(page, 'New').click();
  await typeNotes(page, FUX_MELODY);
  await expect(page.getByText('Option 1 of 50')).toBeVisible();
  await getButton(page, 'Play').click();
  await expect(page.getByText(/^Note [2-9] of 11$/)).toBeVisible();
  await getButton(page, 'Export').click();
  const { buffer } = await downloadFile(page, /^MusicXML/);

  expect(buffer.toString()).toContain('<part-name>Counterpoint</part-name>');
  expect(requestedUrls.filter(url => !url.startsWith('blob:'))).toEqual([]);
});
