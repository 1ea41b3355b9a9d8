import { solveCounterpoint } from '../../src/counterpoint/solveCounterpoint';
import { formatKeyName, getScaleNote } from '../../src/music/key';
import { createSlots } from '../../src/music/line';
import { STEPS_PER_OCTAVE } from '../../src/music/note';
import { ALL_KEYS, FUX_MELODY, buildProject } from './buildProject';

/** Titles that a writer could mistake for markup, a path, a number or Latin-1. */
export const SPECIAL_TITLES = [
  'Tom & Jerry <2>',
  'a/b#c',
  '007',
  '小星星',
  '"Étude" 🎵 &amp;',
];

/** Steps from the final. The falling ending puts ficta in the counter-line, the rising in the melody. */
const OFFSETS_BY_POSITION = {
  above: [0, 2, 1, 0, 3, 2, 4, 3, 2, 1, 0],
  below: [0, 2, 1, null, 3, 5, 4, 2, 1, 0, -1, 0],
};

function buildCase(key, position) {
  const finalStep = 4 * STEPS_PER_OCTAVE + key.tonicLetterIndex;
  const pitches = OFFSETS_BY_POSITION[position].map(offset =>
    offset === null ? null : getScaleNote(key, finalStep + offset).pitch,
  );
  const { mode, tonic } = key;
  const project = buildProject(FUX_MELODY, {
    mode,
    tonic,
    position,
    melody: createSlots(pitches),
  });
  const { options } = solveCounterpoint(project);
  return { name: `${formatKeyName(key)} ${position}`, project, options };
}

/** A solved `{ name, project, options }` for each of the 84 keys, above and below. */
export function buildExportCases() {
  return ALL_KEYS.flatMap(key => [
    buildCase(key, 'above'),
    buildCase(key, 'below'),
  ]);
}
