/**
 * One voice as a MIDI number for each slot, with `null` for a rest or an unwritten note.
 * @typedef {(number | null)[]} Line
 */

const KEY_SEPARATOR = ',';
const KEY_REST = '-';

/** The line of an array of `{ index, pitch }` slots, or of notes with `null` rests. */
export function getPitches(slotsOrNotes) {
  return slotsOrNotes.map(item => item?.pitch ?? null);
}

/** The scale steps of `notes`, without the rests. */
export function getSteps(notes) {
  return notes.filter(Boolean).map(note => note.step);
}

/** The `{ index, pitch }` slots in which a project stores a line. */
export function createSlots(pitches) {
  return pitches.map((pitch, index) => ({ index, pitch }));
}

/** A line of `slotCount` rests. */
export function createEmptyLine(slotCount) {
  return new Array(slotCount).fill(null);
}

/** The indexes of the entries that are not `null`. Accepts pitches or notes. */
export function getSoundingIndexes(line) {
  return line.map((_, index) => index).filter(index => line[index] !== null);
}

/** Drops the rests after the last sounding entry. Accepts pitches or notes. */
export function trimTrailingRests(line) {
  const lastIndex = getSoundingIndexes(line).at(-1) ?? -1;
  return line.slice(0, lastIndex + 1);
}

/** Truncates a line to `slotCount` entries, or pads it with rests. */
export function resizeLine(line, slotCount) {
  return Array.from({ length: slotCount }, (_, index) => line[index] ?? null);
}

/** The option key of a line: "69,-,73,74". */
export function formatLineKey(pitches) {
  return pitches.map(pitch => pitch ?? KEY_REST).join(KEY_SEPARATOR);
}

/** The inverse of `formatLineKey`. */
export function parseLineKey(lineKey) {
  return lineKey
    .split(KEY_SEPARATOR)
    .map(token => (token === KEY_REST ? null : Number(token)));
}
