import fc from 'fast-check';
import { engraveMelody } from '../../src/notation/engraveMelody';
import { buildProject } from '../support/buildProject';
import {
  findClippedBoxes,
  findCollisions,
  getBoxes,
  projectArbitrary,
} from '../support/engraving';

test.each([
  [1, 324, [1]],
  [11, 324, [11]],
  [14, 324, [7, 7]],
  [32, 324, [11, 11, 10]],
  [32, 534, [16, 16]],
])('%i notes in %i points wrap as %j', (noteCount, width, expectedCounts) => {
  const project = buildProject(Array(noteCount).fill('D4').join(' '));
  const noteCounts = engraveMelody({ project, width, pixelRatio: 2 }).map(
    ({ layers }) =>
      getBoxes(layers).filter(box => box.name === 'noteheadWhole').length,
  );
  expect(noteCounts).toEqual(expectedCounts);
});

test('nothing is clipped or collides, for any melody at any width', () => {
  fc.assert(
    fc.property(
      fc.record({
        project: projectArbitrary,
        width: fc.integer({ min: 240, max: 600 }),
        pixelRatio: fc.constantFrom(1, 2, 2.625, 3),
      }),
      request => {
        for (const { layers, height } of engraveMelody(request)) {
          const boxes = getBoxes(layers);
          expect(findClippedBoxes(boxes, request.width, height)).toEqual([]);
          expect(findCollisions(boxes)).toEqual([]);
        }
      },
    ),
  );
});
