import { ImportError } from '../../importError';
import { concatenateBytes, encodeByteString, readSignature } from '../bytes';

const CHUNK_PREFIX_LENGTH = 8;
const RIFF_PREFIX_LENGTH = 12;
const HEADER_LENGTH = 6;

function isRiffMidi(bytes) {
  return (
    readSignature(bytes, 0) === 'RIFF' &&
    readSignature(bytes, CHUNK_PREFIX_LENGTH) === 'RMID'
  );
}

/** Whether `bytes` start as a Standard MIDI File, bare or in a RIFF wrapper. */
export function isMidi(bytes) {
  return readSignature(bytes, 0) === 'MThd' || isRiffMidi(bytes);
}

function createView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function readChunk(bytes, offset, { isLittleEndian = false } = {}) {
  const start = offset + CHUNK_PREFIX_LENGTH;
  const end =
    start > bytes.length
      ? start
      : start + createView(bytes).getUint32(offset + 4, isLittleEndian);
  if (end > bytes.length) {
    throw new ImportError(
      'truncated',
      `The chunk at offset ${offset} ends past length ${bytes.length}.`,
    );
  }
  return {
    id: readSignature(bytes, offset),
    data: bytes.subarray(start, end),
    end,
  };
}

function* unwrapRiff(bytes) {
  let chunk = { end: RIFF_PREFIX_LENGTH };
  while (chunk.id !== 'data') {
    const evenOffset = chunk.end + (chunk.end % 2);
    chunk = readChunk(bytes, evenOffset, { isLittleEndian: true });
    yield 0;
  }
  return chunk.data;
}

/**
 * The data of the header chunk and of every track that it declares. Unknown chunks are skipped.
 * @returns {import('../task').Task<{ headerData: Uint8Array, tracks: Uint8Array[] }>}
 */
export function* readChunks(fileBytes) {
  const bytes = isRiffMidi(fileBytes)
    ? yield* unwrapRiff(fileBytes)
    : fileBytes;
  let chunk = readChunk(bytes, 0);
  if (chunk.id !== 'MThd' || chunk.data.length < HEADER_LENGTH) {
    throw new ImportError('malformed', 'The MThd chunk is invalid.');
  }
  const headerData = chunk.data.subarray(0, HEADER_LENGTH);
  const trackCount = createView(headerData).getUint16(2);
  const tracks = [];
  while (tracks.length < trackCount) {
    chunk = readChunk(bytes, chunk.end);
    if (chunk.id === 'MTrk') {
      tracks.push(chunk.data);
    }
    yield 0;
  }
  return { headerData, tracks };
}

/** A chunk named `id` whose data is the byte arrays of `segments`, joined. */
export function buildChunk(id, segments) {
  const prefix = encodeByteString(id.padEnd(CHUNK_PREFIX_LENGTH));
  const chunk = concatenateBytes([prefix, ...segments]);
  createView(chunk).setUint32(4, chunk.length - CHUNK_PREFIX_LENGTH);
  return chunk;
}
