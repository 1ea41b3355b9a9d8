import { spellLine } from '../../src/music/ficta';
import { createKey } from '../../src/music/key';
import { createSlots, getPitches } from '../../src/music/line';
import { MODE_IDS, TONICS } from '../../src/music/modes';
import { formatNoteName } from '../../src/music/note';
import { parseNoteName } from '../../src/music/parseNoteName';
import { createProject } from '../../src/project/createProject';
import { DEFAULT_SETTINGS } from '../../src/project/defaultSettings';

/** Fux's dorian cantus firmus, the melody of acceptance check 2. */
export const FUX_MELODY = 'D4 F4 E4 D4 G4 F4 A4 G4 F4 E4 D4';

/** "D4 - C#4" to `[62, null, 61]`. */
export function parsePitches(noteNames) {
  return getPitches(noteNames.split(' ').map(parseNoteName));
}

/** Notes with `null` rests to "D4 - C♯4". */
export function formatNotes(notes) {
  return notes.map(note => (note ? formatNoteName(note) : '-')).join(' ');
}

/** `[62, null, 61]` to "D4 - C♯4", spelled in the project's key. */
export function formatPitches(project, pitches) {
  return formatNotes(spellLine(project, pitches));
}

/** A project in D dorian, counter above, ficta on, unless `overrides` differ. */
export function buildProject(noteNames = FUX_MELODY, overrides = {}) {
  return createProject(DEFAULT_SETTINGS, {
    melody: createSlots(parsePitches(noteNames)),
    ...overrides,
  });
}

/** The 84 keys. */
export const ALL_KEYS = MODE_IDS.flatMap(mode =>
  TONICS.map(tonic => createKey({ tonic, mode })),
);
