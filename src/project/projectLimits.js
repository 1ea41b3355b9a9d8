export const MAX_TITLE_LENGTH = 60;
export const MIN_TEMPO = 40;
export const MAX_TEMPO = 200;
export const MIN_DIAL_VALUE = 0;
export const MAX_DIAL_VALUE = 100;
