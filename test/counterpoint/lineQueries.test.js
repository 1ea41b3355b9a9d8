import fc from 'fast-check';
import { getPitches, getSoundingIndexes } from '../../src/music/line';
import { createInlineSolver } from '../fakes/solver';
import {
  FUX_MELODY,
  buildProject,
  formatPitches,
  parsePitches,
} from '../support/buildProject';
import {
  createPartialLineArbitrary,
  shortProjectArbitrary,
} from './support/arbitraries';
import { enumerateLines, filterLines } from './support/enumerateLines';

const solver = createInlineSolver();
const exerciseArbitrary = createPartialLineArbitrary(shortProjectArbitrary);

function getNoteIndexes(project) {
  return getSoundingIndexes(getPitches(project.melody));
}

describe('findViablePitches', () => {
  test('equals exhaustive enumeration in every slot', async () => {
    await fc.assert(
      fc.asyncProperty(exerciseArbitrary, async ({ project, pitches }) => {
        const lines = enumerateLines(project);
        for (const slotIndex of getNoteIndexes(project)) {
          const otherPitches = pitches.map((pitch, index) =>
            index === slotIndex ? null : pitch,
          );
          const expected = new Set(
            filterLines(lines, otherPitches).map(
              line => line.pitches[slotIndex],
            ),
          );

          expect(
            await solver.findViablePitches(project, pitches, slotIndex),
          ).toEqual([...expected].sort());
        }
      }),
    );
  });

  test('gives the leading note with its ficta', async () => {
    const project = buildProject();

    expect(
      formatPitches(project, await solver.findViablePitches(project, [], 9)),
    ).toBe('C♯5');
  });

  test('gives no pitch under a melody rest', async () => {
    expect(
      await solver.findViablePitches(buildProject('D4 - E4 D4'), [], 1),
    ).toEqual([]);
  });
});

describe('findHint', () => {
  test('offers only pitches that an enumerated line has', async () => {
    await fc.assert(
      fc.asyncProperty(exerciseArbitrary, async ({ project, pitches }) => {
        const lines = enumerateLines(project);
        for (const { index, pitch } of await solver.findHint(
          project,
          pitches,
        )) {
          expect(filterLines(lines, pitches.with(index, pitch))).not.toEqual(
            [],
          );
        }
      }),
    );
  });

  test('names the slot of a wrong note that follows a rest', async () => {
    const hint = await solver.findHint(
      buildProject('D4 - E4 D4'),
      parsePitches('A4 - A4 D5'),
    );

    expect(hint).toEqual([{ index: 2, pitch: 73 }]);
  });

  test('is empty when two separate notes are wrong', async () => {
    expect(
      await solver.findHint(
        buildProject('D4 F4 E4 D4'),
        parsePitches('E4 - A4 -'),
      ),
    ).toEqual([]);
  });
});

describe('canCompleteLine', () => {
  test('equals exhaustive enumeration', async () => {
    await fc.assert(
      fc.asyncProperty(exerciseArbitrary, async ({ project, pitches }) => {
        const completions = filterLines(enumerateLines(project), pitches);

        expect(await solver.canCompleteLine(project, pitches)).toBe(
          completions.length > 0,
        );
      }),
    );
  });

  test('is false for a consonant penultimate note that cannot reach the final', async () => {
    expect(
      await solver.canCompleteLine(
        buildProject('D4 F4 E4 D4'),
        parsePitches('- - G4 -'),
      ),
    ).toBe(false);
  });

  test("ignores the project's pins", async () => {
    const project = buildProject(FUX_MELODY, {
      pinnedPitches: parsePitches('E4'),
    });

    expect(await solver.canCompleteLine(project, [])).toBe(true);
  });
});

describe('correctLine', () => {
  test('gives the best of the enumerated lines with the fewest changes', async () => {
    await fc.assert(
      fc.asyncProperty(exerciseArbitrary, async ({ project, pitches }) => {
        const corrections = enumerateLines(project)
          .map(line => ({
            option: { key: line.key },
            changedSlotIndexes: getNoteIndexes(project).filter(
              index => line.pitches[index] !== pitches[index],
            ),
          }))
          .sort(
            (first, second) =>
              first.changedSlotIndexes.length -
              second.changedSlotIndexes.length,
          );
        fc.pre(corrections.length > 0);

        expect(await solver.correctLine(project, pitches)).toMatchObject(
          corrections[0],
        );
      }),
    );
  });

  test('leaves a valid line unchanged, whatever its score', async () => {
    const pitches = parsePitches('A4 A4 G4 A4 B4 C5 C5 B4 D5 C#5 D5');

    expect(await solver.correctLine(buildProject(), pitches)).toMatchObject({
      option: { pitches },
      changedSlotIndexes: [],
    });
  });
});

test.each(['E4 D4', 'D4 F4 D4', 'F4 E4 D4'])(
  'the unsolvable melody %s has no hint, completion or correction',
  async melody => {
    const project = buildProject(melody);

    expect(await solver.findViablePitches(project, [], 0)).toEqual([]);
    expect(await solver.canCompleteLine(project, [])).toBe(false);
    expect(await solver.correctLine(project, [])).toEqual({
      option: null,
      changedSlotIndexes: [],
    });
  },
);
