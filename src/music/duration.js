/** Quarter-note beats in one slot, by the `notationValue` setting. */
export const BEATS_PER_SLOT = { whole: 4, half: 2 };

/** Quarter-note beats in one bar. */
export const BEATS_PER_BAR = 4;
