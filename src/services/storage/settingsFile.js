import { DEFAULT_SETTINGS } from '../../project/defaultSettings';
import { parseSettings, serializeSettings } from '../../project/settingsSchema';

/** The `FileStore` path of the settings. */
export const SETTINGS_PATH = 'settings.json';

/** The stored settings, or the defaults if the file is missing or unreadable. */
export async function readSettingsFile(fileStore) {
  try {
    const text = await fileStore.read(SETTINGS_PATH);
    return text === null ? DEFAULT_SETTINGS : parseSettings(text);
  } catch {
    return DEFAULT_SETTINGS;
  }
}

/** Replaces the settings file. */
export function writeSettingsFile(fileStore, settings) {
  return fileStore.write(SETTINGS_PATH, serializeSettings(settings));
}
