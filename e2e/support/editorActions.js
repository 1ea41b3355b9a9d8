import { getButton } from './appActions';

/** A 32-note melody in D dorian. */
export const LONG_MELODY =
  'D4 F4 E4 D4 G4 F4 A4 G4 F4 E4 G4 A4 C5 B4 A4 G4 A4 F4 E4 D4 C4 D4 F4 G4 A4 D5 C5 A4 G4 F4 E4 D4';

/** Fux's own counter-line above his dorian melody. */
export const FUX_COUNTER_LINE = 'A4 A4 G4 A4 B4 C5 C5 B4 D5 C♯5 D5';

/** Clicks `control`, opening the button `containerName` first in the layouts that hide it there. */
async function clickInAnyLayout(page, control, containerName) {
  if (!(await control.isVisible())) {
    await getButton(page, containerName).click();
  }
  await control.click();
}

export function switchToPractice(page) {
  return clickInAnyLayout(
    page,
    page.getByRole('radio', { name: 'Practice' }),
    'More',
  );
}

export function openBrowse(page) {
  return clickInAnyLayout(page, getButton(page, 'Browse'), 'More');
}

export function requestCorrection(page) {
  return clickInAnyLayout(page, getButton(page, 'Correct it'), 'Review');
}

/** Opens the phone's sheet behind the button `name`. Tablets have no such button and show its content. */
export async function openSheetIfPresent(page, name) {
  if (await getButton(page, name).isVisible()) {
    await getButton(page, name).click();
  }
}

/** Closes the open sheet or panel, if there is one. */
export async function closePanel(page) {
  if (await getButton(page, 'Close').isVisible()) {
    await getButton(page, 'Close').click();
    await getButton(page, 'Close').waitFor({ state: 'hidden' });
  }
}
