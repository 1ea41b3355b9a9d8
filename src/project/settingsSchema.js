import * as v from 'valibot';
import {
  MODE_SCHEMA,
  POSITION_SCHEMA,
  TEMPO_SCHEMA,
  TONIC_SCHEMA,
} from './fieldSchema';

const FORMAT_VERSION = 1;

const SETTINGS_FILE_SCHEMA = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  defaultMode: MODE_SCHEMA,
  defaultTonic: TONIC_SCHEMA,
  defaultPosition: POSITION_SCHEMA,
  defaultTempo: TEMPO_SCHEMA,
  sound: v.picklist(['piano', 'organ']),
  notationValue: v.picklist(['whole', 'half']),
  appearance: v.picklist(['system', 'light', 'dark']),
});

/**
 * Parses the text of the settings file. Throws if it is corrupt or has an unknown `formatVersion`.
 * @returns {import('./defaultSettings').Settings}
 */
export function parseSettings(text) {
  const settings = v.parse(SETTINGS_FILE_SCHEMA, JSON.parse(text));
  delete settings.formatVersion;
  return settings;
}

/** The text of the settings file. */
export function serializeSettings(settings) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...settings });
}
