import { DEFAULT_SETTINGS } from '../../../src/project/defaultSettings';
import {
  SETTINGS_PATH,
  readSettingsFile,
  writeSettingsFile,
} from '../../../src/services/storage/settingsFile';
import { createMemoryFileStore } from '../../fakes/fileStore';

const settings = { ...DEFAULT_SETTINGS, sound: 'organ' };

test('reads the settings that were written', async () => {
  const fileStore = createMemoryFileStore();
  await writeSettingsFile(fileStore, settings);
  expect(await readSettingsFile(fileStore)).toEqual(settings);
});

test('gives the defaults when there is no file', async () => {
  expect(await readSettingsFile(createMemoryFileStore())).toEqual(
    DEFAULT_SETTINGS,
  );
});

test.each([
  ['truncated JSON', '{"formatVersion":1,"sou'],
  ['a newer version', JSON.stringify({ ...settings, formatVersion: 2 })],
  [
    'a value out of range',
    JSON.stringify({ ...settings, formatVersion: 1, defaultTempo: 201 }),
  ],
])('gives the defaults for %s', async (_, text) => {
  const fileStore = createMemoryFileStore({ [SETTINGS_PATH]: text });
  expect(await readSettingsFile(fileStore)).toEqual(DEFAULT_SETTINGS);
});
