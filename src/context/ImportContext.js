import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { loadMusicFile } from '../services/importFile';
import { useDependencies } from './DependenciesContext';
import { createRequiredContext } from './createRequiredContext';
import { showToast } from './toast';

/**
 * @typedef {object} ImportState
 * @property {'idle' | 'reading' | 'ready' | 'failed'} status
 * @property {string} [fileName] Unless idle.
 * @property {number} [progress] From 0 to 1, while reading.
 * @property {import('../formats/parseMusicFile').MusicFile} [musicFile] When ready.
 * @property {Error} [error] When failed.
 */

const IDLE_STATE = { status: 'idle' };

/** `useImport()` gives the stable `{ startImport, closeImport }`. */
const [ImportActionsContext, useImport] =
  createRequiredContext('ImportProvider');

/** `useImportState()` gives the `ImportState`. */
const [ImportStateContext, useImportState] =
  createRequiredContext('ImportProvider');

export { useImport, useImportState };

/** Reads the file that the user picks or opens from another app. A new file replaces the last. */
export function ImportProvider({ children }) {
  const { fileSource } = useDependencies();
  const [state, setState] = useState(IDLE_STATE);
  const abortControllerRef = useRef(null);

  const openFile = useCallback(async file => {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;

    function publishState(fields) {
      if (!signal.aborted) {
        setState({ fileName: file.name, ...fields });
      }
    }

    const onProgress = progress =>
      publishState({ status: 'reading', progress });
    onProgress(0);
    try {
      const musicFile = await loadMusicFile(file, { onProgress, signal });
      publishState({ status: 'ready', musicFile });
    } catch (error) {
      publishState({ status: 'failed', error });
    }
  }, []);

  const closeImport = useCallback(() => {
    abortControllerRef.current?.abort();
    setState(IDLE_STATE);
  }, []);

  const startImport = useCallback(async () => {
    try {
      const file = await fileSource.pickFile();
      if (file) {
        await openFile(file);
      }
    } catch {
      showToast({
        tone: 'error',
        title: 'The file could not be opened',
        message: 'Try again, or choose another file.',
      });
    }
  }, [fileSource, openFile]);

  useEffect(
    () => fileSource.subscribeToOpenedFiles(openFile),
    [fileSource, openFile],
  );
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const actions = useMemo(
    () => ({ startImport, closeImport }),
    [startImport, closeImport],
  );
  return (
    <ImportActionsContext value={actions}>
      <ImportStateContext value={state}>{children}</ImportStateContext>
    </ImportActionsContext>
  );
}
