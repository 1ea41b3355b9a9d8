import * as v from 'valibot';
import { createKey, isPitchInScale } from '../music/key';
import { MAX_SLOT_COUNT, isPitchInRange } from '../music/limits';
import { getPitches } from '../music/line';
import {
  MODE_SCHEMA,
  POSITION_SCHEMA,
  TEMPO_SCHEMA,
  TONIC_SCHEMA,
  createIntegerSchema,
} from './fieldSchema';
import {
  MAX_DIAL_VALUE,
  MAX_TITLE_LENGTH,
  MIN_DIAL_VALUE,
} from './projectLimits';
import { countCharacters } from './title';

const FORMAT_VERSION = 1;
const OPTION_KEY_PATTERN = /^(\d\d|-)(,(\d\d|-))*$/;

// One predicate instead of a pipeline, because it runs for every pitch of every project at launch.
const PITCH_SCHEMA = v.custom(
  pitch => pitch === null || (Number.isInteger(pitch) && isPitchInRange(pitch)),
  'pitch is neither null nor a MIDI number within range.',
);

const DIAL_SCHEMA = createIntegerSchema(MIN_DIAL_VALUE, MAX_DIAL_VALUE);

const TIMESTAMP_SCHEMA = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(text => !Number.isNaN(Date.parse(text)), 'Invalid timestamp.'),
);

const TITLE_SCHEMA = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.check(
    title => countCharacters(title) <= MAX_TITLE_LENGTH,
    `title exceeds ${MAX_TITLE_LENGTH} code points.`,
  ),
);

const MELODY_SCHEMA = v.pipe(
  v.array(v.object({ index: v.number(), pitch: PITCH_SCHEMA })),
  v.nonEmpty(),
  v.maxLength(MAX_SLOT_COUNT),
  v.everyItem(
    (slot, index) => slot.index === index,
    'slot.index differs from its array index.',
  ),
);

function hasEntryPerSlot({ melody, pinnedPitches, practicePitches }) {
  return [pinnedPitches, practicePitches].every(
    line => line === undefined || line.length === melody.length,
  );
}

function isMelodyInScale(project) {
  const key = createKey(project);
  const pitches = [...new Set(getPitches(project.melody))];
  return pitches.every(pitch => pitch === null || isPitchInScale(key, pitch));
}

const PROJECT_FILE_SCHEMA = v.pipe(
  v.object({
    formatVersion: v.literal(FORMAT_VERSION),
    id: v.pipe(v.string(), v.uuid()),
    title: TITLE_SCHEMA,
    createdAt: TIMESTAMP_SCHEMA,
    updatedAt: TIMESTAMP_SCHEMA,
    mode: MODE_SCHEMA,
    tonic: TONIC_SCHEMA,
    position: POSITION_SCHEMA,
    musicaFicta: v.boolean(),
    consonanceDial: DIAL_SCHEMA,
    independenceDial: DIAL_SCHEMA,
    tempoBpm: TEMPO_SCHEMA,
    melody: MELODY_SCHEMA,
    selectedOptionKey: v.nullable(
      v.pipe(v.string(), v.regex(OPTION_KEY_PATTERN)),
    ),
    solveStatus: v.picklist([
      'idle',
      'solving',
      'solved',
      'noSolution',
      'tooShort',
    ]),
    pinnedPitches: v.optional(v.array(PITCH_SCHEMA)),
    practicePitches: v.optional(v.array(PITCH_SCHEMA)),
  }),
  v.check(
    isMelodyInScale,
    'melody has a pitch outside the scale of tonic and mode.',
  ),
  v.check(
    hasEntryPerSlot,
    'pinnedPitches or practicePitches differs in length from melody.',
  ),
);

/**
 * Parses the text of a project file. Throws if it is corrupt or has an unknown `formatVersion`.
 * @returns {import('./createProject').Project}
 */
export function parseProject(text) {
  const project = v.parse(PROJECT_FILE_SCHEMA, JSON.parse(text));
  delete project.formatVersion;
  return project;
}

/** The text of a project file. Throws for a project that `parseProject` would reject. */
export function serializeProject(project) {
  const fileContent = { formatVersion: FORMAT_VERSION, ...project };
  v.assert(PROJECT_FILE_SCHEMA, fileContent);
  return JSON.stringify(fileContent);
}
