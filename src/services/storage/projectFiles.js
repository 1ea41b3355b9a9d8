import { parseProject, serializeProject } from '../../project/projectSchema';

/**
 * Text files under the app's storage directory. Paths are relative and use `/`.
 * @typedef {object} FileStore
 * @property {(path: string) => Promise<string | null>} read Gives `null` for a missing file.
 * @property {(path: string, text: string) => Promise<void>} write Atomic; creates directories.
 * @property {(path: string) => Promise<void>} remove Accepts a missing file.
 * @property {(directory: string) => Promise<string[]>} list File names; `[]` for a missing directory.
 */

const PROJECT_DIRECTORY = 'projects';
const FILE_EXTENSION = '.json';

/** The `FileStore` path of a project. */
export function getProjectPath(projectId) {
  return `${PROJECT_DIRECTORY}/${projectId}${FILE_EXTENSION}`;
}

/** Gives `null` unless the file is readable, valid and named after its project's id. */
async function readProjectFile(fileStore, path) {
  try {
    const project = parseProject(await fileStore.read(path));
    return getProjectPath(project.id) === path ? project : null;
  } catch {
    return null;
  }
}

/**
 * Reads the project directory. Rejects only if it cannot be listed. `skippedPaths` holds the
 * unreadable project files and any temporary file of an interrupted write.
 * @param {FileStore} fileStore
 * @returns {Promise<{ projects: object[], skippedPaths: string[] }>}
 */
export async function readProjectFiles(fileStore) {
  const fileNames = await fileStore.list(PROJECT_DIRECTORY);
  const paths = fileNames.map(fileName => `${PROJECT_DIRECTORY}/${fileName}`);
  const results = await Promise.all(
    paths.map(path => readProjectFile(fileStore, path)),
  );
  return {
    projects: results.filter(project => project !== null),
    skippedPaths: paths.filter((_, index) => results[index] === null),
  };
}

/** Whether `path` names a project file rather than a temporary file. */
export function isProjectPath(path) {
  return path.endsWith(FILE_EXTENSION);
}

/** Replaces the project's file. Rejects, leaving the file as it was, if the project is invalid. */
export async function writeProjectFile(fileStore, project) {
  await fileStore.write(getProjectPath(project.id), serializeProject(project));
}
