import fc from 'fast-check';
import { analyzeLine } from '../../src/counterpoint/analyzeLine';
import { createOption } from '../../src/counterpoint/createOption';
import {
  MAX_OPTION_COUNT,
  solveCounterpoint,
} from '../../src/counterpoint/solveCounterpoint';
import { getPitches, getSoundingIndexes } from '../../src/music/line';
import { buildProject } from '../support/buildProject';
import {
  createProjectArbitrary,
  longProjectArbitrary,
  shortProjectArbitrary,
} from './support/arbitraries';
import {
  enumerateLines,
  enumeratePassages,
  getKeys,
} from './support/enumerateLines';

function createClock(millisecondsPerCall) {
  let time = 0;
  return () => (time += millisecondsPerCall);
}

test('the options are the best 50 of exhaustive enumeration', () => {
  fc.assert(
    fc.property(shortProjectArbitrary, project => {
      const lines = enumerateLines(project);
      const { options, solutionCount } = solveCounterpoint(project);

      expect(solutionCount).toBe(lines.length);
      expect(getKeys(options)).toEqual(
        getKeys(lines.slice(0, MAX_OPTION_COUNT)),
      );
    }),
    { numRuns: 200 },
  );
});

test('every option is a complete line that passes analyzeLine', () => {
  fc.assert(
    fc.property(longProjectArbitrary, project => {
      for (const { pitches, score } of solveCounterpoint(project).options) {
        expect(analyzeLine(project, pitches)).toMatchObject({
          violations: [],
          isComplete: true,
          score,
        });
      }
    }),
    { numRuns: 50 },
  );
});

test('createOption rebuilds each option from its pitches', () => {
  const project = buildProject();
  const { options } = solveCounterpoint(project);

  expect(
    options.map(({ pitches }, index) =>
      createOption(project, pitches, index + 1),
    ),
  ).toEqual(options);
});

describe('an unsolved melody', () => {
  test.each([
    ['- - -', 'tooShort', undefined, []],
    ['F4 - D4', 'tooShort', undefined, []],
    ['D4 F4 - D4 -', 'noSolution', 'invalidMelodyEnding', [1, 3]],
    ['D4 F4 E4', 'noSolution', 'invalidMelodyEnding', [1, 2]],
    ['D4 E4 D4 D4', 'noSolution', 'invalidMelodyEnding', [2, 3]],
    ['F4 E4 D4', 'noSolution', 'noValidLine', [0, 1, 2]],
    ['D4 F4 E4 A6 G4 E4 D4', 'noSolution', 'noValidLine', [2, 3]],
    ['D6 F6 C7 E6 D6', 'noSolution', 'noValidLine', [2]],
  ])('%s is %s', (melody, status, reasonCode, faultSlotIndexes) => {
    expect(solveCounterpoint(buildProject(melody))).toEqual({
      status,
      reasonCode,
      faultSlotIndexes,
      options: [],
      solutionCount: 0,
      isBudgetExhausted: false,
    });
  });

  test('the fault of noValidLine is the first of the shortest impassable passages', () => {
    const wideProjects = createProjectArbitrary({
      maxBodyLength: 5,
      maxInterval: 10,
    });

    fc.assert(
      fc.property(wideProjects, project => {
        const { reasonCode, faultSlotIndexes } = solveCounterpoint(project);
        fc.pre(reasonCode === 'noValidLine');
        const indexes = getSoundingIndexes(getPitches(project.melody));
        const expectedPassage = indexes
          .flatMap((_, start) =>
            indexes.map((__, end) => indexes.slice(start, end + 1)),
          )
          .filter(passage => passage.length > 0)
          .sort((first, second) => first.length - second.length)
          .find(
            passage =>
              enumeratePassages(project, passage[0], passage.at(-1)).length ===
              0,
          );

        expect(faultSlotIndexes).toEqual(expectedPassage);
      }),
      { numRuns: 30 },
    );
  });
});

describe('the time budget', () => {
  test('after 2 seconds the result holds the best options found so far', () => {
    const project = buildProject();
    const result = solveCounterpoint(project, { getTime: createClock(500) });

    expect(result.isBudgetExhausted).toBe(true);
    expect(result.options).toEqual(
      solveCounterpoint(project).options.slice(0, 4),
    );
  });

  test('a budget that is exhausted at once still gives a solution', () => {
    const result = solveCounterpoint(buildProject(), {
      getTime: createClock(60000),
    });

    expect(result).toMatchObject({ status: 'solved', isBudgetExhausted: true });
    expect(result.options).toHaveLength(1);
  });

  test('a search that finishes at the deadline is not reported as exhausted', () => {
    const result = solveCounterpoint(buildProject(), {
      getTime: createClock(40),
    });

    expect(result.isBudgetExhausted).toBe(false);
    expect(result.options).toHaveLength(MAX_OPTION_COUNT);
  });
});
