import { strToU8 } from 'fflate';
import { buildNamedMidi } from '../test/support/buildMidi';
import {
  buildLineXml,
  buildMusicXml,
  buildMxl,
  buildScoreXml,
} from '../test/support/buildMusicXml';
import { FUX_MELODY, getButton, openMelody } from './support/appActions';
import { downloadFile, readMidiTrackPitches } from './support/downloadFile';
import { expect, test } from './support/fixtures';
import { dropFile, openImport } from './support/importActions';

const HYMN_BYTES = buildNamedMidi({ Soprano: FUX_MELODY, Bass: 'C3 G3 D3 C3' });

async function selectMode(page, modeLabel) {
  await getButton(page, /^Mode:/).click();
  await page.getByRole('radio', { name: modeLabel, exact: true }).click();
}

test('an imported part comes back unchanged in the exported download', async ({
  page,
}) => {
  const xml = buildScoreXml(
    [
      { name: 'Soprano', measures: [buildLineXml(FUX_MELODY)] },
      {
        name: 'Alto',
        measures: [buildLineXml('D4 F4 - E4'), buildLineXml('D4 C#4 D4 -')],
      },
    ],
    '<movement-title>Evening hymn</movement-title>',
  );
  await openImport(page, 'download.bin', buildMxl(strToU8(xml)));
  await page.getByRole('radio', { name: /^Alto/ }).click();
  await getButton(page, 'Confirm').click();

  await getButton(page, 'Export').click();
  const { name, buffer } = await downloadFile(page, /^MIDI/);

  expect(name).toBe('Evening hymn.mid');
  expect(readMidiTrackPitches(buffer, 'Melody')).toEqual([
    62, 65, 64, 62, 61, 62,
  ]);
});

test('each key change snaps from the original pitches', async ({ page }) => {
  await openImport(page, 'hymn.mid', HYMN_BYTES);
  await selectMode(page, 'Lydian');
  await expect(
    page.getByText('5 notes snapped into D lydian: F4 to F♯4, G4 to G♯4'),
  ).toBeVisible();

  await selectMode(page, 'Dorian');
  await getButton(page, 'Confirm').click();
  await expect(page.getByLabel('Melody notes')).toHaveValue(FUX_MELODY);
});

test('another part starts from its own key', async ({ page }) => {
  await openImport(page, 'hymn.mid', HYMN_BYTES);
  await selectMode(page, 'Lydian');
  await page.getByRole('radio', { name: /^Bass/ }).click();
  await expect(getButton(page, 'Mode: Ionian (major)')).toBeVisible();
});

test('a long read shows progress and can be cancelled', async ({ page }) => {
  const measures = new Array(50000).fill(buildLineXml('D4 F4 E4 D4'));
  await openImport(page, 'opera.mxl', buildMxl(buildMusicXml(...measures)));
  await expect(
    page.getByRole('progressbar', { name: 'Reading the file' }),
  ).toHaveAttribute('aria-valuenow', /^[1-9]/);

  await getButton(page, 'Cancel').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('No melodies yet')).toBeVisible();
});

test('a file opened over the Editor leaves the open project saved', async ({
  page,
}) => {
  await openMelody(page);
  await dropFile(
    page,
    'Bass line.mid',
    buildNamedMidi({ Bass: 'C3 G3 D3 C3' }),
  );
  await getButton(page, 'Confirm').click();
  await expect(page.getByLabel('Melody notes')).toHaveValue('C3 G3 D3 C3');

  await getButton(page, /^Back/).click();
  await page.getByText('Untitled melody').click();
  await expect(page.getByLabel('Melody notes')).toHaveValue(FUX_MELODY);
});
