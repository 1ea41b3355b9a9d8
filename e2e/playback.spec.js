import { getButton, openMelody } from './support/appActions';
import { LONG_MELODY } from './support/editorActions';
import { expect, test } from './support/fixtures';

test('plays a melody to its end on the audio clock', async ({ page }) => {
  await openMelody(page, 'D4 E4 D4');

  await getButton(page, 'Play').click();

  await page.getByText('Note 3 of 3', { exact: true }).waitFor();
  await expect(getButton(page, 'Play')).toBeVisible();
});

test('Loop returns to the first note until Stop', async ({ page }) => {
  await openMelody(page, 'D4 E4 D4');

  await page.getByRole('switch', { name: 'Loop' }).click();
  await getButton(page, 'Play').click();

  await page.getByText('Note 3 of 3', { exact: true }).waitFor();
  await page.getByText('Note 1 of 3', { exact: true }).waitFor();
  await getButton(page, 'Stop').click();
  await expect(page.getByText('Ready to play')).toBeVisible();
});

test('a corrupt sample disables playback and leaves the Editor working', async ({
  page,
}) => {
  await page.route(/piano_62\.flac/, route =>
    route.fulfill({ body: 'corrupt' }),
  );

  await openMelody(page);

  await expect(page.getByText('Sound unavailable')).toBeVisible();
  await expect(getButton(page, 'Play')).toBeDisabled();
  await expect(getButton(page, 'Export')).toBeEnabled();
});

test('the Editor solves while the samples are still loading', async ({
  page,
}) => {
  await page.route(/\.flac/, () => {});
  const sampleRequest = page.waitForRequest(/\.flac/, { timeout: 0 });

  await openMelody(page);
  await sampleRequest;

  await expect(getButton(page, 'Export')).toBeEnabled();
});

test('the grid follows the playhead from the column where it starts', async ({
  page,
}) => {
  await openMelody(page, LONG_MELODY);

  await getButton(page, 'Slot 15 menu').click();
  await getButton(page, 'Play from here').click();

  await expect(getButton(page, 'Slot 25 menu')).toBeInViewport();
  await expect(page.getByTestId('playhead').first()).toBeInViewport();
});
