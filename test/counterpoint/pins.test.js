import fc from 'fast-check';
import {
  MAX_OPTION_COUNT,
  solveCounterpoint,
} from '../../src/counterpoint/solveCounterpoint';
import {
  FUX_MELODY,
  buildProject,
  parsePitches,
} from '../support/buildProject';
import {
  createPartialLineArbitrary,
  shortProjectArbitrary,
} from './support/arbitraries';
import { enumerateLines, filterLines, getKeys } from './support/enumerateLines';

const pinnedProjectArbitrary = createPartialLineArbitrary(
  shortProjectArbitrary,
).map(({ project, pitches }) => ({ ...project, pinnedPitches: pitches }));

function solveWithPins(melody, pins) {
  return solveCounterpoint(
    buildProject(melody, { pinnedPitches: parsePitches(pins) }),
  );
}

test('pinned options equal exhaustive enumeration filtered by the pins', () => {
  fc.assert(
    fc.property(pinnedProjectArbitrary, project => {
      const lines = filterLines(enumerateLines(project), project.pinnedPitches);
      const { options, solutionCount } = solveCounterpoint(project);

      expect(solutionCount).toBe(lines.length);
      expect(getKeys(options)).toEqual(
        getKeys(lines.slice(0, MAX_OPTION_COUNT)),
      );
    }),
  );
});

test('the pins at fault conflict, and no smaller subset of them does', () => {
  fc.assert(
    fc.property(pinnedProjectArbitrary, project => {
      const { reasonCode, faultSlotIndexes } = solveCounterpoint(project);
      fc.pre(reasonCode === 'conflictingPins');
      const lines = enumerateLines(project);
      const countLines = slotIndexes =>
        filterLines(
          lines,
          project.pinnedPitches.map((pitch, index) =>
            slotIndexes.includes(index) ? pitch : null,
          ),
        ).length;

      expect(countLines(faultSlotIndexes)).toBe(0);
      for (const releasedIndex of faultSlotIndexes) {
        expect(
          countLines(faultSlotIndexes.filter(index => index !== releasedIndex)),
        ).toBeGreaterThan(0);
      }
    }),
  );
});

test('two pins that form parallel 5ths are at fault, and the others are not', () => {
  expect(solveWithPins(FUX_MELODY, 'A4 - - - D5 C5 - - - - D5')).toMatchObject({
    status: 'noSolution',
    reasonCode: 'conflictingPins',
    faultSlotIndexes: [4, 5],
  });
});

test('a melody with no line even without its pins is noValidLine', () => {
  expect(solveWithPins('F4 E4 D4', 'G4 - -').reasonCode).toBe('noValidLine');
});

test('a pin under a melody rest is ignored', () => {
  const melody = 'D4 - F4 E4 D4';

  expect(solveWithPins(melody, '- Eb2 - - -')).toEqual(
    solveCounterpoint(buildProject(melody)),
  );
});
