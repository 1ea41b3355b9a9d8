import {
  createEditorState,
  getSolveKey,
  isAwaitingResult,
  reduceEditorState,
} from '../project/editorReducer';

/** One frame. A result that arrives within it is drawn together with its edit, which halves the rendering. */
const RESULT_WAIT_MS = 16;

function hasSameSolveOutcome(firstProject, secondProject) {
  return (
    firstProject.solveStatus === secondProject.solveStatus &&
    firstProject.selectedOptionKey === secondProject.selectedOptionKey
  );
}

/**
 * Holds the `EditorState` of one open project, and solves and saves it after each edit.
 * @param {{ solver: object, projectStore: { getProject: Function, saveProject: Function } }} services
 */
export function createEditorStore(initialProject, { solver, projectStore }) {
  const listeners = new Set();
  let state = createEditorState(initialProject);
  let publishedState = state;
  let publishTimer = null;
  let latestRequestId = 0;

  const getProject = () => state.history.present.project;

  function publishState() {
    clearTimeout(publishTimer);
    publishTimer = null;
    publishedState = state;
    listeners.forEach(listener => listener());
  }

  /** Before the first edit, a new project is not saved, and a stored one only if solving changed it. */
  function saveIfChanged() {
    const storedProject = projectStore.getProject(initialProject.id);
    if (
      state.lastEdit !== null ||
      (storedProject && !hasSameSolveOutcome(storedProject, getProject()))
    ) {
      projectStore.saveProject(getProject());
    }
  }

  function dispatch(action) {
    const previousState = state;
    const previousSolveKey = getSolveKey(getProject());
    state = reduceEditorState(state, action);
    if (state === previousState) {
      return;
    }
    saveIfChanged();
    if (
      isAwaitingResult(state) &&
      getSolveKey(getProject()) !== previousSolveKey
    ) {
      requestSolve();
      publishTimer ??= setTimeout(publishState, RESULT_WAIT_MS);
    } else {
      publishState();
    }
  }

  async function requestSolve() {
    const solveKey = getSolveKey(getProject());
    const requestId = ++latestRequestId;
    try {
      const result = await solver.solve(getProject());
      if (result !== null) {
        dispatch({ type: 'receiveResult', solveKey, result });
      } else if (requestId === latestRequestId && listeners.size > 0) {
        // A fix candidate, not a later edit, superseded this request.
        requestSolve();
      }
    } catch {
      dispatch({ type: 'receiveFailure', solveKey });
    }
  }

  return {
    dispatch,
    getState: () => publishedState,

    /** Solves the project when it opens, and again after a failure. */
    startSolve() {
      dispatch({ type: 'clearFailure' });
      requestSolve();
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
