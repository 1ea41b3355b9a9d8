import { getCounterNote } from '../music/ficta';
import { createKey, getScaleNote, spellPitch } from '../music/key';
import { MAX_PITCH, isPitchInRange } from '../music/limits';
import { createSlots, getPitches } from '../music/line';
import { SEMITONES_PER_OCTAVE } from '../music/note';

/**
 * Everything that one slot holds. Edits work on columns, so that pins and practice notes move with
 * their melody note and gain or lose their ficta as the cadence moves.
 * @typedef {object} Column
 * @property {number | null} pitch Melody pitch.
 * @property {CounterEntry | null} pin
 * @property {CounterEntry | null} practice
 *
 * @typedef {object} CounterEntry
 * @property {number} step
 * @property {number | null} alteration Semitones from the scale, or `null` to follow scale and ficta.
 */

/** @type {Column} */
export const EMPTY_COLUMN = { pitch: null, pin: null, practice: null };

/** The entry for a sounding counter `pitch` in slot `slotIndex`, or `null` for no pitch. */
export function createCounterEntry(project, slotIndex, pitch) {
  if (pitch === null) {
    return null;
  }
  const key = createKey(project);
  const { step } = spellPitch(key, pitch);
  const isRegular = getCounterNote(project, slotIndex, step).pitch === pitch;
  return {
    step,
    alteration: isRegular ? null : pitch - getScaleNote(key, step).pitch,
  };
}

function foldIntoRange(pitch) {
  if (isPitchInRange(pitch)) {
    return pitch;
  }
  return foldIntoRange(
    pitch + (pitch > MAX_PITCH ? -SEMITONES_PER_OCTAVE : SEMITONES_PER_OCTAVE),
  );
}

function getEntryPitch(project, slotIndex, entry) {
  if (entry === null || project.melody[slotIndex].pitch === null) {
    return null;
  }
  const pitch =
    entry.alteration === null
      ? getCounterNote(project, slotIndex, entry.step).pitch
      : getScaleNote(createKey(project), entry.step).pitch + entry.alteration;
  return foldIntoRange(pitch);
}

/** @returns {Column[]} */
export function readColumns(project) {
  return project.melody.map(({ pitch }, index) => ({
    pitch,
    pin: createCounterEntry(
      project,
      index,
      project.pinnedPitches?.[index] ?? null,
    ),
    practice: createCounterEntry(
      project,
      index,
      project.practicePitches?.[index] ?? null,
    ),
  }));
}

/** A copy of `project` with the melody, pins and practice line of `columns`. An empty line is omitted. */
export function writeColumns(project, columns) {
  const nextProject = { ...project, melody: createSlots(getPitches(columns)) };

  function buildLine(entryName) {
    const line = columns.map((column, index) =>
      getEntryPitch(nextProject, index, column[entryName]),
    );
    return line.some(pitch => pitch !== null) ? line : undefined;
  }

  return {
    ...nextProject,
    pinnedPitches: buildLine('pin'),
    practicePitches: buildLine('practice'),
  };
}
