import { createPlayer } from '../src/services/playback/player';

/**
 * The real player on an output that records notes instead of sounding them. Its clock is
 * `Date.now`, so it follows Jest's fake timers. It adds:
 * - `notes`: the `NoteEvent`s so far. A stopped note is shortened, and a cancelled one removed.
 * - `failures`: set `loadError` or `resumeError` to make that step reject.
 * - `interrupt()`: simulates an audio interruption.
 * @param {{ loadError?: Error, resumeError?: Error }} [failures]
 */
export function createRecordingPlayer(failures = {}) {
  const creationTime = Date.now();
  const notes = [];
  const interruptionListeners = new Set();

  function getCurrentTime() {
    return (Date.now() - creationTime) / 1000;
  }

  async function throwIfSet(error) {
    if (error) {
      throw error;
    }
  }

  function stopNote(note) {
    note.endTime = Math.min(note.endTime, getCurrentTime());
    if (note.endTime < note.startTime) {
      notes.splice(notes.indexOf(note), 1);
    }
  }

  function startNote(note) {
    notes.push(note);
    return { stop: () => stopNote(note) };
  }

  function observeInterruptions(listener) {
    interruptionListeners.add(listener);
    return () => interruptionListeners.delete(listener);
  }

  const output = {
    loadSound: () => throwIfSet(failures.loadError),
    resume: () => throwIfSet(failures.resumeError),
    isReady: () => false,
    suspendWhenSilent() {},
    getCurrentTime,
    startNote,
  };

  return {
    ...createPlayer(output, observeInterruptions),
    notes,
    failures,
    interrupt: () => interruptionListeners.forEach(listener => listener()),
  };
}
