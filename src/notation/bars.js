import { BEATS_PER_BAR, BEATS_PER_SLOT } from '../music/duration';
import { getScaleNote } from '../music/key';
import { getSpelling } from '../music/note';
import { splitIntoChunks } from './chunks';

/**
 * What one slot shows on one staff.
 * @typedef {object} WrittenSlot
 * @property {number} slotIndex
 * @property {import('../music/note').Note | null} note
 * @property {number | null} accidental The alteration to print before the note; 0 is a natural.
 * @property {boolean} isRest A slot with neither a note nor a rest is unwritten, and stays blank.
 */

/** The number of slots in one bar. */
export function getSlotsPerBar(notationValue) {
  return BEATS_PER_BAR / BEATS_PER_SLOT[notationValue];
}

/** An accidental holds for its staff position until the end of the bar. */
function addAccidentals(bar, key) {
  const pitchesByStep = new Map();
  return bar.map(slot => {
    if (slot.note === null) {
      return { ...slot, accidental: null };
    }
    const { step, pitch } = slot.note;
    const impliedPitch =
      pitchesByStep.get(step) ?? getScaleNote(key, step).pitch;
    pitchesByStep.set(step, pitch);
    const accidental =
      pitch === impliedPitch ? null : getSpelling(slot.note).alteration;
    return { ...slot, accidental };
  });
}

/**
 * Groups one voice into bars and decides its accidentals.
 * @param {{ note: import('../music/note').Note | null, isRest: boolean }[]} slots
 * @returns {WrittenSlot[][]} The last bar can be incomplete.
 */
export function buildBars(slots, key, notationValue) {
  const indexedSlots = slots.map((slot, slotIndex) => ({ ...slot, slotIndex }));
  return splitIntoChunks(indexedSlots, getSlotsPerBar(notationValue)).map(bar =>
    addAccidentals(bar, key),
  );
}
