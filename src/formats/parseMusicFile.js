import { coerceTitle } from '../project/title';
import { ImportError, assertFileSize } from './importError';
import { extractMelody } from './parse/extractMelody';
import { isMidi } from './parse/midi/readChunks';
import { readMidi } from './parse/midi/readMidi';
import { readMusicXml } from './parse/musicXml/readMusicXml';
import { isArchive, unpackScore } from './parse/musicXml/unpackScore';
import { runTask, scaleProgress } from './parse/task';

/**
 * @typedef {object} MusicFile
 * @property {string} title The score's title, or ''.
 * @property {boolean} hasPercussion Whether unpitched notes were left out.
 * @property {Part[]} parts At least one, each with at least one note.
 *
 * @typedef {object} Part
 * @property {string} name
 * @property {number} noteCount Includes chord members. Tied notes count once.
 * @property {boolean} isMonophonic
 * @property {(import('./parse/score').TimedNote | null)[]} melody The top line, with one `null`
 *   for each rest region. It ends on a note.
 * @property {import('./parse/score').KeySignature[]} keySignatures
 * @property {import('./parse/score').Conversion[]} conversions
 */

const UNPACKED_PROGRESS = 0.15;
const READ_PROGRESS = 0.9;

/**
 * Reads MIDI, MusicXML or compressed MusicXML, told apart by content, without blocking the thread.
 * Rejects with an `ImportError`, or with an error named `AbortError` once `signal` aborts.
 * @param {Uint8Array} bytes
 * @param {{ onProgress?: (ratio: number) => void, signal?: AbortSignal }} [options]
 * @returns {Promise<MusicFile>}
 */
export function parseMusicFile(bytes, options = {}) {
  return runTask(readMusicFile(bytes), options);
}

function* readMusicFile(bytes) {
  assertFileSize(bytes.length);
  if (bytes.length === 0) {
    throw new ImportError('emptyFile', 'bytes has length 0.');
  }
  const score = yield* scaleProgress(readScore(bytes), 0, READ_PROGRESS);
  const parts = yield* scaleProgress(buildParts(score), READ_PROGRESS, 1);
  if (parts.length === 0) {
    throw new ImportError(
      score.hasPercussion ? 'percussionOnly' : 'noPitchedNotes',
      'No part has a pitched note.',
    );
  }
  return { title: score.title, hasPercussion: score.hasPercussion, parts };
}

function readScore(bytes) {
  if (isMidi(bytes)) {
    return readMidi(bytes);
  }
  return isArchive(bytes) ? readArchive(bytes) : readMusicXml(bytes);
}

function* readArchive(bytes) {
  const xmlBytes = yield* scaleProgress(
    unpackScore(bytes),
    0,
    UNPACKED_PROGRESS,
  );
  return yield* scaleProgress(readMusicXml(xmlBytes), UNPACKED_PROGRESS, 1);
}

function* buildParts(score) {
  const pitchedParts = score.parts.filter(part => part.notes.length > 0);
  const parts = [];
  for (const { name, notes, keySignatures, conversions } of pitchedParts) {
    const { melody, isMonophonic } = yield* scaleProgress(
      extractMelody(notes, score.timing),
      parts.length / pitchedParts.length,
      (parts.length + 1) / pitchedParts.length,
    );
    parts.push({
      name: name ? coerceTitle(name) : `Part ${parts.length + 1}`,
      noteCount: notes.length,
      isMonophonic,
      melody,
      keySignatures,
      conversions,
    });
  }
  return parts;
}
