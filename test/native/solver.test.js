import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import { solveCounterpoint } from '../../src/counterpoint/solveCounterpoint';
import { createDeviceSolver } from '../../src/native/solver';
import { rebuildWorklet } from '../counterpoint/support/rebuildWorklet';
import { buildProject } from '../support/buildProject';

jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: jest.fn(),
  runOnRuntimeAsync: jest.fn(),
}));

const project = buildProject();

beforeEach(() => {
  createWorkletRuntime.mockReset().mockReturnValue({ name: 'solver' });
  runOnRuntimeAsync.mockImplementation(async (_, worklet, ...args) =>
    rebuildWorklet(worklet)(...args),
  );
});

test('the worklet that the runtime receives solves in an empty context', async () => {
  expect(await createDeviceSolver().solve(project)).toEqual(
    solveCounterpoint(project),
  );
});

test('all searches share one runtime', async () => {
  const solver = createDeviceSolver();
  await solver.solve(project);
  await solver.canCompleteLine(project, []);

  expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
});

test('a runtime that fails to start rejects one call only', async () => {
  createWorkletRuntime.mockImplementationOnce(() => {
    throw new Error('Out of memory');
  });
  const solver = createDeviceSolver();

  await expect(solver.solve(project)).rejects.toThrow('Out of memory');
  expect(await solver.solve(project)).toMatchObject({ status: 'solved' });
});
