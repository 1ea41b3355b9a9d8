import { formatLineKey, getPitches } from '../music/line';
import { applyEdit } from './applyEdit';
import { createHistory, pushState, redoState, undoState } from './history';
import { resolveSelection } from './selection';

/**
 * @typedef {object} EditorState
 * @property {object} history Undo history of revisions. `isRerankPending` on a revision means that
 *   a ranking field changed since its last solve.
 * @property {object | null} solution The last solver result, with the `solveKey` and `project` that
 *   it answers, and the `selectedOption`.
 * @property {object | null} lastEdit The last action that changed the project, undo and redo included.
 * @property {boolean} hasSolveFailed Whether the solver rejected the current project.
 */

/** Changing one of these selects rank 1, if it alters the options. */
const RANKING_FIELDS = [
  'tonic',
  'mode',
  'position',
  'musicaFicta',
  'consonanceDial',
  'independenceDial',
];

function getRankingKey(project) {
  return RANKING_FIELDS.map(field => project[field]).join();
}

/** A string that is equal for two projects exactly when the solver gives them the same result. */
export function getSolveKey(project) {
  return [
    getRankingKey(project),
    formatLineKey(getPitches(project.melody)),
    formatLineKey(project.pinnedPitches ?? []),
  ].join('|');
}

/** @returns {EditorState} */
export function createEditorState(project) {
  return {
    history: createHistory({
      project,
      keyOrigin: null,
      isRerankPending: false,
    }),
    solution: null,
    lastEdit: null,
    hasSolveFailed: false,
  };
}

/** Whether `solution` is missing or belongs to an earlier edit. */
export function isAwaitingResult({ history, solution }) {
  return solution?.solveKey !== getSolveKey(history.present.project);
}

function updatePresent(state, projectFields, revisionFields) {
  const { present } = state.history;
  const project = { ...present.project, ...projectFields };
  return {
    ...state,
    history: {
      ...state.history,
      present: { ...present, ...revisionFields, project },
    },
  };
}

/** Brings the project's `solveStatus` and `selectedOptionKey` in line with the solution. */
function reconcileSolution(state) {
  const { project } = state.history.present;
  if (isAwaitingResult(state)) {
    return updatePresent(state, { solveStatus: 'solving' });
  }
  const { options, selectedOptionKey } = resolveSelection(
    project,
    state.solution.options,
  );
  const selectedOption = options.find(
    option => option.key === selectedOptionKey,
  );
  return updatePresent(
    { ...state, solution: { ...state.solution, options, selectedOption } },
    { solveStatus: state.solution.status, selectedOptionKey },
    { isRerankPending: false },
  );
}

function receiveResult(state, { solveKey, result }) {
  const { project, isRerankPending } = state.history.present;
  if (solveKey !== getSolveKey(project)) {
    return state;
  }
  const rankedKeys = result.options.map(option => option.key).join('|');
  const solvedState = {
    ...state,
    solution: { ...result, solveKey, project, rankedKeys },
  };
  const isReranked =
    isRerankPending && rankedKeys !== state.solution?.rankedKeys;
  return reconcileSolution(
    isReranked
      ? updatePresent(solvedState, { selectedOptionKey: null })
      : solvedState,
  );
}

function receiveFailure(state, { solveKey }) {
  const isCurrent =
    isAwaitingResult(state) &&
    solveKey === getSolveKey(state.history.present.project);
  return isCurrent ? { ...state, hasSolveFailed: true } : state;
}

function recordEdit(history, edit) {
  const { present } = history;
  const revision = applyEdit(present, edit);
  if (
    revision === null ||
    JSON.stringify(revision.project) === JSON.stringify(present.project)
  ) {
    return history;
  }
  const isRerankPending =
    present.isRerankPending ||
    getRankingKey(revision.project) !== getRankingKey(present.project);
  return pushState(history, { ...revision, isRerankPending }, edit.groupId);
}

function commitHistory(state, history, edit) {
  if (history === state.history) {
    return state;
  }
  const hasSolveFailed =
    state.hasSolveFailed &&
    getSolveKey(history.present.project) ===
      getSolveKey(state.history.present.project);
  return reconcileSolution(
    updatePresent(
      { ...state, history, lastEdit: edit, hasSolveFailed },
      { updatedAt: edit.timestamp },
    ),
  );
}

/**
 * Handles the solver's outcomes, `undo`, `redo` and the edits of `applyEdit`. The last three carry an
 * ISO `timestamp`, and an edit may carry a `groupId` that merges a gesture into one undo step.
 * @param {EditorState} state
 */
export function reduceEditorState(state, action) {
  switch (action.type) {
    case 'receiveResult':
      return receiveResult(state, action);
    case 'receiveFailure':
      return receiveFailure(state, action);
    case 'clearFailure':
      return state.hasSolveFailed ? { ...state, hasSolveFailed: false } : state;
    case 'undo':
      return commitHistory(state, undoState(state.history), action);
    case 'redo':
      return commitHistory(state, redoState(state.history), action);
    default:
      return commitHistory(state, recordEdit(state.history, action), action);
  }
}
