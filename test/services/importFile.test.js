import { MAX_FILE_BYTE_COUNT } from '../../src/formats/importError';
import { loadMusicFile } from '../../src/services/importFile';
import { createMemoryFile } from '../fakes/fileSource';
import { buildNamedMidi } from '../support/buildMidi';

const OVERSIZED = { getByteCount: async () => MAX_FILE_BYTE_COUNT + 1 };
const INACCESSIBLE = { readBytes: () => Promise.reject(new Error('ENOENT')) };

function createFile(overrides) {
  return {
    ...createMemoryFile('tune.mid', buildNamedMidi({ Flute: 'E4 D4' })),
    removeCopy: jest.fn(),
    ...overrides,
  };
}

test('refuses an oversized file without reading it', async () => {
  const file = createFile({ ...OVERSIZED, readBytes: jest.fn() });
  await expect(loadMusicFile(file)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('reports a failed read as unreadable', async () => {
  await expect(loadMusicFile(createFile(INACCESSIBLE))).rejects.toMatchObject({
    code: 'unreadable',
    reason: 'accessFailed',
  });
});

test.each([
  ['a valid', {}],
  ['an oversized', OVERSIZED],
  ['an inaccessible', INACCESSIBLE],
])('removes the copy of %s file', async (_, overrides) => {
  const file = createFile(overrides);
  await Promise.allSettled([loadMusicFile(file)]);
  expect(file.removeCopy).toHaveBeenCalledTimes(1);
});
