import { createSampleLibrary } from './sampleLibrary';
import { startSampledNote } from './sampledNote';

/**
 * @typedef {object} NoteEvent
 * @property {'piano' | 'organ'} sound
 * @property {'melody' | 'counter' | 'preview'} voice
 * @property {number} pitch
 * @property {number} startTime Seconds on the output's clock.
 * @property {number} endTime Start of the release.
 */

/**
 * A clock and an instrument.
 * @typedef {object} AudioOutput
 * @property {(sound: string) => Promise<void>} loadSound
 * @property {() => Promise<void>} resume Starts the clock.
 * @property {(sound: string) => boolean} isReady Whether `sound` is loaded and the clock runs.
 * @property {() => void} suspendWhenSilent Stops the clock once the last note has ended.
 * @property {() => number} getCurrentTime
 * @property {(note: NoteEvent) => { stop: () => void }} startNote `stop` releases a sounding
 *   note and cancels a pending one.
 */

/**
 * What differs between the device's and the browser's Web Audio.
 * @typedef {object} AudioPlatform
 * @property {() => AudioContext} createContext Called once, on first use.
 * @property {(context: AudioContext, asset: number) => Promise<AudioBuffer>} decodeAsset
 * @property {(source: AudioBufferSourceNode, handler: (() => void) | null) => void} setEndedHandler
 */

/**
 * The output that plays the bundled samples on a Web Audio context.
 * @param {AudioPlatform} platform
 * @returns {AudioOutput}
 */
export function createAudioOutput({
  createContext,
  decodeAsset,
  setEndedHandler,
}) {
  const library = createSampleLibrary(asset =>
    decodeAsset(getContext(), asset),
  );
  let context = null;
  let activeNoteCount = 0;
  let isSuspendRequested = false;
  let pendingSuspend = null;

  function getContext() {
    context ??= createContext();
    return context;
  }

  function applySuspendRequest() {
    if (context && isSuspendRequested && activeNoteCount === 0) {
      // A context that fails to suspend keeps rendering silence, which needs no handling.
      pendingSuspend = context.suspend().catch(() => {});
    }
  }

  function suspendWhenSilent() {
    isSuspendRequested = true;
    applySuspendRequest();
  }

  async function resume() {
    isSuspendRequested = false;
    // A device runs `suspend` and `resume` on a thread pool, which could reorder them.
    await pendingSuspend;
    await getContext().resume();
  }

  function isReady(sound) {
    return (
      library.isLoaded(sound) &&
      !isSuspendRequested &&
      context.state === 'running'
    );
  }

  function handleNoteEnded() {
    activeNoteCount -= 1;
    applySuspendRequest();
  }

  function startNote(note) {
    const sampledNote = startSampledNote({
      context,
      note,
      sample: library.getSample(note.sound, note.pitch),
      setEndedHandler,
      onEnded: handleNoteEnded,
    });
    activeNoteCount += 1;
    return sampledNote;
  }

  return {
    loadSound: library.loadSound,
    resume,
    isReady,
    suspendWhenSilent,
    getCurrentTime: () => context.currentTime,
    startNote,
  };
}
