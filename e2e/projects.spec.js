import { buildStudies } from '../test/support/storedProjects';
import {
  FUX_MELODY,
  getButton,
  openApp,
  openMelody,
} from './support/appActions';
import { expect, test } from './support/fixtures';
import {
  chooseRowAction,
  getRows,
  openWithProjects,
  swipeRow,
} from './support/projectActions';

test('a reload finds the same melody and selected option', async ({ page }) => {
  await openMelody(page);
  await getButton(page, 'Next option').click();
  await getButton(page, 'Next option').click();
  await expect(page.getByText('Option 3 of 50')).toBeVisible();

  await page.reload();
  await getRows(page, 'Untitled melody').click();

  await expect(page.getByLabel('Melody notes')).toHaveValue(FUX_MELODY);
  await expect(page.getByText('Option 3 of 50')).toBeVisible();
});

test('check 12: a project deleted by swipe is gone after a reload', async ({
  page,
}) => {
  await openWithProjects(page, buildStudies(1));
  await swipeRow(page, 'Study 1');
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('No melodies yet')).toBeVisible();

  await page.reload();
  await expect(page.getByText('No melodies yet')).toBeVisible();
});

test('swiping a second row closes the first', async ({ page }) => {
  await openWithProjects(page, buildStudies(2));
  await swipeRow(page, 'Study 1');
  await swipeRow(page, 'Study 2');
  await expect(getRows(page, 'Study 1')).toBeInViewport({ ratio: 0.99 });
  await expect(getButton(page, 'Duplicate')).toHaveCount(1);
});

test('pressing a swiped row closes it without opening the project', async ({
  page,
}) => {
  await openWithProjects(page, buildStudies(1));
  await swipeRow(page, 'Study 1');
  await getButton(page, 'Rename').hover();
  await getRows(page, 'Study 1').click({ force: true });
  await expect(getButton(page, 'Rename')).toBeHidden();
  await expect(getRows(page, 'Study 1')).toBeInViewport({ ratio: 0.99 });
});

test('a swiped row that a search hides comes back closed', async ({ page }) => {
  await openWithProjects(page, buildStudies(8));
  await swipeRow(page, 'Study 1');
  await page.getByLabel('Search projects').fill('fugue');
  await getButton(page, 'Clear search').click();
  await getRows(page, 'Study 1').click();
  await expect(page.getByLabel('Melody notes')).toBeVisible();
});

test('the list scrolls to a new duplicate', async ({ page }) => {
  await openWithProjects(page, buildStudies(12));
  await chooseRowAction(page, 'Study 12', 'Duplicate');
  await expect(getRows(page, 'Study 12 copy')).toBeInViewport();
});

test('of 1,000 projects, only the rows near the viewport render', async ({
  page,
}) => {
  await openWithProjects(page, buildStudies(1000));
  for (let studyNumber = 5; studyNumber <= 80; studyNumber += 5) {
    await getRows(page, `Study ${studyNumber}`).evaluate(row =>
      row.scrollIntoView(),
    );
  }
  await expect(getRows(page, 'Study 40')).toHaveCount(0);
  expect(await getRows(page).count()).toBeLessThan(40);
});

test('a classic melody opens in the Editor', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Start from a classic melody').click();
  await getButton(page, 'D dorian, 11 notes').click();
  await expect(page.getByLabel('Melody notes')).toHaveValue(FUX_MELODY);
});

test('a setting survives a reload', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.reload();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
