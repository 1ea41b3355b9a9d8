import { useEffect, useState } from 'react';
import { useFlushOnAppStateChange } from '../hooks/useFlushOnAppStateChange';
import { createProjectStore } from '../services/storage/projectStore';
import { useDependencies } from './DependenciesContext';
import { createRequiredContext } from './createRequiredContext';
import { showToast } from './toast';

const [ProjectsContext, useProjectActions] =
  createRequiredContext('ProjectsProvider');

/**
 * `useProjectActions()` gives the functions of `createProjectStore`. The object is constant, so a
 * save does not re-render the caller; `useProjectList` subscribes to changes.
 */
export { useProjectActions };

function showSaveFailure(project) {
  showToast({
    tone: 'error',
    title: `“${project.title}” could not be saved`,
    message:
      'Keep Discant open and it will try again. Check that this device has free space.',
  });
}

function showSaveRecovery(project) {
  showToast({ tone: 'success', title: `“${project.title}” is now saved` });
}

/** Loads the projects and owns their saving, so that a failed save outlives the Editor. */
export function ProjectsProvider({ children }) {
  const { fileStore } = useDependencies();
  const [store] = useState(() =>
    createProjectStore(fileStore, {
      onSaveFailure: showSaveFailure,
      onSaveRecovery: showSaveRecovery,
    }),
  );

  useEffect(() => {
    store.loadProjects();
    return store.cancelRetry;
  }, [store]);
  useFlushOnAppStateChange(store.flushProjects);

  return <ProjectsContext value={store}>{children}</ProjectsContext>;
}
