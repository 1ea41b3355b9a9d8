import { normalizeTitle } from '../../../project/title';
import { ImportError } from '../../importError';
import { decodeByteString } from '../bytes';

const PERCUSSION_CHANNEL = 9;
const PITCH_COUNT = 128;
const MAX_FIFTHS = 7;

/**
 * Collects one track. Call `readEvent` with each midi-file event in order, then read `track`.
 * `track.notesByChannel` maps a zero-based channel to its notes.
 */
export function createTrackReader(ticksPerBeat) {
  const track = {
    name: '',
    instrumentName: '',
    hasPercussion: false,
    keySignatures: [],
    notesByChannel: new Map(),
  };
  const keyStates = new Map();
  let tick = 0;

  function getKeyState({ channel, noteNumber }) {
    const keyId = channel * PITCH_COUNT + noteNumber;
    if (!keyStates.has(keyId)) {
      keyStates.set(keyId, { notes: [], openCount: 0 });
    }
    return keyStates.get(keyId);
  }

  function startNote(event, time) {
    const { channel, noteNumber } = event;
    if (noteNumber >= PITCH_COUNT) {
      throw new ImportError(
        'malformed',
        `noteNumber ${noteNumber} is invalid.`,
      );
    }
    if (channel === PERCUSSION_CHANNEL) {
      track.hasPercussion = true;
      return;
    }
    const keyState = getKeyState(event);
    const note = { start: time, end: time, pitch: noteNumber };
    keyState.notes.push(note);
    keyState.openCount++;
    if (!track.notesByChannel.has(channel)) {
      track.notesByChannel.set(channel, []);
    }
    track.notesByChannel.get(channel).push(note);
  }

  // A key may be struck again before its note-off. The last of its note-offs ends the new note.
  // Earlier notes end at the next strike, but only once every note-on has had a note-off: a note
  // that lacks one would otherwise be held over all the notes in between.
  function endNote(event, time) {
    const keyState = getKeyState(event);
    const { notes } = keyState;
    if (keyState.openCount === 0) {
      return;
    }
    notes[notes.length - 1].end = time;
    keyState.openCount--;
    if (keyState.openCount === 0) {
      for (let index = 1; index < notes.length; index++) {
        const previous = notes[index - 1];
        if (previous.end === previous.start) {
          previous.end = notes[index].start;
        }
      }
      keyState.notes = [];
    }
  }

  function readEvent(event) {
    if (event.deltaTime < 0) {
      throw new ImportError(
        'malformed',
        `deltaTime ${event.deltaTime} is negative.`,
      );
    }
    tick += event.deltaTime;
    const time = tick / ticksPerBeat;
    if (event.type === 'noteOn') {
      startNote(event, time);
    } else if (event.type === 'noteOff') {
      endNote(event, time);
    } else if (event.type === 'trackName' && !track.name) {
      track.name = readName(event);
    } else if (event.type === 'instrumentName' && !track.instrumentName) {
      track.instrumentName = readName(event);
    } else if (
      event.type === 'keySignature' &&
      Math.abs(event.key) <= MAX_FIFTHS
    ) {
      const mode = event.scale === 1 ? 'aeolian' : 'major';
      track.keySignatures.push({ start: time, fifths: event.key, mode });
    }
  }

  return { track, readEvent };
}

function readName(event) {
  return normalizeTitle(decodeByteString(event.text));
}
