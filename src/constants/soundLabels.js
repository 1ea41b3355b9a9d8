/** The name of each playback sound. */
export const SOUND_LABELS = { piano: 'Piano', organ: 'Organ' };
