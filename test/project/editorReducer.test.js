import { solveCounterpoint } from '../../src/counterpoint/solveCounterpoint';
import { formatLineKey, getPitches } from '../../src/music/line';
import {
  createEditorState,
  getSolveKey,
  reduceEditorState,
} from '../../src/project/editorReducer';
import { createPinEdit } from '../../src/project/pinEdits';
import {
  FUX_MELODY,
  buildProject,
  parsePitches,
} from '../support/buildProject';

/** Valid above the melody, but not among its best 50 lines. */
const LOW_RANKED_KEY = formatLineKey(
  parsePitches('A4 A4 G4 A4 B4 C5 C5 B4 D5 C#5 D5'),
);
const TIMESTAMP = '2030-01-01T00:00:00.000Z';

const getProject = state => state.history.present.project;
const createFieldEdit = (fields, groupId) => ({
  type: 'setFields',
  fields,
  groupId,
});

function createResultAction(state) {
  const project = getProject(state);
  return {
    type: 'receiveResult',
    solveKey: getSolveKey(project),
    result: solveCounterpoint(project),
  };
}

function solveState(state) {
  return getProject(state).solveStatus === 'solved'
    ? state
    : reduceEditorState(state, createResultAction(state));
}

function openProject(overrides) {
  return solveState(createEditorState(buildProject(FUX_MELODY, overrides)));
}

function editAndSolve(state, ...edits) {
  return edits.reduce(
    (current, edit) =>
      solveState(reduceEditorState(current, { ...edit, timestamp: TIMESTAMP })),
    state,
  );
}

function selectRank(state, rank) {
  return editAndSolve(
    state,
    createFieldEdit({
      selectedOptionKey: state.solution.options[rank - 1].key,
    }),
  );
}

describe('selection', () => {
  test('starts at rank 1', () => {
    expect(openProject().solution.selectedOption.rank).toBe(1);
  });

  test('a stored valid line outside the best 50 replaces option 50 as kept', () => {
    const { options } = openProject({
      selectedOptionKey: LOW_RANKED_KEY,
    }).solution;
    expect(options.slice(49)).toMatchObject([
      { key: LOW_RANKED_KEY, rank: 50, isKept: true },
    ]);
  });

  test('survives a trailing empty column', () => {
    const state = editAndSolve(selectRank(openProject(), 7), {
      type: 'insertSlot',
      slotIndex: 11,
    });
    expect(state.solution.selectedOption.rank).toBe(7);
  });

  test('resets when a melody edit makes the line invalid', () => {
    const state = editAndSolve(selectRank(openProject(), 7), {
      type: 'setMelodyNotes',
      slots: [{ index: 0, pitch: 64 }],
    });
    expect(state.solution.selectedOption.rank).toBe(1);
  });

  test('resets when a dial alters the options', () => {
    const state = editAndSolve(
      selectRank(openProject(), 7),
      createFieldEdit({ independenceDial: 100 }),
    );
    expect(state.solution.selectedOption.rank).toBe(1);
  });

  test('survives a ficta change that alters nothing', () => {
    const majorState = editAndSolve(openProject(), {
      type: 'changeKey',
      fields: { mode: 'ionian' },
    });
    const state = editAndSolve(
      selectRank(majorState, 7),
      createFieldEdit({ musicaFicta: false }),
    );
    expect(state.solution.selectedOption.rank).toBe(7);
  });

  test('resets when the line misses a new pin', () => {
    const state = editAndSolve(
      openProject({ selectedOptionKey: LOW_RANKED_KEY }),
      createPinEdit(0, 74),
    );
    expect(state.solution.selectedOption.rank).toBe(1);
  });
});

describe('results', () => {
  test('the result of an earlier melody is ignored', () => {
    const openedState = openProject();
    const editedState = reduceEditorState(openedState, {
      type: 'deleteSlot',
      slotIndex: 0,
    });
    expect(
      reduceEditorState(editedState, createResultAction(openedState)),
    ).toBe(editedState);
  });

  test('a result does not change updatedAt', () => {
    expect(
      getProject(openProject({ updatedAt: '2020-01-01T00:00:00.000Z' }))
        .updatedAt,
    ).toBe('2020-01-01T00:00:00.000Z');
  });
});

describe('undo', () => {
  test('restores the selection that a dial reset', () => {
    const state = editAndSolve(
      selectRank(openProject(), 7),
      createFieldEdit({ independenceDial: 100 }),
      { type: 'undo' },
    );
    expect(state.solution.selectedOption.rank).toBe(7);
  });

  test('restores the melody after a key change', () => {
    const state = editAndSolve(
      openProject(),
      { type: 'changeKey', fields: { tonic: 7 } },
      { type: 'undo' },
    );
    expect(getPitches(getProject(state).melody)).toEqual(
      parsePitches(FUX_MELODY),
    );
  });

  test('reverts the edits of one group together', () => {
    const state = editAndSolve(
      openProject(),
      createFieldEdit({ consonanceDial: 60 }, 1),
      createFieldEdit({ consonanceDial: 70 }, 1),
      { type: 'undo' },
    );
    expect(getProject(state).consonanceDial).toBe(50);
  });

  test('is reversed by redo', () => {
    const state = editAndSolve(
      openProject(),
      createFieldEdit({ title: 'Hymn' }),
      { type: 'undo' },
      { type: 'redo' },
    );
    expect(getProject(state).title).toBe('Hymn');
  });

  test('has no step for an edit that changes nothing', () => {
    expect(
      editAndSolve(openProject(), createFieldEdit({ position: 'above' }))
        .history.past,
    ).toEqual([]);
  });
});
