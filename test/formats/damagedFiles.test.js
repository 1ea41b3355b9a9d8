import fc from 'fast-check';
import { ImportError } from '../../src/formats/importError';
import { createKey, isPitchInScale } from '../../src/music/key';
import { MAX_SLOT_COUNT, isPitchInRange } from '../../src/music/limits';
import { buildNamedMidi } from '../support/buildMidi';
import {
  buildKeyXml,
  buildLineXml,
  buildMusicXml,
  buildMxl,
} from '../support/buildMusicXml';
import { FUX_MELODY } from '../support/buildProject';
import { importBytes } from '../support/importBytes';

const RUN_COUNT = 400;
const xmlBytes = buildMusicXml(
  buildKeyXml(-1, 'minor') + buildLineXml('D4 F4 -'),
  buildLineXml('C#4 D4'),
);

function isValidResult(result) {
  const key = createKey(result);
  return (
    result.slots.length > 0 &&
    result.slots.length <= MAX_SLOT_COUNT &&
    result.slots.every(
      ({ pitch }) =>
        pitch === null || (isPitchInRange(pitch) && isPitchInScale(key, pitch)),
    )
  );
}

async function expectResultOrImportError(bytes) {
  const outcome = await importBytes(bytes).then(
    result => (isValidResult(result) ? 'result' : result),
    error => (error instanceof ImportError ? error.code : error),
  );
  expect(['result', 'unreadable', 'noNotes', 'tooLarge']).toContain(outcome);
}

describe.each([
  ['MIDI', buildNamedMidi({ Soprano: FUX_MELODY, Bass: 'D3 - A2 D3' })],
  ['MusicXML', xmlBytes],
  ['MXL', buildMxl(xmlBytes)],
])('%s', (_, bytes) => {
  const offset = fc.nat(bytes.length - 1);

  test('is unreadable when truncated at any byte', async () => {
    for (let length = 0; length < bytes.length; length++) {
      await expect(importBytes(bytes.slice(0, length))).rejects.toMatchObject({
        code: 'unreadable',
      });
    }
  });

  test('with overwritten bytes gives a valid result or an import error', async () => {
    const writes = fc.array(fc.tuple(offset, fc.nat(255)), {
      minLength: 1,
      maxLength: 4,
    });
    await fc.assert(
      fc.asyncProperty(writes, async entries => {
        const damagedBytes = bytes.slice();
        entries.forEach(([index, value]) => damagedBytes.set([value], index));
        await expectResultOrImportError(damagedBytes);
      }),
      { numRuns: RUN_COUNT },
    );
  });

  test('with a range removed or repeated gives a valid result or an import error', async () => {
    await fc.assert(
      fc.asyncProperty(offset, offset, (end, start) =>
        expectResultOrImportError(
          Uint8Array.from([
            ...bytes.subarray(0, end),
            ...bytes.subarray(start),
          ]),
        ),
      ),
      { numRuns: RUN_COUNT },
    );
  });
});
