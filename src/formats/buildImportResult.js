import { createKey } from '../music/key';
import { MAX_SLOT_COUNT } from '../music/limits';
import { createSlots, getPitches, trimTrailingRests } from '../music/line';
import { clamp } from '../music/math';
import { coerceTitle } from '../project/title';
import { detectKey } from './review/detectKey';
import { getKeyEvidence } from './review/getKeyEvidence';
import { listWarnings } from './review/listWarnings';
import { shiftIntoRange } from './review/shiftIntoRange';
import { snapToKey } from './review/snapToKey';
import { spellSourceNotes } from './review/spellSourceNotes';

/**
 * @typedef {object} ImportResult
 * @property {string} fileName
 * @property {string} title A valid project title.
 * @property {{ name: string, noteCount: number, isMonophonic: boolean }[]} parts
 * @property {number} chosenPart Index in `parts`.
 * @property {number} partSlotCount Slots in the whole chosen part.
 * @property {number} startIndex The slot of the part at which `slots` begin.
 * @property {string} detectedMode
 * @property {number} detectedTonic
 * @property {'statedMode' | 'signature' | 'notes'} keySource The evidence for the detected key.
 * @property {string} mode The chosen mode, or else the detected one.
 * @property {number} tonic The chosen tonic, or else the detected one.
 * @property {boolean} musicaFicta
 * @property {{ index: number, pitch: number | null }[]} slots In the scale and in range.
 * @property {(number | null)[]} sourcePitches Each slot's pitch before any snap or octave shift.
 * @property {string[]} warnings
 */

const FILE_EXTENSION_PATTERN = /\.(midi?|rmi|kar|smf|musicxml|mxl|xml)$/i;

/**
 * Turns up to 32 slots of one part into a project's melody. Choices that are left out are detected.
 * @param {import('./parseMusicFile').MusicFile} musicFile
 * @param {{ fileName: string, chosenPart?: number, mode?: string, tonic?: number, startIndex?: number }} choices
 * @returns {ImportResult}
 */
export function buildImportResult(musicFile, choices) {
  const { parts, title, hasPercussion } = musicFile;
  const { fileName } = choices;
  const chosenPart = choices.chosenPart ?? findDefaultPartIndex(parts);
  const part = parts[chosenPart];
  const maxStartIndex = Math.max(0, part.melody.length - MAX_SLOT_COUNT);
  const startIndex = clamp(choices.startIndex ?? 0, 0, maxStartIndex);
  const notes = trimTrailingRests(
    part.melody.slice(startIndex, startIndex + MAX_SLOT_COUNT),
  );

  const middleIndex = startIndex + Math.floor((notes.length - 1) / 2);
  const evidence = getKeyEvidence(part, middleIndex);
  const detectedKey = detectKey(evidence.pitches, evidence.signature);
  const spelledNotes = spellSourceNotes(
    notes,
    createKey(detectedKey),
    evidence.signature?.fifths,
  );
  const key = createKey({
    mode: choices.mode ?? detectedKey.mode,
    tonic: choices.tonic ?? detectedKey.tonic,
  });
  const {
    pitches: scalePitches,
    musicaFicta,
    snaps,
  } = snapToKey(spelledNotes, key);
  const { pitches, octaveShift } = shiftIntoRange(scalePitches);

  return {
    fileName,
    title: coerceTitle(title || fileName.replace(FILE_EXTENSION_PATTERN, '')),
    parts: parts.map(({ name, noteCount, isMonophonic }) => ({
      name,
      noteCount,
      isMonophonic,
    })),
    chosenPart,
    partSlotCount: part.melody.length,
    startIndex,
    detectedMode: detectedKey.mode,
    detectedTonic: detectedKey.tonic,
    keySource: detectedKey.source,
    mode: key.mode,
    tonic: key.tonic,
    musicaFicta,
    slots: createSlots(pitches),
    sourcePitches: getPitches(notes),
    warnings: listWarnings({
      part,
      hasPercussion,
      startIndex,
      key,
      snaps,
      octaveShift,
    }),
  };
}

/** The first monophonic part, or else the first part. */
function findDefaultPartIndex(parts) {
  return Math.max(
    0,
    parts.findIndex(part => part.isMonophonic),
  );
}
