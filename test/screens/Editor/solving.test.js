import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { solveCounterpoint } from '../../../src/counterpoint/solveCounterpoint';
import { FUX_MELODY } from '../../support/buildProject';
import {
  openMelody,
  openNewProject,
  pressNamed,
  typeNotes,
} from '../../support/editorScreen';

jest.useFakeTimers();

test('a result that arrives after a later one is not shown', async () => {
  const pendingSolves = [];
  const solve = project =>
    new Promise(resolve =>
      pendingSolves.push(() => resolve(solveCounterpoint(project))),
    );
  await openMelody(FUX_MELODY, { solver: { solve } });
  await typeNotes('D4 E4');

  await act(async () =>
    pendingSolves.reverse().forEach(finishSolve => finishSolve()),
  );

  expect(screen.getByText('Add at least 3 notes')).toBeVisible();
});

test('a slow solve shows that it is composing', async () => {
  const { solver } = await openMelody();
  jest.spyOn(solver, 'solve').mockReturnValue(new Promise(() => {}));

  await pressNamed('Below');

  expect(await screen.findByText('Composing…')).toBeVisible();
});

test('a worker failure offers a retry that recovers', async () => {
  const { solver } = await openNewProject();
  jest
    .spyOn(solver, 'solve')
    .mockRejectedValueOnce(new Error('Worker stopped.'));
  await typeNotes(FUX_MELODY);
  expect(screen.getByText('Composing failed')).toBeVisible();

  await pressNamed('Retry');

  expect(screen.getByText('Option 1 of 50')).toBeVisible();
});

test('an exhausted budget shows "best found"', async () => {
  let time = 0;
  const solve = async project =>
    solveCounterpoint(project, { getTime: () => (time += 1000) });
  await openMelody(FUX_MELODY, { solver: { solve } });

  expect(screen.getByText('best found')).toBeVisible();
});

test('the arrows wrap around', async () => {
  await openMelody();
  await pressNamed('Previous option');
  expect(screen.getByText('Option 50 of 50')).toBeVisible();
});

test('an unfinished ending is a calm prompt until the user pauses', async () => {
  await openNewProject();
  await typeNotes('D4 F4 G4');
  expect(screen.getByTestId('reason-accent')).toHaveTextContent(
    /melody must end by step/,
  );

  await act(() => jest.advanceTimersByTimeAsync(1200));

  expect(screen.getByTestId('reason-error')).toBeVisible();
});

test('a settled result is announced once', async () => {
  await openNewProject();
  await typeNotes('D4 F4 E4 D4');
  await typeNotes(FUX_MELODY);
  AccessibilityInfo.announceForAccessibility.mockClear();

  await act(() => jest.advanceTimersByTimeAsync(5000));

  const optionAnnouncements =
    AccessibilityInfo.announceForAccessibility.mock.calls
      .flat()
      .filter(text => text.startsWith('Option'));
  expect(optionAnnouncements).toEqual(['Option 1 of 50, score 0.682']);
});
