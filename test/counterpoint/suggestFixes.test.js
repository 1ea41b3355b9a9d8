import fc from 'fast-check';
import { solveCounterpoint } from '../../src/counterpoint/solveCounterpoint';
import { suggestFixes } from '../../src/counterpoint/suggestFixes';
import { createKey, isPitchInScale } from '../../src/music/key';
import { MAX_SLOT_COUNT, isPitchInRange } from '../../src/music/limits';
import { getPitches } from '../../src/music/line';
import { createInlineSolver } from '../fakes/solver';
import {
  FUX_MELODY,
  buildProject,
  formatPitches,
  parsePitches,
} from '../support/buildProject';
import {
  createPartialLineArbitrary,
  createProjectArbitrary,
} from './support/arbitraries';

const faultyProjectArbitrary = fc.oneof(
  createProjectArbitrary({ maxBodyLength: 28, hasValidEnding: false }),
  createProjectArbitrary({ maxBodyLength: 8, maxInterval: 12 }),
  createPartialLineArbitrary(
    fc
      .boolean()
      .chain(hasValidEnding =>
        createProjectArbitrary({ maxBodyLength: 6, hasValidEnding }),
      ),
  ).map(({ project, pitches }) => ({ ...project, pinnedPitches: pitches })),
);

async function findFix(project, fixType) {
  return (await suggestFixes(project)).find(fix => fix.fixType === fixType);
}

function assertForEveryFix(assertFixedProject) {
  return fc.assert(
    fc.asyncProperty(faultyProjectArbitrary, async project => {
      for (const { changes } of await suggestFixes(project)) {
        assertFixedProject({ ...project, ...changes });
      }
    }),
  );
}

test('every fix solves as applied', async () => {
  await assertForEveryFix(project => {
    expect(solveCounterpoint(project).status).toBe('solved');
  });
});

test('every fix keeps the melody within its scale, range and length', async () => {
  await assertForEveryFix(project => {
    const key = createKey(project);
    const invalidPitches = getPitches(project.melody).filter(
      pitch =>
        pitch !== null &&
        !(isPitchInScale(key, pitch) && isPitchInRange(pitch)),
    );

    expect(invalidPitches).toEqual([]);
    expect(project.melody.length).toBeLessThanOrEqual(MAX_SLOT_COUNT);
  });
});

test.each([
  [FUX_MELODY, []],
  ['E4 D4', []],
  ['D4 F4 E4 D4 D4', ['dropRepeatedFinal', 'addNote', 'moveNote']],
  ['E4 G4 A4 G4 F4 E4', ['changeKey', 'addNote', 'addEnding']],
  ['F4 E4 D4', ['toggleFicta', 'addNote', 'moveNote']],
  ['D6 F6 C7 E6 D6', ['switchPosition', 'replaceEnding']],
  ['D4 F4 G4 D4 A4', ['addEnding', 'replaceEnding']],
])(
  'the fixes of %s, least invasive first, are %j',
  async (melody, expected) => {
    const fixes = await suggestFixes(buildProject(melody));

    expect(fixes.map(fix => fix.fixType)).toEqual(expected);
  },
);

test('changeKey keeps the scale and takes the last note as the final', async () => {
  const fix = await findFix(buildProject('C4 E4 D4 C4'), 'changeKey');

  expect(fix.changes).toEqual({ mode: 'ionian', tonic: 0 });
});

test.each([
  ['dropRepeatedFinal', 'D4 F4 E4 D4 D4 D4', 'D4 F4 E4 D4', [4, 5]],
  ['addNote', 'D4 G4 F4 D4', 'D4 G4 F4 E4 D4', [3]],
  ['addNote', 'D4 F4 E4 - -', 'D4 F4 E4 D4 -', [3]],
  ['moveNote', 'D4 G4 F4 D4', 'D4 G4 E4 D4', [2]],
  ['moveNote', 'D4 F4 E4 A6 G4 E4 D4', 'D4 F4 E4 A4 G4 E4 D4', [3]],
  ['addEnding', 'D4 A4 F4', 'D4 A4 F4 E4 D4', [3, 4]],
  ['replaceEnding', 'D4 G4 F4 D4 A4', 'D4 G4 F4 E4 D4', [3, 4]],
])(
  '%s turns %s into %s',
  async (fixType, melody, expectedMelody, expectedIndexes) => {
    const project = buildProject(melody);
    const { changes, slotIndexes } = await findFix(project, fixType);

    expect(formatPitches(project, getPitches(changes.melody))).toBe(
      expectedMelody,
    );
    expect(slotIndexes).toEqual(expectedIndexes);
  },
);

test('a melody of 32 slots gets a new ending in place of its last notes', async () => {
  const fixes = await suggestFixes(
    buildProject('D4 G4 F4 A4 '.repeat(8).trim()),
  );

  expect(fixes).toMatchObject([
    { fixType: 'replaceEnding', slotIndexes: [30, 31] },
  ]);
});

describe('pins', () => {
  test('pins and practice notes follow their slots past an added note', async () => {
    const project = buildProject('D4 G4 F4 D4', {
      pinnedPitches: parsePitches('A4 - - D5'),
      practicePitches: parsePitches('D5 B4 A4 D5'),
    });
    const { changes } = await findFix(project, 'addNote');

    expect(formatPitches(project, changes.pinnedPitches)).toBe('A4 - - - D5');
    expect(formatPitches(project, changes.practicePitches)).toBe(
      'D5 B4 A4 - D5',
    );
  });

  test('releasePins releases every conflict and keeps the other pins', async () => {
    const project = buildProject(FUX_MELODY, {
      pinnedPitches: parsePitches('A4 G4 - - D5 C5 - - - - D5'),
    });

    expect(await suggestFixes(project)).toEqual([
      {
        fixType: 'releasePins',
        slotIndexes: [1, 4, 5],
        changes: { pinnedPitches: parsePitches('A4 - - - - - - - - - D5') },
      },
    ]);
  });

  test('a melody fix also releases a pin that blocks every fix', async () => {
    const project = buildProject('D4 F4 E4 D4 D4', {
      pinnedPitches: parsePitches('E4 D5 - - -'),
    });

    expect(await findFix(project, 'dropRepeatedFinal')).toMatchObject({
      releasedPinIndexes: [0],
      changes: { pinnedPitches: parsePitches('- D5 - -') },
    });
  });
});

describe('cancellation', () => {
  const project = buildProject('D4 F4 E4 D4 D4');

  test('no candidate is solved after the signal is aborted', async () => {
    const controller = new AbortController();
    const solve = jest.fn(candidate => {
      controller.abort();
      return solveCounterpoint(candidate);
    });

    expect(
      await suggestFixes(project, { solve }, { signal: controller.signal }),
    ).toEqual([]);
    expect(solve).toHaveBeenCalledTimes(1);
  });

  test('a later solve discards the fixes and gets its own result', async () => {
    const solver = createInlineSolver();
    const fixes = suggestFixes(project, solver);
    const laterResult = solver.solve(buildProject());

    expect(await fixes).toEqual([]);
    expect(await laterResult).toMatchObject({ status: 'solved' });
  });
});
