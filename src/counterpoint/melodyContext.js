import { getFictaNote, getMelodyNotes, isFictaActive } from '../music/ficta';
import { createKey, getScaleNote } from '../music/key';
import { getSoundingIndexes } from '../music/line';

/**
 * What the rules read from a project, computed once. An index is -1 if there is no such note.
 * @typedef {object} MelodyContext
 * @property {import('../music/key').Key} key
 * @property {boolean} isAbove Whether the counter-line is the upper voice.
 * @property {(import('../music/note').Note | null)[]} melodyNotes
 * @property {number[]} soundingIndexes
 * @property {number} firstIndex
 * @property {number} penultimateIndex
 * @property {number} lastIndex
 * @property {number} fictaIndex The slot in which the 7th degree is raised.
 */

/** @returns {MelodyContext} */
export function createMelodyContext(project) {
  const melodyNotes = getMelodyNotes(project);
  const soundingIndexes = getSoundingIndexes(melodyNotes);
  const penultimateIndex = soundingIndexes.at(-2) ?? -1;
  return {
    key: createKey(project),
    isAbove: project.position === 'above',
    melodyNotes,
    soundingIndexes,
    firstIndex: soundingIndexes[0] ?? -1,
    penultimateIndex,
    lastIndex: soundingIndexes.at(-1) ?? -1,
    fictaIndex: isFictaActive(project) ? penultimateIndex : -1,
  };
}

/** The only note that a valid line can have at `step` in slot `slotIndex`. */
export function getExpectedNote({ key, fictaIndex }, slotIndex, step) {
  return slotIndex === fictaIndex
    ? getFictaNote(key, step)
    : getScaleNote(key, step);
}
