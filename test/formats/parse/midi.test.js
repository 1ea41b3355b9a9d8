import { concatenateBytes } from '../../../src/formats/parse/bytes';
import { buildChunk } from '../../../src/formats/parse/midi/readChunks';
import { parseMusicFile } from '../../../src/formats/parseMusicFile';
import { getPitches } from '../../../src/music/line';
import {
  buildLineEvents,
  buildMidi,
  buildNameEvent,
  buildNamedMidi,
} from '../../support/buildMidi';
import { parsePitches } from '../../support/buildProject';
import { importBytes, readSourceNotes } from '../../support/importBytes';

const MELODY = 'D4 F4 - E4 D4';
const HEADER_CHUNK_LENGTH = 14;
const midiBytes = buildMidi([buildLineEvents(MELODY)]);

async function readPartNames(bytes) {
  return (await importBytes(bytes)).parts.map(part => part.name);
}

test.each([0, 1, 2])('reads format %i', async format => {
  const bytes = buildMidi([buildLineEvents(MELODY)], { format });
  expect(await readSourceNotes(bytes)).toBe(MELODY);
});

test('reads SMPTE time division', async () => {
  const bytes = buildMidi([buildLineEvents(MELODY)], {
    framesPerSecond: 25,
    ticksPerFrame: 40,
  });
  expect(await readSourceNotes(bytes)).toBe(MELODY);
});

test('reads a RIFF wrapper with a padded chunk before its data', async () => {
  const bytes = Buffer.concat([
    Buffer.from('RIFF\0\0\0\0RMIDDISP\x01\0\0\0x\0data'),
    Buffer.from([midiBytes.length, 0, 0, 0]),
    midiBytes,
  ]);
  expect(await readSourceNotes(bytes)).toBe(MELODY);
});

test('skips an unknown chunk before a track', async () => {
  const bytes = concatenateBytes([
    midiBytes.subarray(0, HEADER_CHUNK_LENGTH),
    buildChunk('XFIH', [[1, 2, 3]]),
    midiBytes.subarray(HEADER_CHUNK_LENGTH),
  ]);
  expect(await readSourceNotes(bytes)).toBe(MELODY);
});

test('ignores padding after the last track', async () => {
  expect(
    await readSourceNotes(concatenateBytes([midiBytes, [26, 26, 0]])),
  ).toBe(MELODY);
});

test('keeps every note of a long track in running status', async () => {
  const noteNames = new Array(2000).fill(MELODY).join(' ');
  const { parts } = await parseMusicFile(
    buildMidi([buildLineEvents(noteNames)]),
  );
  expect(getPitches(parts[0].melody)).toEqual(parsePitches(noteNames));
});

test('refuses a download whose missing end is filled with zeros', async () => {
  await expect(
    parseMusicFile(midiBytes.slice().fill(0, -12)),
  ).rejects.toMatchObject({ reason: 'truncated' });
});

test('makes a part of each channel in a track', async () => {
  const bytes = buildMidi([
    [...buildLineEvents('A4 B4', { channel: 3 }), ...buildLineEvents('D4 E4')],
  ]);
  expect(await readSourceNotes(bytes, { chosenPart: 0 })).toBe('D4 E4');
  expect(await readSourceNotes(bytes, { chosenPart: 1 })).toBe('A4 B4');
});

test('leaves out drums and empty tracks', async () => {
  const bytes = buildMidi([
    [buildNameEvent('Conductor')],
    [buildNameEvent('Drums'), ...buildLineEvents('C2 D2', { channel: 9 })],
    [buildNameEvent('Flute'), ...buildLineEvents(MELODY)],
  ]);
  expect(await readPartNames(bytes)).toEqual(['Flute']);
  expect((await importBytes(bytes)).warnings).toContain('Drums left out');
});

test('decodes UTF-8 names, drops NUL and names an unnamed part', async () => {
  const bytes = buildNamedMidi({
    小星星: MELODY,
    'Flûte\0': MELODY,
    '': MELODY,
  });
  expect(await readPartNames(bytes)).toEqual(['小星星', 'Flûte', 'Part 3']);
});

test("applies the conductor track's key signature", async () => {
  const bytes = buildMidi([
    [{ time: 0, type: 'keySignature', key: -1, scale: 1 }],
    buildLineEvents(MELODY),
  ]);
  expect(await importBytes(bytes)).toMatchObject({
    detectedTonic: 2,
    detectedMode: 'aeolian',
  });
});
