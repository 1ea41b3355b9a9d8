import { useSyncExternalStore } from 'react';

/**
 * The index of the sounding slot, or null. Re-renders only its caller.
 * @param {import('./usePlayback').Playback['playhead']} playhead
 */
export function usePlayheadIndex(playhead) {
  return useSyncExternalStore(playhead.subscribe, playhead.getSlotIndex);
}
