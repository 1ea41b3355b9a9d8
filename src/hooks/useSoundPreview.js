import { useCallback } from 'react';
import { showPlaybackError } from './showPlaybackError';
import { usePlayer } from './usePlayer';

/** D4, F4, A4. */
const PREVIEW_PITCHES = [62, 65, 69];

/** Returns `previewSound(sound)`, which plays a short phrase on 'piano' or 'organ'. */
export function useSoundPreview() {
  const player = usePlayer();
  return useCallback(
    sound => {
      player.preview(sound, PREVIEW_PITCHES).catch(showPlaybackError);
    },
    [player],
  );
}
