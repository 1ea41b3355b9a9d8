import { act, renderHook } from '@testing-library/react-native';
import { useSyncExternalStore } from 'react';
import { generateMelody } from '../../../bench/support/melody';
import { createRandom } from '../../../bench/support/random';
import { DependenciesContext } from '../../../src/context/DependenciesContext';
import {
  ProjectsProvider,
  useProjectActions,
} from '../../../src/context/ProjectsContext';
import { analyzeLine } from '../../../src/counterpoint/analyzeLine';
import { suggestFixes } from '../../../src/counterpoint/suggestFixes';
import { explainLine } from '../../../src/explain/explainLine';
import { buildImportResult } from '../../../src/formats/buildImportResult';
import { encodeMusicFile } from '../../../src/formats/encodeMusicFile';
import { parseMusicFile } from '../../../src/formats/parseMusicFile';
import { createKey, getScaleNote } from '../../../src/music/key';
import { MODE_IDS, TONICS } from '../../../src/music/modes';
import { DEFAULT_SETTINGS } from '../../../src/project/defaultSettings';
import { useEditor } from '../../../src/screens/Editor/state/useEditor';
import { createImportedProject } from '../../../src/services/importFile';
import { createInlineSolver } from '../../fakes/solver';
import { buildProject } from '../../support/buildProject';
import {
  createSeededFileStore,
  readStoredProjects,
} from '../../support/storedProjects';

const OPERATION_COUNT = 2000;

function createRandomEdit(random, project) {
  const slotIndex = random.getInteger(0, project.melody.length - 1);
  const scalePitch = getScaleNote(
    createKey(project),
    random.getInteger(21, 42),
  ).pitch;
  const slots = [
    {
      index: slotIndex,
      pitch: random.pickItem([scalePitch, scalePitch, null]),
    },
  ];
  return random.pickItem([
    { type: 'setMelodyNotes', slots },
    { type: 'setPins', slots },
    { type: 'setPracticeNotes', slots },
    {
      type: 'setPracticeNotes',
      slots: [{ index: slotIndex, pitch: random.getInteger(36, 96) }],
    },
    {
      type: 'replaceMelody',
      pitches: generateMelody(random, {
        ...project,
        slotCount: random.pickItem([3, 5, 8, 11, 32]),
      }),
    },
    { type: 'insertSlot', slotIndex },
    { type: 'deleteSlot', slotIndex },
    { type: 'changeKey', fields: { tonic: random.pickItem(TONICS) } },
    { type: 'changeKey', fields: { mode: random.pickItem(MODE_IDS) } },
    {
      type: 'setFields',
      fields: {
        position: random.pickItem(['above', 'below']),
        musicaFicta: !project.musicaFicta,
      },
    },
    {
      type: 'setFields',
      fields: { consonanceDial: random.getInteger(0, 100) },
    },
    { type: 'undo' },
    { type: 'redo' },
  ]);
}

function AfterProjectsLoad({ children }) {
  const { subscribe, getProjectList } = useProjectActions();
  return (
    useSyncExternalStore(subscribe, getProjectList).loadStatus === 'loaded' &&
    children
  );
}

/** The Editor's state and the real storage on `fileStore`, without their views. */
async function launchEditor(fileStore, project) {
  const dependencies = { fileStore, solver: createInlineSolver() };
  const Providers = ({ children }) => (
    <DependenciesContext value={dependencies}>
      <ProjectsProvider>
        <AfterProjectsLoad>{children}</AfterProjectsLoad>
      </ProjectsProvider>
    </DependenciesContext>
  );
  const app = renderHook(
    () => ({ editor: useEditor(project), actions: useProjectActions() }),
    { wrapper: Providers },
  );
  await act(async () => {});
  return app;
}

/** Quits, expects `project` in storage, and reopens it. */
async function restartEditor(app, fileStore, project) {
  app.unmount();
  await act(async () => {});
  const storedProject = (await readStoredProjects(fileStore)).find(
    ({ id }) => id === project.id,
  );
  const { solveStatus, selectedOptionKey } = storedProject;
  const lateOutcome = project.solveStatus === 'solving' && {
    solveStatus,
    selectedOptionKey,
  };
  expect(storedProject).toEqual({ ...project, ...lateOutcome });
  return launchEditor(fileStore, storedProject);
}

async function importCurrentLines(
  random,
  { editor: { project, option }, actions },
) {
  const bytes = encodeMusicFile({
    project,
    option,
    notationValue: 'whole',
    format: random.pickItem(['midi', 'musicxml', 'mxl']),
  });
  const importResult = buildImportResult(await parseMusicFile(bytes), {
    fileName: 'tune',
    chosenPart: random.getInteger(0, 1),
  });
  const importedProject = createImportedProject(importResult, DEFAULT_SETTINGS);
  act(() => actions.saveProject(importedProject));
  return importedProject;
}

function expectCurrentLine({ project, option, isSolving }) {
  expect(isSolving).toBe(false);
  expect(option?.key ?? null).toBe(
    project.solveStatus === 'solved' ? project.selectedOptionKey : null,
  );
  if (option) {
    expect(explainLine(project, option.pitches)).toMatchObject({
      isValid: true,
      score: option.score,
    });
  }
  const practicePitches = project.practicePitches ?? [];
  expect(explainLine(project, practicePitches).violations).toHaveLength(
    analyzeLine(project, practicePitches).violations.length,
  );
}

test('2,000 random edits, undos, imports and restarts leave no stale line and lose no edit', async () => {
  const random = createRandom(1725);
  const firstProject = buildProject();
  const fileStore = createSeededFileStore([firstProject]);
  let app = await launchEditor(fileStore, firstProject);

  for (let count = 0; count < OPERATION_COUNT; count++) {
    const { editor, actions } = app.result.current;
    const choice = random.getFloat();
    if (choice < 0.04) {
      // This edit is still being solved when the app quits.
      act(() => editor.dispatchEdit(createRandomEdit(random, editor.project)));
      app = await restartEditor(
        app,
        fileStore,
        actions.getProject(editor.project.id),
      );
    } else if (choice < 0.07 && editor.option) {
      app = await restartEditor(
        app,
        fileStore,
        await importCurrentLines(random, app.result.current),
      );
    } else if (choice < 0.2 && editor.option) {
      await act(async () =>
        editor.selectOption(random.pickItem(editor.solution.options)),
      );
    } else {
      const [fix] = choice < 0.25 ? await suggestFixes(editor.project) : [];
      const edit = fix
        ? { type: 'applyFix', fields: fix.changes }
        : createRandomEdit(random, editor.project);
      await act(async () => editor.dispatchEdit(edit));
    }
    const { current } = app.result;
    expectCurrentLine(current.editor);
    expect(current.actions.getProject(current.editor.project.id)).toEqual(
      current.editor.project,
    );
  }
});
