import { spellLine } from '../../music/ficta';
import { getScaleNote } from '../../music/key';
import {
  MAX_SLOT_COUNT,
  MIN_NOTE_COUNT,
  isPitchInRange,
} from '../../music/limits';
import { createSlots, getPitches } from '../../music/line';
import { isValidEnding } from '../melodyFault';

/**
 * A melody under edit, with one entry for each slot. `step` is `null` for a rest, and
 * `sourceIndex` is the slot's index in the project, or `null` for an inserted slot.
 * @typedef {{ step: number | null, sourceIndex: number | null }[]} Draft
 */

/** The Project fields that have one entry for each slot of the melody. */
const ALIGNED_FIELDS = ['pinnedPitches', 'practicePitches'];

/** @returns {Draft} */
export function createDraft(project) {
  const pitches = getPitches(project.melody);
  return spellLine(project, pitches).map((note, sourceIndex) => ({
    step: note?.step ?? null,
    sourceIndex,
  }));
}

/** The steps of a draft's notes, without its rests. */
function getSoundingSteps(draft) {
  return draft.map(slot => slot.step).filter(step => step !== null);
}

/** Moves the note of slot `slotIndex` to `step`. */
export function moveNote(draft, slotIndex, step) {
  return draft.map((slot, index) =>
    index === slotIndex ? { ...slot, step } : slot,
  );
}

/** Inserts notes before slot `slotIndex`. They use up trailing rests before the melody grows. */
export function insertNotes(draft, slotIndex, steps) {
  const slots = [
    ...draft.slice(0, slotIndex),
    ...steps.map(step => ({ step, sourceIndex: null })),
    ...draft.slice(slotIndex),
  ];
  while (slots.length > draft.length && slots.at(-1).step === null) {
    slots.pop();
  }
  return slots;
}

/** Removes the slots at `slotIndexes`. */
export function removeSlots(draft, slotIndexes) {
  return draft.filter((_, index) => !slotIndexes.includes(index));
}

/** Whether a draft is within the limits of a melody and ends by step on the final. */
export function isValidDraft(key, draft) {
  const steps = getSoundingSteps(draft);
  return (
    draft.length <= MAX_SLOT_COUNT &&
    steps.length >= MIN_NOTE_COUNT &&
    isValidEnding(key, steps.at(-2), steps.at(-1)) &&
    steps.every(step => isPitchInRange(getScaleNote(key, step).pitch))
  );
}

/** The Project fields that apply a draft. Pins and practice notes stay with their slots. */
export function getDraftChanges(project, key, draft) {
  const pitches = draft.map(({ step }) =>
    step === null ? null : getScaleNote(key, step).pitch,
  );
  const changes = { melody: createSlots(pitches) };
  for (const field of ALIGNED_FIELDS.filter(name => project[name])) {
    changes[field] = draft.map(({ sourceIndex }) =>
      sourceIndex === null ? null : (project[field][sourceIndex] ?? null),
    );
  }
  return changes;
}
