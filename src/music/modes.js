/**
 * The seven modes by id.
 * - `label` is shown in pickers, and `keyName` follows the tonic ("C major").
 * - `fifthsOffset` is the key signature of the mode on C.
 * - `hasFicta` marks the modes in which musica ficta raises the 7th degree.
 */
export const MODES = {
  ionian: {
    label: 'Ionian (major)',
    keyName: 'major',
    fifthsOffset: 0,
    hasFicta: false,
  },
  dorian: {
    label: 'Dorian',
    keyName: 'dorian',
    fifthsOffset: -2,
    hasFicta: true,
  },
  phrygian: {
    label: 'Phrygian',
    keyName: 'phrygian',
    fifthsOffset: -4,
    hasFicta: false,
  },
  lydian: {
    label: 'Lydian',
    keyName: 'lydian',
    fifthsOffset: 1,
    hasFicta: false,
  },
  mixolydian: {
    label: 'Mixolydian',
    keyName: 'mixolydian',
    fifthsOffset: -1,
    hasFicta: true,
  },
  aeolian: {
    label: 'Aeolian',
    keyName: 'aeolian',
    fifthsOffset: -3,
    hasFicta: true,
  },
  locrian: {
    label: 'Locrian',
    keyName: 'locrian',
    fifthsOffset: -5,
    hasFicta: false,
  },
};

export const MODE_IDS = Object.keys(MODES);

/** The twelve tonics as pitch classes, C = 0. */
export const TONICS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
