import { ImportError, assertFileSize } from '../formats/importError';
import { parseMusicFile } from '../formats/parseMusicFile';
import { createProject } from '../project/createProject';

/**
 * The adapter through which files reach the app.
 * @typedef {object} FileSource
 * @property {() => Promise<SourceFile | null>} pickFile `null` if the user cancels.
 * @property {(onFile: (file: SourceFile) => void) => () => void} subscribeToOpenedFiles Reports
 *   each file opened from another app, including the one that launched this app. Returns the
 *   function that unsubscribes.
 *
 * @typedef {object} SourceFile
 * @property {string} name
 * @property {() => Promise<number>} getByteCount
 * @property {() => Promise<Uint8Array>} readBytes
 * @property {() => Promise<void>} removeCopy Deletes the app's temporary copy. Never rejects.
 */

/**
 * Checks the size of `file`, reads it, removes its temporary copy and parses it.
 * Takes the options of `parseMusicFile`, and rejects as it does.
 */
export async function loadMusicFile(file, options) {
  return parseMusicFile(await readSourceFile(file), options);
}

async function readSourceFile(file) {
  try {
    assertFileSize(await file.getByteCount());
    return await file.readBytes();
  } catch (error) {
    throw error instanceof ImportError
      ? error
      : new ImportError('accessFailed', String(error));
  } finally {
    await file.removeCopy();
  }
}

/** A new project with the melody of an `ImportResult`, and otherwise the user's defaults. */
export function createImportedProject(importResult, settings) {
  const { title, mode, tonic, musicaFicta, slots } = importResult;
  return createProject(settings, {
    title,
    mode,
    tonic,
    musicaFicta,
    melody: slots,
  });
}
