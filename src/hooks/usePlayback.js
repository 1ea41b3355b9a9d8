import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useSettings } from '../context/SettingsContext';
import { SAMPLE_LOAD_FAILED } from '../services/playback/player';
import { buildSequence } from '../services/playback/sequence';
import { showPlaybackError } from './showPlaybackError';
import { usePlayer } from './usePlayer';
import { useStableCallback } from './useStableCallback';

/**
 * The functions and `playhead` keep their identity.
 * @typedef {object} Playback
 * @property {boolean} isAvailable False after a sample failed to load, until `loadSound` succeeds.
 * @property {boolean} isPlaying
 * @property {import('../services/playback/sequence').Sequence} sequence
 * @property {'melody' | 'both' | 'counter'} solo
 * @property {{ subscribe: Function, getSlotIndex: Function }} playhead For `usePlayheadIndex`.
 * @property {(fromSlotIndex?: number) => void} play
 * @property {() => void} stop
 * @property {(pitch: number) => void} previewPitch
 * @property {(solo: string) => void} setSolo
 * @property {(isLooping: boolean) => void} setIsLooping
 * @property {() => void} loadSound
 */

/** Creating the audio context blocks JavaScript, so it waits until the screen has opened. */
const PRELOAD_DELAY_MILLISECONDS = 400;

/**
 * The transport of two lines of sounding pitches. `counterPitches` may be null, and may differ in
 * length from `melodyPitches`. A change during playback is heard from the next slot.
 * @returns {Playback}
 */
export function usePlayback({ melodyPitches, counterPitches, tempoBpm }) {
  const player = usePlayer();
  const { sound, notationValue } = useSettings().settings;
  const [isAvailable, setIsAvailable] = useState(true);
  const [isLooping, setIsLooping] = useState(false);
  const [solo, setSolo] = useState('both');
  const isPlaying = useSyncExternalStore(
    player.subscribe,
    () => player.getState().isPlaying,
  );

  const sequence = useMemo(
    () =>
      buildSequence({
        melodyPitches,
        counterPitches,
        tempoBpm,
        notationValue,
        sound,
        solo,
        isLooping,
      }),
    [
      melodyPitches,
      counterPitches,
      tempoBpm,
      notationValue,
      sound,
      solo,
      isLooping,
    ],
  );

  const playhead = useMemo(
    () => ({
      subscribe: player.subscribe,
      getSlotIndex: () => player.getState().slotIndex,
    }),
    [player],
  );

  function handleError(error) {
    showPlaybackError(error);
    if (error.code === SAMPLE_LOAD_FAILED) {
      setIsAvailable(false);
    }
  }

  const loadSound = useStableCallback(() => {
    player.loadSound(sound).then(() => {
      if (!isAvailable) {
        setIsAvailable(true);
      }
    }, handleError);
  });

  const play = useStableCallback(fromSlotIndex => {
    if (isAvailable && sequence.slots.length > 0) {
      player.play(sequence, fromSlotIndex).catch(handleError);
    }
  });

  const previewPitch = useStableCallback(pitch => {
    if (isAvailable) {
      player.preview(sound, [pitch]).catch(error => {
        // During a call the output cannot resume, and a toast for each drawn note would obstruct editing.
        if (error.code === SAMPLE_LOAD_FAILED) {
          handleError(error);
        }
      });
    }
  });

  useEffect(() => {
    const timer = setTimeout(loadSound, PRELOAD_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [loadSound, sound]);

  useEffect(() => {
    player.setSequence(sequence);
  }, [player, sequence]);

  return useMemo(
    () => ({
      isAvailable,
      isPlaying,
      sequence,
      solo,
      playhead,
      play,
      stop: player.stop,
      previewPitch,
      setSolo,
      setIsLooping,
      loadSound,
    }),
    [
      isAvailable,
      isPlaying,
      sequence,
      solo,
      playhead,
      play,
      player,
      previewPitch,
      loadSound,
    ],
  );
}
