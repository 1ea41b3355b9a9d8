import { buildContourPaths } from '../../src/components/buildContourPaths';

const SIZE = { width: 200, height: 60 };

function buildPaths(melodyPitches, counterPitches = []) {
  return buildContourPaths({
    melodyPitches,
    counterPitches,
    markedSlotIndexes: [],
    ...SIZE,
  });
}

function getNoteOrigins(path) {
  return Array.from(path.matchAll(/M(\S+) ([^H]+)H/g), ([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

test('draws nothing for an empty melody', () => {
  expect(buildPaths([null, null]).melodyPath).toBe('');
});

test('leaves the column of a rest empty', () => {
  const [first, , third] = getNoteOrigins(buildPaths([62, 62, 62]).melodyPath);
  expect(getNoteOrigins(buildPaths([62, null, 62]).melodyPath)).toEqual([
    first,
    third,
  ]);
});

test('fits both voices in the height, the higher one on top', () => {
  const { melodyPath, counterPath } = buildPaths([36], [96]);
  const [melodyNote] = getNoteOrigins(melodyPath);
  const [counterNote] = getNoteOrigins(counterPath);
  expect(counterNote.y).toBeGreaterThan(0);
  expect(melodyNote.y).toBeGreaterThan(counterNote.y);
  expect(melodyNote.y).toBeLessThan(SIZE.height);
});
