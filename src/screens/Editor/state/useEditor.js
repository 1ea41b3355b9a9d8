import { useEffect, useState, useSyncExternalStore } from 'react';
import { useDependencies } from '../../../context/DependenciesContext';
import { useProjectActions } from '../../../context/ProjectsContext';
import { showToast } from '../../../context/toast';
import { useHasSettled } from '../../../hooks/useHasSettled';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { applyEdit } from '../../../project/applyEdit';
import { getSolveKey, isAwaitingResult } from '../../../project/editorReducer';
import { createEditorStore } from '../../../services/editorStore';

/** A solve that ends sooner does not show the solving state, which would only flicker. */
const SOLVING_DISPLAY_DELAY_MS = 250;

/** Time without a melody edit after which the user counts as having paused. */
const ENTRY_PAUSE_MS = 1200;

const MELODY_ENTRY_TYPES = ['setMelodyNotes', 'replaceMelody'];

/**
 * @typedef {object} Editor
 * @property {import('../../../project/createProject').Project} project
 * @property {object | null} lastEdit
 * @property {string} solveKey
 * @property {object | null} solution Belongs to the previous edit while `isSolving`.
 * @property {object | null} option The selected option of `solution`.
 * @property {boolean} isSolving
 * @property {'failed' | 'solving' | 'tooShort' | 'noSolution' | 'solved'} displayStatus
 * @property {boolean} isEndingUnfinished The ending is invalid, but the user has not paused yet.
 * @property {boolean} canUndo
 * @property {boolean} canRedo
 * @property {(edit: object) => void} dispatchEdit Takes the actions of `reduceEditorState`.
 * @property {(option: object) => void} selectOption
 * @property {() => void} retrySolve
 */

/**
 * Holds the open project with its undo history, and solves and saves it after each edit.
 * @returns {Editor}
 */
export function useEditor(initialProject) {
  const { solver } = useDependencies();
  const projectStore = useProjectActions();
  const [store] = useState(() =>
    createEditorStore(initialProject, { solver, projectStore }),
  );
  const state = useSyncExternalStore(store.subscribe, store.getState);

  useEffect(() => {
    store.startSolve();
    return () => {
      projectStore.flushProjects();
    };
  }, [store, projectStore]);

  const { history, solution, lastEdit } = state;
  const { project } = history.present;
  const solveKey = getSolveKey(project);
  const isSolving = isAwaitingResult(state);
  const isSolveSlow = useHasSettled(
    isSolving ? solveKey : null,
    SOLVING_DISPLAY_DELAY_MS,
  );
  const isEndingOpen =
    solution?.reasonCode === 'invalidMelodyEnding' &&
    MELODY_ENTRY_TYPES.includes(lastEdit?.type);
  const hasPaused = useHasSettled(
    isEndingOpen ? lastEdit : null,
    ENTRY_PAUSE_MS,
  );

  const dispatchEdit = useStableCallback(edit => {
    if (
      edit.type === 'changeKey' &&
      applyEdit(history.present, edit) === null
    ) {
      showToast({
        tone: 'warning',
        title: 'This melody does not fit that key',
        message: 'Some notes would fall outside C2 to C7.',
      });
      return;
    }
    store.dispatch({ ...edit, timestamp: new Date().toISOString() });
  });

  const selectOption = useStableCallback(option => {
    if (!isSolving) {
      dispatchEdit({
        type: 'setFields',
        fields: { selectedOptionKey: option.key },
      });
    }
  });

  function getDisplayStatus() {
    if (state.hasSolveFailed) {
      return 'failed';
    }
    return solution === null || isSolveSlow ? 'solving' : solution.status;
  }

  return {
    project,
    lastEdit,
    solveKey,
    solution,
    option: solution?.selectedOption ?? null,
    isSolving,
    displayStatus: getDisplayStatus(),
    isEndingUnfinished: isEndingOpen && !hasPaused,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    dispatchEdit,
    selectOption,
    retrySolve: store.startSolve,
  };
}
