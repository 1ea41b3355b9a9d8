import fc from 'fast-check';
import {
  createCompletionQuery,
  createCorrectionQuery,
  createViablePitchesQuery,
} from '../../../src/counterpoint/lineQueries';
import { runSearch } from '../../../src/counterpoint/search/runSearch';
import { createSolveQuery } from '../../../src/counterpoint/solveCounterpoint';
import { buildProject, parsePitches } from '../../support/buildProject';
import { longProjectArbitrary } from '../support/arbitraries';
import { rebuildWorklet } from '../support/rebuildWorklet';

describe('the worklet, rebuilt in an empty context', () => {
  const runRebuiltSearch = rebuildWorklet(runSearch);
  const fuxProject = buildProject();
  const parallelFifths = parsePitches('A4 C5');

  test('finds the same best paths', () => {
    fc.assert(
      fc.property(longProjectArbitrary, project => {
        const { request } = createSolveQuery(project);

        expect(runRebuiltSearch(request)).toEqual(runSearch(request));
      }),
      { numRuns: 25 },
    );
  });

  test.each([
    ['impassable passage', createSolveQuery(buildProject('F4 E4 D4'))],
    [
      'conflicting pins',
      createSolveQuery({ ...fuxProject, pinnedPitches: parallelFifths }),
    ],
    ['viable pitches', createViablePitchesQuery(fuxProject, parallelFifths, 1)],
    ['completion', createCompletionQuery(fuxProject, [])],
    ['correction', createCorrectionQuery(fuxProject, parallelFifths)],
  ])('finds the same %s', (_, { request }) => {
    expect(runRebuiltSearch(request)).toEqual(runSearch(request));
  });
});
