import {
  encodeHandout,
  encodeWorksheet,
} from '../formats/encode/encodeHandout';
import { EXPORT_FORMATS } from '../formats/encode/exportFormats';
import { encodeMusicFile } from '../formats/encodeMusicFile';
import { createExportFileName } from './exportFileName';

/**
 * Hands a file to the user. `shareFile`, and so each function here, resolves to `true` once the
 * file is shared and to `false` if the user cancels. It rejects on failure.
 * @typedef {object} Exporter
 * @property {(file: { fileName: string, mimeType: string, bytes: Uint8Array }) => Promise<boolean>} shareFile
 */

function describeFile(project, format, nameSuffix = '') {
  const { extension, mimeType } = EXPORT_FORMATS[format];
  const fileName = createExportFileName(project.title, nameSuffix + extension);
  return { fileName, mimeType };
}

/** Shares the melody and one counter-line. `request` is the argument of `encodeMusicFile`. */
export async function exportMusicFile(exporter, request) {
  return exporter.shareFile({
    ...describeFile(request.project, request.format),
    bytes: encodeMusicFile(request),
  });
}

/** Shares a handout of several options. `request` is the argument of `encodeHandout`. */
export async function exportHandout(exporter, request) {
  return exporter.shareFile({
    ...describeFile(request.project, 'musicxml', ' handout'),
    bytes: encodeHandout(request),
  });
}

/** Shares a worksheet. `request` is the argument of `encodeWorksheet`. */
export async function exportWorksheet(exporter, request) {
  return exporter.shareFile({
    ...describeFile(request.project, 'musicxml', ' worksheet'),
    bytes: encodeWorksheet(request),
  });
}
