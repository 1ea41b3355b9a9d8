export const RADII = { card: 16, control: 12, note: 8, sheet: 24, pill: 999 };

/** Smallest width and height of anything that can be pressed, in points. */
export const TOUCH_SIZE = 44;

export const MAX_SHEET_WIDTH = 600;

/** Windows narrower than this use the phone layouts. */
export const TABLET_MIN_WIDTH = 600;
