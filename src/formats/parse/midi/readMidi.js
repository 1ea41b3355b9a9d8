import { parseMidi } from 'midi-file';
import { ImportError, callDecoder } from '../../importError';
import { concatenateBytes } from '../bytes';
import { createTrackReader } from './createTrackReader';
import { PERFORMED_TIMING } from './performedTiming';
import { buildChunk, readChunks } from './readChunks';
import { splitTrack } from './splitTrack';

/** SMPTE time has no beats, so it is read at MIDI's default tempo of 120. */
const SMPTE_SECONDS_PER_BEAT = 0.5;
const INDEPENDENT_TRACKS_FORMAT = 2;

/**
 * Reads a Standard MIDI File. Each channel of each track is a part.
 * @returns {import('../task').Task<import('../score').Score>}
 */
export function* readMidi(bytes) {
  const chunks = yield* readChunks(bytes);
  const headerChunk = buildChunk('MThd', [chunks.headerData]);
  const { header } = parseMidi(headerChunk);
  const ticksPerBeat = getTicksPerBeat(header);

  const tracks = [];
  let readByteCount = 0;
  for (const trackData of chunks.tracks) {
    const { track, readEvent } = createTrackReader(ticksPerBeat);
    for (const batch of splitTrack(trackData)) {
      decodeEvents(headerChunk, batch).forEach(readEvent);
      readByteCount += batch.data.length;
      yield readByteCount / bytes.length;
    }
    tracks.push(track);
  }

  const sharedSignatures = getSharedKeySignatures(header, tracks);
  return {
    title: '',
    hasPercussion: tracks.some(track => track.hasPercussion),
    timing: PERFORMED_TIMING,
    parts: tracks.flatMap(track => listParts(track, sharedSignatures)),
  };
}

function getTicksPerBeat(header) {
  const ticksPerBeat =
    header.ticksPerBeat ??
    header.framesPerSecond * header.ticksPerFrame * SMPTE_SECONDS_PER_BEAT;
  if (ticksPerBeat === 0) {
    throw new ImportError('malformed', 'The time division is 0.');
  }
  return ticksPerBeat;
}

function decodeEvents(headerChunk, { statusEvent, data }) {
  const trackChunk = buildChunk('MTrk', [statusEvent, data]);
  const file = concatenateBytes([headerChunk, trackChunk]);
  const [events] = callDecoder(() => parseMidi(file)).tracks;
  return statusEvent.length > 0 ? events.slice(1) : events;
}

/** The signatures for tracks that have none, usually those of the conductor track. */
function getSharedKeySignatures(header, tracks) {
  if (header.format === INDEPENDENT_TRACKS_FORMAT) {
    return [];
  }
  return (
    tracks.find(track => track.keySignatures.length > 0)?.keySignatures ?? []
  );
}

function listParts(track, sharedSignatures) {
  const { notesByChannel, keySignatures } = track;
  const channels = [...notesByChannel.keys()].sort(
    (first, second) => first - second,
  );
  return channels.map(channel => ({
    name: track.name || track.instrumentName,
    notes: notesByChannel.get(channel),
    keySignatures: keySignatures.length > 0 ? keySignatures : sharedSignatures,
    conversions: [],
  }));
}
