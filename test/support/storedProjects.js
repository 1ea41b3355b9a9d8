import { serializeProject } from '../../src/project/projectSchema';
import {
  getProjectPath,
  readProjectFiles,
} from '../../src/services/storage/projectFiles';
import { createMemoryFileStore } from '../fakes/fileStore';
import { FUX_MELODY, buildProject } from './buildProject';

/** "Study 1" to "Study <projectCount>", newest first. */
export function buildStudies(projectCount) {
  return Array.from({ length: projectCount }, (_, index) =>
    buildProject(FUX_MELODY, {
      title: `Study ${index + 1}`,
      updatedAt: new Date(2024, 0, -index).toISOString(),
    }),
  );
}

/** An in-memory `FileStore` that holds `projects` and `otherFiles` (text by path). */
export function createSeededFileStore(projects, otherFiles = {}) {
  const projectFiles = projects.map(project => [
    getProjectPath(project.id),
    serializeProject(project),
  ]);
  return createMemoryFileStore({
    ...Object.fromEntries(projectFiles),
    ...otherFiles,
  });
}

/** The projects that a restart would find in `fileStore`. */
export async function readStoredProjects(fileStore) {
  const { projects } = await readProjectFiles(fileStore);
  return projects;
}

/** Makes a `FileStore` method reject until the returned spy is restored. */
export function failCalls(fileStore, methodName) {
  return jest.spyOn(fileStore, methodName).mockRejectedValue(new Error('EIO'));
}
