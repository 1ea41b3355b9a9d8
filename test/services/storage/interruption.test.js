import fc from 'fast-check';
import { createProjectStore } from '../../../src/services/storage/projectStore';
import { buildProject } from '../../support/buildProject';
import { simulateDeviceStorage } from '../../support/simulateDeviceStorage';

const STORED_PROJECTS = [buildProject('D4 E4 D4'), buildProject('F4 E4 D4')];
const PROJECTS = [...STORED_PROJECTS, buildProject('A4 E4 D4')];

const commandsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom('save', 'save', 'save', 'flush', 'delete'),
    projectIndex: fc.nat(PROJECTS.length - 1),
  }),
  { minLength: 1, maxLength: 7 },
);

async function launchStore(fileStore) {
  const store = createProjectStore(fileStore);
  await store.loadProjects();
  return store;
}

/**
 * Runs `commands`, giving each save a new title. Returns, for each project, the titles that its
 * file may hold: the last that the store confirmed and any since. `undefined` stands for no file.
 */
async function runCommands(store, commands) {
  const getTitle = ({ id }) => store.getProject(id)?.title;
  const allowedTitles = PROJECTS.map(project => [getTitle(project)]);

  async function flushAndConfirm() {
    await store.flushProjects();
    const { unsavedIds } = store.getProjectList();
    PROJECTS.forEach((project, index) => {
      const wasSavedLast = allowedTitles[index].at(-1) !== undefined;
      if (wasSavedLast && !unsavedIds.includes(project.id)) {
        allowedTitles[index] = [getTitle(project)];
      }
    });
  }

  async function deleteAndConfirm(index) {
    try {
      await store.deleteProject(PROJECTS[index].id);
      allowedTitles[index] = [undefined];
    } catch {
      allowedTitles[index].push(undefined);
    }
  }

  for (const [commandIndex, { type, projectIndex }] of commands.entries()) {
    const project = PROJECTS[projectIndex];
    if (type === 'save') {
      store.saveProject({ ...project, title: `Revision ${commandIndex}` });
      allowedTitles[projectIndex].push(getTitle(project));
    } else if (type === 'delete') {
      await deleteAndConfirm(projectIndex);
    } else {
      await flushAndConfirm();
    }
  }
  await flushAndConfirm();
  return allowedTitles;
}

/** Runs `commands` with one fault, restarts and checks the files. Returns the operation count. */
async function checkScenario(platform, commands, operationIndex, faultType) {
  const { fileStore, fileSystem } = simulateDeviceStorage(platform);
  const store = await launchStore(fileStore);
  STORED_PROJECTS.forEach(store.saveProject);
  await store.flushProjects();

  const initialOperationCount = fileSystem.getOperationCount();
  fileSystem.injectFault(operationIndex, faultType);
  const allowedTitles = await runCommands(store, commands);
  const operationCount = fileSystem.getOperationCount() - initialOperationCount;
  store.cancelRetry();

  fileSystem.restart();
  const restartedStore = await launchStore(fileStore);
  expect(restartedStore.getProjectList().unreadableCount).toBe(0);
  PROJECTS.forEach(({ id }, index) => {
    expect(allowedTitles[index]).toContain(
      restartedStore.getProject(id)?.title,
    );
  });
  return operationCount;
}

describe.each(['ios', 'android'])('on %s', platform => {
  test.each(['error', 'killDuring', 'killAfter'])(
    'a fault of type %s at any file operation loses no saved project',
    async faultType => {
      await fc.assert(
        fc.asyncProperty(commandsArbitrary, async commands => {
          const operationCount = await checkScenario(
            platform,
            commands,
            Infinity,
          );
          for (let index = 0; index < operationCount; index++) {
            await checkScenario(platform, commands, index, faultType);
          }
        }),
        { numRuns: 20 },
      );
    },
  );
});
