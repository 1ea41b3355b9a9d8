import { writeMidi } from 'midi-file';
import { parseNoteName } from '../../src/music/parseNoteName';

const TICKS_PER_BEAT = 480;

/** The note-on and note-off of one note. `start` and `duration` are in beats. */
export function buildNoteEvents(noteName, start, duration, channel = 0) {
  const note = { channel, noteNumber: parseNoteName(noteName).pitch };
  return [
    { ...note, time: start, type: 'noteOn', velocity: 80 },
    { ...note, time: start + duration, type: 'noteOff', velocity: 0 },
  ];
}

/** The events of "D4 - E4", with `interval` beats for each token, of which `gate` sounds. */
export function buildLineEvents(
  noteNames,
  { interval = 1, gate = 1, channel = 0 } = {},
) {
  return noteNames
    .split(' ')
    .flatMap((noteName, index) =>
      noteName === '-'
        ? []
        : buildNoteEvents(noteName, index * interval, interval * gate, channel),
    );
}

/** A track name event in UTF-8. */
export function buildNameEvent(name) {
  const text = String.fromCharCode(...new TextEncoder().encode(name));
  return { time: 0, type: 'trackName', text };
}

function addDeltaTimes(events) {
  const getTick = event => Math.round((event?.time ?? 0) * TICKS_PER_BEAT);
  return [...events]
    .sort((first, second) => getTick(first) - getTick(second))
    .map((event, index, sortedEvents) => ({
      ...event,
      deltaTime: getTick(event) - getTick(sortedEvents[index - 1]),
    }));
}

/** A MIDI file with running status. A track is an array of midi-file events with a `time` in beats. */
export function buildMidi(tracks, header = {}) {
  const midi = {
    header: { format: 1, ticksPerBeat: TICKS_PER_BEAT, ...header },
    tracks: tracks.map(addDeltaTimes),
  };
  return Uint8Array.from(
    writeMidi(midi, { running: true, useByte9ForNoteOff: true }),
  );
}

/** A MIDI file with one named track for each entry of `{ Soprano: 'D4 E4' }`. */
export function buildNamedMidi(noteNamesByTrackName) {
  return buildMidi(
    Object.entries(noteNamesByTrackName).map(([name, noteNames]) => [
      buildNameEvent(name),
      ...buildLineEvents(noteNames),
    ]),
  );
}
