/**
 * @typedef {object} Settings
 * @property {string} defaultMode
 * @property {number} defaultTonic
 * @property {'above' | 'below'} defaultPosition
 * @property {number} defaultTempo
 * @property {'piano' | 'organ'} sound
 * @property {'whole' | 'half'} notationValue
 * @property {'system' | 'light' | 'dark'} appearance
 */

/** @type {Settings} */
export const DEFAULT_SETTINGS = {
  defaultMode: 'dorian',
  defaultTonic: 2,
  defaultPosition: 'above',
  defaultTempo: 180,
  sound: 'piano',
  notationValue: 'whole',
  appearance: 'system',
};
