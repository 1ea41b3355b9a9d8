import { getIntervalClass, getIntervalQuality } from '../music/interval';
import { spellPitch } from '../music/key';

/**
 * The two notes that sound in one slot.
 * @typedef {object} Dyad
 * @property {number} slotIndex
 * @property {import('../music/note').Note} melodyNote
 * @property {import('../music/note').Note} counterNote
 * @property {number} intervalClass From 1 to 7.
 * @property {string} quality
 */

/** @returns {Dyad} */
export function createDyad(context, slotIndex, counterNote) {
  const melodyNote = context.melodyNotes[slotIndex];
  return {
    slotIndex,
    melodyNote,
    counterNote,
    intervalClass: getIntervalClass(melodyNote, counterNote),
    quality: getIntervalQuality(melodyNote, counterNote),
  };
}

/** The dyads of the slots in which both the melody and `pitches` have a note. */
export function createDyads(context, pitches) {
  return context.soundingIndexes
    .filter(slotIndex => (pitches[slotIndex] ?? null) !== null)
    .map(slotIndex =>
      createDyad(
        context,
        slotIndex,
        spellPitch(context.key, pitches[slotIndex]),
      ),
    );
}

/** The slot index of each dyad. */
export function getSlotIndexes(dyads) {
  return dyads.map(dyad => dyad.slotIndex);
}

/** Whether a dyad is a perfect unison, 5th or octave, or a compound of one. */
export function isPerfect({ intervalClass, quality }) {
  return (intervalClass === 1 || intervalClass === 5) && quality === 'perfect';
}

/** Whether a dyad is a major or minor 3rd or 6th, or a compound of one. */
export function isImperfect({ intervalClass, quality }) {
  return (
    (intervalClass === 3 || intervalClass === 6) &&
    (quality === 'major' || quality === 'minor')
  );
}
