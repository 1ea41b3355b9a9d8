import {
  getProjectPath,
  isProjectPath,
  readProjectFiles,
  writeProjectFile,
} from './projectFiles';
import { createSaveQueue } from './saveQueue';

/**
 * @typedef {object} ProjectList
 * @property {'loading' | 'loaded' | 'failed'} loadStatus
 * @property {import('../../project/createProject').Project[]} projects Last edited first.
 * @property {number} unreadableCount Project files that were skipped.
 * @property {string[]} unsavedIds Projects whose last write failed.
 */

function sortNewestFirst(projects) {
  return projects
    .map(project => ({ project, time: Date.parse(project.updatedAt) }))
    .sort((first, second) => second.time - first.time)
    .map(entry => entry.project);
}

/**
 * Holds every project in memory and mirrors each change to `fileStore`.
 * @param {import('./projectFiles').FileStore} fileStore
 * @param {object} [callbacks] Each receives the project.
 * @param {Function} [callbacks.onSaveFailure] Called once when its writes start to fail.
 * @param {Function} [callbacks.onSaveRecovery] Called when a later write succeeds.
 */
export function createProjectStore(
  fileStore,
  { onSaveFailure, onSaveRecovery } = {},
) {
  const projectsById = new Map();
  const deletedIds = new Set();
  const listeners = new Set();
  let skippedPaths = [];
  let loadStatus = 'loading';
  let cachedList = null;

  const saveQueue = createSaveQueue({
    writeValue: project => writeProjectFile(fileStore, project),
    removeValue: removeProject,
    onFailure(projectId) {
      notifyListeners();
      onSaveFailure?.(getProject(projectId));
    },
    onRecovery(projectId) {
      notifyListeners();
      onSaveRecovery?.(getProject(projectId));
    },
  });

  function notifyListeners() {
    cachedList = null;
    listeners.forEach(listener => listener());
  }

  /** Calls `listener` after each change to the list. Returns the function that unsubscribes. */
  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  /** @returns {ProjectList} The same object until the next change. */
  function getProjectList() {
    cachedList ??= {
      loadStatus,
      projects: sortNewestFirst(Array.from(projectsById.values())),
      unreadableCount: skippedPaths.filter(isProjectPath).length,
      unsavedIds: saveQueue.getFailedKeys(),
    };
    return cachedList;
  }

  function getProject(projectId) {
    return projectsById.get(projectId);
  }

  /** Adds the stored projects. One that was saved or deleted since launch keeps that state. */
  async function loadProjects() {
    loadStatus = 'loading';
    notifyListeners();
    try {
      const result = await readProjectFiles(fileStore);
      result.projects
        .filter(({ id }) => !projectsById.has(id) && !deletedIds.has(id))
        .forEach(project => projectsById.set(project.id, project));
      skippedPaths = result.skippedPaths;
      loadStatus = 'loaded';
    } catch {
      loadStatus = 'failed';
    }
    notifyListeners();
  }

  /** Stores `project` in memory and writes it in the background. Ignores a deleted project. */
  function saveProject(project) {
    if (deletedIds.has(project.id)) {
      return;
    }
    projectsById.set(project.id, project);
    saveQueue.save(project.id, project);
    notifyListeners();
  }

  async function removeProject(projectId) {
    await fileStore.remove(getProjectPath(projectId));
    deletedIds.add(projectId);
    projectsById.delete(projectId);
  }

  async function removeSkippedFile(path) {
    await fileStore.remove(path);
    skippedPaths = skippedPaths.filter(skippedPath => skippedPath !== path);
  }

  /** Rejects, and keeps the project, if its file cannot be removed. */
  async function deleteProject(projectId) {
    await saveQueue.remove(projectId);
    notifyListeners();
  }

  /** Removes every project and skipped file that it can. Resolves to the number of failures. */
  async function deleteAllProjects() {
    let failureCount = 0;
    const countFailure = () => failureCount++;
    for (const projectId of Array.from(projectsById.keys())) {
      await saveQueue.remove(projectId).catch(countFailure);
    }
    for (const path of skippedPaths) {
      await removeSkippedFile(path).catch(countFailure);
    }
    notifyListeners();
    return failureCount;
  }

  return {
    subscribe,
    getProjectList,
    getProject,
    loadProjects,
    saveProject,
    deleteProject,
    deleteAllProjects,
    flushProjects: saveQueue.flush,
    cancelRetry: saveQueue.cancelRetry,
  };
}
