import { useState } from 'react';
import { useDependencies } from '../../../context/DependenciesContext';
import { showToast } from '../../../context/toast';

/**
 * Runs an export and tracks it. A failure shows a toast, and a cancelled share is silent.
 * @param {() => void} onShared
 * @returns {{
 *   activeTaskId: string | null,
 *   runTask: (taskId: string, exportFile: Function, request: object) => Promise<void>,
 * }} `exportFile` is a function of the export service, and `request` its second argument.
 */
export function useExportTask(onShared) {
  const { exporter } = useDependencies();
  const [activeTaskId, setActiveTaskId] = useState(null);

  async function runTask(taskId, exportFile, request) {
    setActiveTaskId(taskId);
    try {
      const isShared = await exportFile(exporter, request);
      if (isShared) {
        onShared();
      }
    } catch {
      showToast({
        tone: 'error',
        title: 'The file could not be exported',
        message: 'Check that the device has free space, then try again.',
      });
    } finally {
      setActiveTaskId(null);
    }
  }

  return { activeTaskId, runTask };
}
