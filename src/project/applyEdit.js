import { isRaisedLeadingPitch } from '../music/ficta';
import { createKey } from '../music/key';
import { MAX_SLOT_COUNT } from '../music/limits';
import { createEmptyLine, getPitches, trimTrailingRests } from '../music/line';
import { alignColumns } from './alignColumns';
import {
  EMPTY_COLUMN,
  createCounterEntry,
  readColumns,
  writeColumns,
} from './columns';
import { NEW_PROJECT_SLOT_COUNT } from './createProject';
import { transposeColumns } from './transposeColumns';

/**
 * One state in the undo history.
 * @typedef {object} Revision
 * @property {import('./createProject').Project} project
 * @property {{ key: object, columns: object[] } | null} keyOrigin The key and notes as of the last
 *   note edit, from which each key change is computed. `null` until the key changes.
 * @property {object[]} [typingOrigin] The columns before the current run of typed edits. Each of them
 *   starts from these, so a note that is deleted and retyped keeps its pin and practice note.
 */

function replaceColumns(project, columns) {
  return { project: writeColumns(project, columns), keyOrigin: null };
}

/** Merges `getColumnFields(slot)` into the column of each `{ index, pitch }` in `slots`. */
function updateSlots(project, slots, getColumnFields) {
  const columns = readColumns(project).map((column, index) => {
    const slot = slots.find(candidate => candidate.index === index);
    return slot ? { ...column, ...getColumnFields(slot) } : column;
  });
  return replaceColumns(project, columns);
}

function setMelodyNotes({ project }, { slots }) {
  return updateSlots(project, slots, ({ pitch }) => ({ pitch }));
}

function setPracticeNotes({ project }, { slots }) {
  return updateSlots(project, slots, ({ index, pitch }) => ({
    practice: createCounterEntry(project, index, pitch),
  }));
}

function setPins({ project }, { slots }) {
  return updateSlots(project, slots, ({ index, pitch }) => ({
    pin: createCounterEntry(project, index, pitch),
  }));
}

/** Replaces the melody with typed `pitches`. `fields` holds a key or ficta that the text implies. */
function replaceMelody({ project, typingOrigin }, { pitches, fields }) {
  const origin =
    typingOrigin ??
    readColumns(project).slice(
      0,
      trimTrailingRests(getPitches(project.melody)).length,
    );
  const hasCounterEntries = origin.some(
    column => column.pin || column.practice,
  );
  const typedPitches =
    pitches.length > 0 ? pitches : createEmptyLine(NEW_PROJECT_SLOT_COUNT);
  const columns = alignColumns(hasCounterEntries ? origin : [], typedPitches);
  return {
    ...replaceColumns({ ...project, ...fields }, columns),
    typingOrigin: origin,
  };
}

function insertSlot({ project }, { slotIndex }) {
  const columns = readColumns(project);
  columns.splice(slotIndex, 0, EMPTY_COLUMN);
  return columns.length > MAX_SLOT_COUNT
    ? null
    : replaceColumns(project, columns);
}

function deleteSlot({ project }, { slotIndex }) {
  const columns = readColumns(project).filter(
    (_, index) => index !== slotIndex,
  );
  return columns.length === 0 ? null : replaceColumns(project, columns);
}

/** `fields` holds the new `tonic`, `mode` or both. */
function changeKey({ project, keyOrigin }, { fields }) {
  const origin = keyOrigin ?? {
    key: createKey(project),
    columns: readColumns(project),
  };
  const nextProject = { ...project, ...fields };
  const columns = transposeColumns(
    origin.columns,
    origin.key,
    createKey(nextProject),
  );
  return (
    columns && {
      project: writeColumns(nextProject, columns),
      keyOrigin: origin,
    }
  );
}

/** Sets the title, side, ficta, dials, tempo or selection. */
function setFields({ project, keyOrigin }, { fields }) {
  return {
    project: writeColumns({ ...project, ...fields }, readColumns(project)),
    keyOrigin,
  };
}

/** The pins stay as the solver verified them. A student's raised leading note follows the new cadence. */
function applyFix({ project }, { fields }) {
  const fixedProject = { ...project, ...fields };
  const previousKey = createKey(project);
  const columns = readColumns(fixedProject).map((column, index) =>
    column.practice &&
    isRaisedLeadingPitch(previousKey, fixedProject.practicePitches[index])
      ? { ...column, practice: { ...column.practice, alteration: null } }
      : column,
  );
  const { practicePitches } = writeColumns(fixedProject, columns);
  return { project: { ...fixedProject, practicePitches }, keyOrigin: null };
}

const EDIT_HANDLERS = {
  setMelodyNotes,
  setPracticeNotes,
  setPins,
  replaceMelody,
  insertSlot,
  deleteSlot,
  changeKey,
  setFields,
  applyFix,
};

/**
 * Applies `edit`, whose `type` names a handler above.
 * @returns {Revision | null} `null` if the edit would break the slot or pitch limits.
 */
export function applyEdit(revision, edit) {
  return EDIT_HANDLERS[edit.type](revision, edit);
}
