import { strToU8, zipSync } from 'fflate';
import {
  MAX_FILE_BYTE_COUNT,
  MAX_SCORE_BYTE_COUNT,
} from '../../src/formats/importError';
import { parseMusicFile } from '../../src/formats/parseMusicFile';
import { buildLineEvents, buildMidi } from '../support/buildMidi';
import {
  buildLineXml,
  buildMusicXml,
  buildMxl,
} from '../support/buildMusicXml';

const PERCUSSION_CLEF =
  '<attributes><clef><sign>percussion</sign></clef></attributes>';

test.each([
  ['an empty file', 'unreadable', 'emptyFile', new Uint8Array(0)],
  ['a PDF', 'unreadable', 'unknownFormat', strToU8('%PDF-1.7')],
  ['a WAV file', 'unreadable', 'unknownFormat', strToU8('RIFF\0\0\0\0WAVE')],
  [
    'other XML',
    'unreadable',
    'unknownFormat',
    strToU8('<mei><measure/></mei>'),
  ],
  [
    'another ZIP',
    'unreadable',
    'missingScore',
    zipSync({ 'a.txt': strToU8('a') }),
  ],
  [
    'a score of rests',
    'noNotes',
    'noPitchedNotes',
    buildMusicXml(buildLineXml('- -')),
  ],
  [
    'a drum track',
    'noNotes',
    'percussionOnly',
    buildMidi([buildLineEvents('C2', { channel: 9 })]),
  ],
  [
    'a drum staff',
    'noNotes',
    'percussionOnly',
    buildMusicXml(PERCUSSION_CLEF + buildLineXml('F4')),
  ],
  [
    'an unpitched note',
    'noNotes',
    'percussionOnly',
    buildMusicXml('<note><unpitched/></note>'),
  ],
  [
    'a file over 5 MB',
    'tooLarge',
    'fileTooLarge',
    new Uint8Array(MAX_FILE_BYTE_COUNT + 1),
  ],
])('refuses %s as %s', async (_, code, reason, bytes) => {
  await expect(parseMusicFile(bytes)).rejects.toMatchObject({ code, reason });
});

describe('an archive whose score unpacks past 25 MB', () => {
  const archive = buildMxl(new Uint8Array(MAX_SCORE_BYTE_COUNT + 1));
  const expectedError = { code: 'tooLarge', reason: 'scoreTooLarge' };

  test('is refused', async () => {
    await expect(parseMusicFile(archive)).rejects.toMatchObject(expectedError);
  });

  test('is refused when its directory understates the size', async () => {
    const sizeFieldOffset = 24;
    const bytes = Buffer.from(archive);
    bytes.writeUInt32LE(100, bytes.lastIndexOf('PK\x01\x02') + sizeFieldOffset);
    await expect(parseMusicFile(bytes)).rejects.toMatchObject(expectedError);
  });
});

describe('a slow read', () => {
  const bytes = buildMxl(
    buildMusicXml(...new Array(200).fill(buildLineXml('D4 F4 E4 D4'))),
  );

  beforeEach(() => {
    let time = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (time += 20));
  });

  afterEach(() => jest.restoreAllMocks());

  test('reports progress that rises to 1', async () => {
    const ratios = [];
    await parseMusicFile(bytes, { onProgress: ratio => ratios.push(ratio) });
    expect(ratios.length).toBeGreaterThan(2);
    expect(ratios).toEqual([...ratios].sort((first, second) => first - second));
    expect(ratios.at(-1)).toBe(1);
  });

  test('stops once its signal aborts', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());
    await expect(
      parseMusicFile(bytes, { onProgress, signal: controller.signal }),
    ).rejects.toMatchObject({ name: 'AbortError' });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
