import { solveCounterpoint } from '../../src/counterpoint/solveCounterpoint';
import { createEditorStore } from '../../src/services/editorStore';
import { buildProject } from '../support/buildProject';

const SIDE_EDIT = { type: 'setFields', fields: { position: 'below' } };

jest.useFakeTimers();

function createSubscribedStore() {
  const solve = jest.fn(async project => solveCounterpoint(project));
  const saveProject = jest.fn();
  const store = createEditorStore(buildProject(), {
    solver: { solve },
    projectStore: { getProject: () => undefined, saveProject },
  });
  const publishedStatuses = [];
  store.subscribe(() =>
    publishedStatuses.push(
      store.getState().history.present.project.solveStatus,
    ),
  );
  return { store, solve, saveProject, publishedStatuses };
}

test('an edit is saved before it is solved or shown', () => {
  const { store, saveProject } = createSubscribedStore();
  store.dispatch(SIDE_EDIT);
  expect(saveProject).toHaveBeenCalledWith(
    expect.objectContaining({ position: 'below' }),
  );
});

test('a quick result is published together with its edit', async () => {
  const { store, publishedStatuses } = createSubscribedStore();
  store.dispatch(SIDE_EDIT);
  await jest.runAllTimersAsync();
  expect(publishedStatuses).toEqual(['solved']);
});

test('an edit whose result is slow is published after one frame', async () => {
  const { store, solve, publishedStatuses } = createSubscribedStore();
  solve.mockReturnValue(new Promise(() => {}));
  store.dispatch(SIDE_EDIT);
  await jest.advanceTimersByTimeAsync(16);
  expect(publishedStatuses).toEqual(['solving']);
});

test('a solve that a fix candidate supersedes is requested again', async () => {
  const { store, solve, publishedStatuses } = createSubscribedStore();
  solve.mockResolvedValueOnce(null);
  store.dispatch(SIDE_EDIT);
  await jest.runAllTimersAsync();
  expect(publishedStatuses).toEqual(['solved']);
});
