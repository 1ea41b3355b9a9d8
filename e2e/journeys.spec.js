import { buildNamedMidi } from '../test/support/buildMidi';
import {
  FUX_MELODY,
  getButton,
  openApp,
  openMelody,
  typeNotes,
  waitUntilSolved,
} from './support/appActions';
import { downloadFile, readMidiTrackPitches } from './support/downloadFile';
import {
  FUX_COUNTER_LINE,
  closePanel,
  openBrowse,
  openSheetIfPresent,
  requestCorrection,
  switchToPractice,
} from './support/editorActions';
import { expect, test } from './support/fixtures';
import { openImport } from './support/importActions';
import { getRows } from './support/projectActions';
import { tapCell } from './support/touch';
import { VIEWPORTS } from './support/viewports';

async function doHomework({ page }) {
  await openMelody(page);
  await switchToPractice(page);
  await getButton(page, 'Hint').click();
  await expect(page.getByTestId('suggestion-note')).toHaveText([
    'D4',
    'A4',
    'D5',
    'A5',
  ]);
  await tapCell(page, 1, 'A4');
  await tapCell(page, 2, 'C5');
  await expect(page.getByText('Parallel 5ths, notes 1 and 2')).toBeVisible();

  await typeNotes(
    page,
    'A4 A4 G4 A4 B4 C5 D5 B4 D5 C#5 D5',
    'Counter-line notes',
  );
  await requestCorrection(page);
  await getButton(page, 'Accept').click();
  await expect(page.getByText(/^Well done/)).toBeVisible();
  await closePanel(page);
  await getButton(page, 'Export').click();
  const { name } = await downloadFile(page, /^MusicXML/);
  expect(name).toBe('Untitled melody.musicxml');

  await getButton(page, 'Back').click();
  await openApp(page);
  await getRows(page).click();
  await switchToPractice(page);
  await expect(page.getByLabel('Counter-line notes')).toHaveValue(
    FUX_COUNTER_LINE,
  );
}

async function arrangeImportedTune({ page }) {
  await openImport(
    page,
    'Chorus.mid',
    buildNamedMidi({ Voice: `${FUX_MELODY} D4` }),
  );
  await getButton(page, 'Confirm').click();
  await expect(page.getByText('melody must end by step')).toBeVisible();
  await openSheetIfPresent(page, 'Fixes');
  await getButton(page, /^Drop the repeated D4/).click();

  await page.getByRole('switch', { name: 'Loop' }).click();
  await getButton(page, 'Play').click();
  await openBrowse(page);
  await page.getByRole('radio', { name: 'Most different' }).click();
  await page.getByRole('radio', { name: /^Option 21/ }).click();
  await closePanel(page);
  await expect(page.getByText('Option 21 of 50')).toBeVisible();
  await getButton(page, 'Stop').click();

  await getButton(page, 'Slot 6 menu').click();
  await getButton(page, 'Choose counter note').click();
  await getButton(page, /^A4/).click();
  await waitUntilSolved(page);
  await getButton(page, 'Export').click();
  const { buffer } = await downloadFile(page, /^MIDI/);
  expect(readMidiTrackPitches(buffer, 'Counterpoint')[5]).toBe(69);
}

async function prepareHandout({ page }) {
  await openApp(page);
  await getButton(page, 'Start from a classic melody').click();
  await getButton(page, /^E phrygian/).click();
  await expect(page.getByText('Option 1 of 50')).toBeVisible();
  await openSheetIfPresent(page, /Key and tempo/);
  await page.getByRole('radio', { name: 'Below' }).click();
  await closePanel(page);

  await getButton(page, 'Explain').click();
  await getButton(page, /^Closes with a cadence/).click();
  await expect(page.getByTestId('highlight-10').first()).toBeInViewport();
  await closePanel(page);

  await getButton(page, 'Export').click();
  await getButton(page, /^Handout/).click();
  await page.getByRole('checkbox', { name: /^Option 3,/ }).click();
  const { buffer } = await downloadFile(page, 'Export 2 options');
  expect(buffer.toString().match(/Option \d+/g)).toEqual([
    'Option 1',
    'Option 3',
  ]);
}

for (const viewportName of ['tabletLandscape', 'phone']) {
  test.describe(viewportName, () => {
    test.use({ viewport: VIEWPORTS[viewportName] });

    test('a student writes, corrects and keeps an exercise', doHomework);
    test(
      'a songwriter imports, fixes, auditions, pins and exports a tune',
      arrangeImportedTune,
    );
    test(
      'a teacher explains a classic melody and exports a handout',
      prepareHandout,
    );
  });
}
