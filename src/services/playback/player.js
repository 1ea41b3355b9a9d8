import { startScheduler } from './scheduler';

/** The `code` of the error with which a player's methods reject if a sample cannot be decoded. */
export const SAMPLE_LOAD_FAILED = 'sampleLoadFailed';

const PREVIEW_NOTE_SECONDS = 0.4;
const STOPPED_STATE = { isPlaying: false, slotIndex: null };

/**
 * The `player` dependency: a transport and note previews on one output.
 * @param {import('./audioOutput').AudioOutput} output
 * @param {(onInterruption: () => void) => () => void} [observeInterruptions] Called when playback
 *   starts. The function that it returns is called when playback stops.
 */
export function createPlayer(output, observeInterruptions) {
  const listeners = new Set();
  let state = STOPPED_STATE;
  // The latest calls of `play` and `preview`. A call that is replaced while it waits plays nothing.
  let playRequest = null;
  let previewRequest = null;

  function setState(nextState) {
    state = nextState;
    listeners.forEach(listener => listener());
  }

  /** Calls `listener` when the result of `getState` changes. Returns the unsubscribe function. */
  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  /** Decodes the samples of `sound` ahead of their first use. */
  async function loadSound(sound) {
    try {
      await output.loadSound(sound);
    } catch (cause) {
      const error = new Error(`Cannot load the ${sound} samples.`, { cause });
      throw Object.assign(error, { code: SAMPLE_LOAD_FAILED });
    }
  }

  /** Loads `sound`, resumes the output and calls `onReady`, as long as `isCurrent()` holds. */
  async function prepareOutput({ sound, isCurrent, onReady }) {
    await loadSound(sound);
    if (isCurrent()) {
      await output.resume();
    }
    if (isCurrent()) {
      onReady();
    }
  }

  function cancelPlayRequest() {
    playRequest?.scheduler?.stop();
    playRequest?.stopObserving?.();
    playRequest = null;
  }

  function cancelPreviewRequest() {
    previewRequest?.notes.forEach(note => note.stop());
    previewRequest = null;
  }

  function stop() {
    cancelPlayRequest();
    setState(STOPPED_STATE);
  }

  /** Stops playback and previews, and lets the audio hardware idle until the next of either. */
  function suspend() {
    stop();
    cancelPreviewRequest();
    output.suspendWhenSilent();
  }

  function startPlayRequest(request, fromSlotIndex) {
    const { sequence } = request;
    request.stopObserving = observeInterruptions?.(suspend);
    request.scheduler = startScheduler({
      output,
      initialSequence: sequence,
      fromSlotIndex: fromSlotIndex < sequence.slots.length ? fromSlotIndex : 0,
      onSlotStart: slotIndex => setState({ isPlaying: true, slotIndex }),
      onEnd: stop,
    });
  }

  /** Plays `sequence` from `fromSlotIndex`, or from its start if that index is past its end. */
  async function play(sequence, fromSlotIndex = 0) {
    cancelPlayRequest();
    const request = { sequence, scheduler: null, stopObserving: null };
    playRequest = request;
    setState({ isPlaying: true, slotIndex: null });
    try {
      await prepareOutput({
        sound: sequence.sound,
        isCurrent: () => request === playRequest,
        onReady: () => startPlayRequest(request, fromSlotIndex),
      });
    } catch (error) {
      if (request === playRequest) {
        stop();
        throw error;
      }
    }
  }

  /** Replaces the playing sequence, if any, from the next slot on. The sound that `play` loaded stays. */
  function setSequence(sequence) {
    if (playRequest) {
      playRequest.sequence = { ...sequence, sound: playRequest.sequence.sound };
      playRequest.scheduler?.setSequence(playRequest.sequence);
    }
  }

  function startPreviewNotes(sound, pitches) {
    const now = output.getCurrentTime();
    previewRequest.notes = pitches.map((pitch, index) =>
      output.startNote({
        sound,
        voice: 'preview',
        pitch,
        startTime: now + index * PREVIEW_NOTE_SECONDS,
        endTime: now + (index + 1) * PREVIEW_NOTE_SECONDS,
      }),
    );
  }

  /** Sounds `pitches` briefly, one after another, replacing the previous preview. */
  async function preview(sound, pitches) {
    cancelPreviewRequest();
    const request = { notes: [] };
    previewRequest = request;
    if (output.isReady(sound)) {
      // Any `await` would delay a drawn note until after the render that its edit causes.
      startPreviewNotes(sound, pitches);
      return;
    }
    await prepareOutput({
      sound,
      isCurrent: () => request === previewRequest,
      onReady: () => startPreviewNotes(sound, pitches),
    });
  }

  return {
    getState: () => state,
    subscribe,
    loadSound,
    play,
    setSequence,
    stop,
    preview,
    suspend,
  };
}
