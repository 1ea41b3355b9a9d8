import { runSearch } from '../../src/counterpoint/search/runSearch';
import { solveCounterpoint } from '../../src/counterpoint/solveCounterpoint';
import { createSolver } from '../../src/services/solver';
import { buildProject } from '../support/buildProject';

const project = buildProject();
const editedProject = buildProject('D4 F4 E4 D4');

let runSearchOnWorker;
let solver;

beforeEach(() => {
  runSearchOnWorker = jest.fn(async request => runSearch(request));
  solver = createSolver(runSearchOnWorker);
});

test('solve gives the result of solveCounterpoint', async () => {
  expect(await solver.solve(project)).toEqual(solveCounterpoint(project));
});

test('a superseded call resolves to null, and the latest to its result', async () => {
  const results = await Promise.all(
    [project, project, editedProject].map(item => solver.solve(item)),
  );

  expect(results).toEqual([null, null, solveCounterpoint(editedProject)]);
});

test('a call that is superseded while pending never reaches the worker', async () => {
  await Promise.all(
    [project, project, project, project].map(item => solver.solve(item)),
  );

  expect(runSearchOnWorker).toHaveBeenCalledTimes(2);
});

test('calls of different methods do not supersede each other', async () => {
  const results = await Promise.all([
    solver.solve(project),
    solver.canCompleteLine(project, []),
    solver.findViablePitches(project, [], 0),
    solver.correctLine(project, []),
  ]);

  expect(results).not.toContain(null);
});

test('a melody that is too short needs no worker', async () => {
  expect(await solver.solve(buildProject('E4 D4'))).toMatchObject({
    status: 'tooShort',
  });
  expect(runSearchOnWorker).not.toHaveBeenCalled();
});

test('a worker failure rejects, and a retry succeeds', async () => {
  runSearchOnWorker.mockRejectedValueOnce(new Error('Worker stopped'));

  await expect(solver.solve(project)).rejects.toThrow('Worker stopped');
  expect(await solver.solve(project)).toMatchObject({ status: 'solved' });
});

test('the failure of a superseded call is discarded', async () => {
  runSearchOnWorker.mockRejectedValueOnce(new Error('Worker stopped'));

  const results = await Promise.all([
    solver.solve(project),
    solver.solve(editedProject),
  ]);

  expect(results).toEqual([null, solveCounterpoint(editedProject)]);
});
