import { solveCounterpoint } from '../../../src/counterpoint/solveCounterpoint';
import { buildImportResult } from '../../../src/formats/buildImportResult';
import {
  encodeHandout,
  encodeWorksheet,
} from '../../../src/formats/encode/encodeHandout';
import { encodeMusicFile } from '../../../src/formats/encodeMusicFile';
import { parseMusicFile } from '../../../src/formats/parseMusicFile';
import { FUX_MELODY, buildProject } from '../../support/buildProject';

const FORMATS = ['midi', 'musicxml', 'mxl'];
const PROJECT = buildProject(FUX_MELODY, { title: 'Übung <1> & 練習 🎵' });

function encodeBestOption(format) {
  const [option] = solveCounterpoint(PROJECT).options;
  return encodeMusicFile({
    project: PROJECT,
    option,
    notationValue: 'half',
    format,
  });
}

function formatScore(encoding) {
  const notes = ['D', 'F', 'E', 'D'].map(
    step =>
      `<note><pitch><step>${step}</step><octave>4</octave></pitch><duration>1</duration></note>`,
  );
  return `<?xml version="1.0" encoding="${encoding}"?>
    <score-partwise>
      <work><work-title>Frère &#74;acques</work-title></work>
      <part-list><score-part id="P1"><part-name>Flûte</part-name></score-part></part-list>
      <part id="P1"><measure number="1">${notes.join('')}</measure></part>
    </score-partwise>`;
}

function getCodeUnits(text) {
  return text.split('').map(character => character.charCodeAt(0));
}

async function importBytes(bytes) {
  return buildImportResult(await parseMusicFile(bytes), { fileName: 'Song' });
}

/** Includes the cause, so that a missing global cannot pass for an unreadable file. */
function describeRejection({ name, code, message, cause }) {
  return { name, code, message, causeName: cause?.name };
}

export function exportMidiAndMusicXml() {
  // An .mxl archive holds the time of its creation, so its bytes differ between runs.
  return ['midi', 'musicxml'].map(format => [...encodeBestOption(format)]);
}

export function exportHandoutAndWorksheet() {
  const request = {
    project: PROJECT,
    options: solveCounterpoint(PROJECT).options.slice(0, 3),
    notationValue: 'whole',
  };
  return [[...encodeHandout(request)], [...encodeWorksheet(request)]];
}

export function importEachExport() {
  return Promise.all(FORMATS.map(encodeBestOption).map(importBytes));
}

export function importLatin1Score() {
  return importBytes(Uint8Array.from(getCodeUnits(formatScore('ISO-8859-1'))));
}

export function importUtf16Score() {
  const codeUnits = getCodeUnits(`\ufeff${formatScore('UTF-16')}`);
  return importBytes(new Uint8Array(Uint16Array.from(codeUnits).buffer));
}

export function importTruncatedFiles() {
  return Promise.all(
    FORMATS.map(encodeBestOption).map(bytes =>
      importBytes(bytes.slice(0, -40)).catch(describeRejection),
    ),
  );
}

export function cancelImport() {
  const controller = new AbortController();
  controller.abort();
  return parseMusicFile(encodeBestOption('midi'), {
    signal: controller.signal,
  }).catch(describeRejection);
}
