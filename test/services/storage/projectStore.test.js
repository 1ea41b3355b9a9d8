import { serializeProject } from '../../../src/project/projectSchema';
import { getProjectPath } from '../../../src/services/storage/projectFiles';
import { createProjectStore } from '../../../src/services/storage/projectStore';
import { RETRY_DELAY_MS } from '../../../src/services/storage/saveQueue';
import { FUX_MELODY, buildProject } from '../../support/buildProject';
import {
  createSeededFileStore,
  failCalls,
  readStoredProjects,
} from '../../support/storedProjects';

const project = buildProject();
const editedProject = { ...project, title: 'Edited' };

async function launchStore(projects = [], otherFiles = {}) {
  const fileStore = createSeededFileStore(projects, otherFiles);
  const callbacks = { onSaveFailure: jest.fn(), onSaveRecovery: jest.fn() };
  const store = createProjectStore(fileStore, callbacks);
  await store.loadProjects();
  return { store, fileStore, ...callbacks };
}

/** Makes the next write take effect only after `delayMs`. */
function delayNextWrite(fileStore, delayMs) {
  const { write } = fileStore;
  return jest
    .spyOn(fileStore, 'write')
    .mockImplementationOnce(async (...args) => {
      await new Promise(resolve => setTimeout(resolve, delayMs));
      await write(...args);
    });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('loading', () => {
  test('lists the last edited project first', async () => {
    const { store } = await launchStore(
      ['2025', '2026', '2024'].map(year =>
        buildProject(FUX_MELODY, {
          title: year,
          updatedAt: `${year}-01-01T00:00:00.000Z`,
        }),
      ),
    );
    const titles = store.getProjectList().projects.map(({ title }) => title);
    expect(titles).toEqual(['2026', '2025', '2024']);
  });

  const otherProject = buildProject();
  test.each([
    ['an empty file', ''],
    ['a truncated file', serializeProject(otherProject).slice(0, 200)],
    ['a newer version', JSON.stringify({ ...otherProject, formatVersion: 2 })],
    ['a file with the id of another', serializeProject(project)],
  ])('skips and counts %s, and leaves it untouched', async (_, text) => {
    const path = getProjectPath(otherProject.id);
    const { store, fileStore } = await launchStore([project], { [path]: text });
    expect(store.getProjectList()).toMatchObject({
      projects: [project],
      unreadableCount: 1,
    });
    expect(await fileStore.read(path)).toBe(text);
  });

  test('does not count a temporary file as unreadable', async () => {
    const { store } = await launchStore([], { 'projects/a.json.tmp': '{' });
    expect(store.getProjectList().unreadableCount).toBe(0);
  });

  test('counts a file whose read fails', async () => {
    const fileStore = createSeededFileStore([project]);
    failCalls(fileStore, 'read');
    const store = createProjectStore(fileStore);
    await store.loadProjects();
    expect(store.getProjectList().unreadableCount).toBe(1);
  });

  test('keeps an unsaved edit over the stored file', async () => {
    const { store, fileStore } = await launchStore([project]);
    failCalls(fileStore, 'write');
    store.saveProject(editedProject);
    await store.loadProjects();
    expect(store.getProject(project.id)).toBe(editedProject);
  });
});

describe('saving', () => {
  test('writes without a flush', async () => {
    const { store, fileStore } = await launchStore();
    store.saveProject(project);
    await jest.advanceTimersByTimeAsync(0);
    expect(await readStoredProjects(fileStore)).toEqual([project]);
  });

  test('a slow write does not overwrite a later one', async () => {
    const { store, fileStore } = await launchStore();
    delayNextWrite(fileStore, 100);
    store.saveProject(project);
    await jest.advanceTimersByTimeAsync(50);
    store.saveProject(editedProject);
    await jest.runAllTimersAsync();
    expect(await readStoredProjects(fileStore)).toEqual([editedProject]);
  });

  test('the edits made during a write share the next write', async () => {
    const { store, fileStore } = await launchStore();
    const write = delayNextWrite(fileStore, 100);
    for (let tempoBpm = 100; tempoBpm < 120; tempoBpm++) {
      store.saveProject({ ...project, tempoBpm });
      await jest.advanceTimersByTimeAsync(1);
    }
    await jest.runAllTimersAsync();
    expect(write).toHaveBeenCalledTimes(2);
  });

  test('an invalid project does not replace a valid file', async () => {
    const { store, fileStore } = await launchStore([project]);
    store.saveProject({ ...project, tempoBpm: NaN });
    await store.flushProjects();
    expect(await readStoredProjects(fileStore)).toEqual([project]);
  });

  test('reports a run of failed writes once', async () => {
    const { store, fileStore, onSaveFailure } = await launchStore();
    failCalls(fileStore, 'write');
    store.saveProject(project);
    await jest.advanceTimersByTimeAsync(3 * RETRY_DELAY_MS);
    expect(onSaveFailure.mock.calls).toEqual([[project]]);
  });

  test('retries a failed write until it succeeds', async () => {
    const { store, fileStore, onSaveRecovery } = await launchStore();
    const write = failCalls(fileStore, 'write');
    store.saveProject(project);
    await jest.advanceTimersByTimeAsync(2 * RETRY_DELAY_MS);
    write.mockRestore();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect(await readStoredProjects(fileStore)).toEqual([project]);
    expect(onSaveRecovery.mock.calls).toEqual([[project]]);
  });
});

describe('deleting', () => {
  test('a write in progress does not restore the file', async () => {
    const { store, fileStore } = await launchStore([project]);
    delayNextWrite(fileStore, 100);
    store.saveProject(editedProject);
    await jest.advanceTimersByTimeAsync(50);
    store.deleteProject(project.id);
    await jest.runAllTimersAsync();
    expect(fileStore.files.size).toBe(0);
  });

  test('a pending retry does not restore the file', async () => {
    const { store, fileStore } = await launchStore([project]);
    const write = failCalls(fileStore, 'write');
    store.saveProject(editedProject);
    await store.deleteProject(project.id);
    write.mockRestore();
    await jest.runAllTimersAsync();
    expect(fileStore.files.size).toBe(0);
  });

  test('a later save does not restore the file', async () => {
    const { store, fileStore } = await launchStore([project]);
    await store.deleteProject(project.id);
    store.saveProject(editedProject);
    await store.flushProjects();
    expect(fileStore.files.size).toBe(0);
  });

  test('deleting all leaves only the settings file', async () => {
    const { store, fileStore } = await launchStore([project], {
      'projects/a.json': '{',
      'projects/b.json.tmp': '{',
      'settings.json': '{}',
    });
    await store.deleteAllProjects();
    expect([...fileStore.files.keys()]).toEqual(['settings.json']);
  });

  test('deleting all continues after a failure and counts it', async () => {
    const { store, fileStore } = await launchStore([project, buildProject()]);
    jest.spyOn(fileStore, 'remove').mockRejectedValueOnce(new Error('EIO'));
    expect(await store.deleteAllProjects()).toBe(1);
    expect(store.getProjectList().projects).toEqual([project]);
  });
});
