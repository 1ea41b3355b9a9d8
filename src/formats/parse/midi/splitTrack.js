import { ImportError } from '../../importError';
import { readSignature } from '../bytes';

const BATCH_BYTE_COUNT = 8192;

const MIN_STATUS = 0x80;
const PROGRAM_CHANGE = 0xc0;
const PITCH_BEND = 0xe0;
const SYSTEM_EXCLUSIVE = 0xf0;
const META_EVENT = 0xff;
const END_OF_TRACK = 0x2f;
const QUANTITY_BASE = 0x80;

/** Program change and channel pressure have one data byte, and other channel events two. */
function getDataLength(status) {
  return status >= PROGRAM_CHANGE && status < PITCH_BEND ? 1 : 2;
}

/** Reads the variable-length quantity at the cursor. */
function readQuantity(track, cursor) {
  let quantity = 0;
  let byte;
  do {
    byte = track[cursor.offset++] ?? 0;
    quantity = quantity * QUANTITY_BASE + (byte % QUANTITY_BASE);
  } while (byte >= QUANTITY_BASE);
  return quantity;
}

function skipEvent(track, cursor) {
  readQuantity(track, cursor);
  const status =
    track[cursor.offset] >= MIN_STATUS
      ? track[cursor.offset++]
      : cursor.runningStatus;
  if (status === null) {
    throw new ImportError(
      'malformed',
      `The event at track offset ${cursor.offset} has no status.`,
    );
  }
  if (status < SYSTEM_EXCLUSIVE) {
    cursor.runningStatus = status;
    cursor.offset += getDataLength(status);
    return;
  }
  if (status === META_EVENT) {
    cursor.hasEnded = track[cursor.offset++] === END_OF_TRACK;
  }
  const dataLength = readQuantity(track, cursor);
  cursor.offset += dataLength;
}

/**
 * Cuts a track between events, because midi-file decodes its whole input in one blocking call and
 * accepts an incomplete last event. `statusEvent` is empty, or a placeholder event that restores
 * the running status when it is decoded before `data`.
 * @returns {Generator<{ statusEvent: number[], data: Uint8Array }>}
 */
export function* splitTrack(track) {
  const cursor = { offset: 0, runningStatus: null, hasEnded: false };
  while (cursor.offset < track.length && !cursor.hasEnded) {
    const { offset: start, runningStatus } = cursor;
    const limit = Math.min(start + BATCH_BYTE_COUNT, track.length);
    while (cursor.offset < limit && !cursor.hasEnded) {
      skipEvent(track, cursor);
    }
    if (cursor.offset > track.length) {
      throw new ImportError(
        'truncated',
        `An event ends past track length ${track.length}.`,
      );
    }
    yield {
      statusEvent:
        runningStatus === null ? [] : buildStatusEvent(runningStatus),
      data: track.subarray(start, cursor.offset),
    };
  }
  // Some programs omit the end-of-track event, but an interrupted download leaves zeros there.
  if (!cursor.hasEnded && readSignature(track.subarray(-4), 0) === '\0\0\0\0') {
    throw new ImportError('truncated', 'The track ends in zero bytes.');
  }
}

function buildStatusEvent(status) {
  return [0, status, ...new Array(getDataLength(status)).fill(0)];
}
