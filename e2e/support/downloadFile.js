import { readFile } from 'node:fs/promises';
import { parseMidi } from 'midi-file';
import { getButton } from './appActions';

/** Clicks the button `buttonName` and returns the `{ name, buffer }` of the download that it starts. */
export async function downloadFile(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    buffer: await readFile(await download.path()),
  };
}

/** The MIDI numbers of the notes in the track named `trackName`. */
export function readMidiTrackPitches(buffer, trackName) {
  return parseMidi(buffer)
    .tracks.find(track => track.some(event => event.text === trackName))
    .filter(event => event.type === 'noteOn')
    .map(event => event.noteNumber);
}
