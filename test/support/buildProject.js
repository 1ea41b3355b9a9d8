import { spellLine } from '../../src/music/ficta';
import { createSlots, getPitches } from '../../src/music/line';
import { formatLineText as formatNotes } from '../../src/music/lineText';
import { parseNoteName } from '../../src/music/parseNoteName';
import { createProject } from '../../src/project/createProject';
import { DEFAULT_SETTINGS } from '../../src/project/defaultSettings';

/** Fux's dorian cantus firmus, the melody of acceptance check 2. */
export const FUX_MELODY = 'D4 F4 E4 D4 G4 F4 A4 G4 F4 E4 D4';

/** "D4 - C#4" to `[62, null, 61]`. */
export function parsePitches(noteNames) {
  return getPitches(noteNames.split(' ').map(parseNoteName));
}

export { formatNotes };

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

export { ALL_KEYS } from '../../src/music/key';
