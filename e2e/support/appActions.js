import { expect } from './fixtures';

export const FUX_MELODY = 'D4 F4 E4 D4 G4 F4 A4 G4 F4 E4 D4';

/** The button whose accessible name is exactly `name`, or matches it as a pattern. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Loads the preview and waits for the Projects tab. */
export async function openApp(page) {
  await page.goto('/preview');
  await expect(page.getByRole('tab', { name: 'Projects' })).toBeVisible();
}

/** Waits until the Editor shows the result for its current melody. */
export async function waitUntilSolved(page) {
  // The Editor shows an edit, and its busy state, up to one frame later.
  await page.evaluate(() => new Promise(resolve => setTimeout(resolve, 20)));
  await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
}

/** Replaces the text of a note field, leaves the field and waits for the solver. */
export async function typeNotes(page, noteNames, fieldLabel = 'Melody notes') {
  await page.getByLabel(fieldLabel).fill(noteNames);
  await page.getByLabel(fieldLabel).blur();
  await waitUntilSolved(page);
}

/** Loads the preview, opens a new project and types `noteNames`. */
export async function openMelody(page, noteNames = FUX_MELODY) {
  await openApp(page);
  await getButton(page, 'New').click();
  await typeNotes(page, noteNames);
}
