/** Lowest MIDI number of either voice (C2). */
export const MIN_PITCH = 36;

/** Highest MIDI number of either voice (C7). */
export const MAX_PITCH = 96;

export const MAX_SLOT_COUNT = 32;

/** Fewest sounding notes that the solver accepts. */
export const MIN_NOTE_COUNT = 3;

/** Whether a MIDI number lies within `MIN_PITCH` and `MAX_PITCH`. */
export function isPitchInRange(pitch) {
  return pitch >= MIN_PITCH && pitch <= MAX_PITCH;
}
