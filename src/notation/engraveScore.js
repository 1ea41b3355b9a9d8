import { getSlotsPerBar } from './bars';
import { splitIntoChunks } from './chunks';
import { engraveBars } from './engraveBars';
import { engraveInterval } from './engraveInterval';
import { engraveGutter } from './gutter';
import { layOutSystem } from './verticalLayout';
import { buildWrittenScore } from './writtenScore';

/**
 * A part of the score that is drawn on its own surface, in coordinates relative to `left`.
 * @typedef {{ left: number, width: number, layers: import('./shapes').Layer[] }} Tile
 */

/**
 * Android draws each Svg into one bitmap, whose sides should stay under 4096 pixels.
 * Eight columns of 110 points are 3520 pixels at a pixel ratio of 4.
 */
const SLOTS_PER_TILE = 8;

function engraveIntervalRow(score, layout, slots, getColumnLeft) {
  const { intervalFontSize, intervalCenterY } = layout;
  return slots
    .filter(({ slotIndex }) => score.intervals[slotIndex] !== null)
    .flatMap(({ slotIndex }) => {
      const centerX =
        (getColumnLeft(slotIndex) + getColumnLeft(slotIndex + 1)) / 2;
      return engraveInterval(
        score.intervals[slotIndex],
        centerX / intervalFontSize,
        intervalCenterY / intervalFontSize,
      );
    });
}

function engraveTile(score, layout, barsByStaff, columnWidth) {
  const { staffSpace: scale, intervalFontSize } = layout;
  const slots = barsByStaff[0].flat();
  // An Svg truncates its width to whole points, so fractional edges would leave gaps.
  const left = Math.round(slots[0].slotIndex * columnWidth);
  const getColumnLeft = slotIndex => Math.round(slotIndex * columnWidth) - left;
  const getSlotLeft = slotIndex => getColumnLeft(slotIndex) / scale;
  const staves = layout.staves.map((staff, index) => ({
    voice: staff.voice,
    ...engraveBars(staff, barsByStaff[index], getSlotLeft, score.notationValue),
  }));
  const lines = staves.flatMap(staff => staff.lines);
  const finalBarlines = staves.flatMap(staff => staff.finalBarline);
  const intervals = engraveIntervalRow(score, layout, slots, getColumnLeft);
  return {
    left,
    width: getColumnLeft(slots.at(-1).slotIndex + 1),
    layers: [
      { name: 'staff', scale, shapes: lines },
      { name: 'symbols', scale, shapes: finalBarlines },
      ...staves.map(({ voice, notes }) => ({
        name: voice,
        scale,
        shapes: notes,
      })),
      { name: 'intervals', scale: intervalFontSize, shapes: intervals },
    ],
  };
}

/**
 * Engraves both voices on one system, with a column of `columnWidth` points for each slot.
 * @returns {{ gutter: Tile, tiles: Tile[] }} `tiles` are measured from the start of slot 0.
 */
export function engraveScore({
  project,
  counterPitches,
  notationValue,
  height,
  gutterWidth,
  columnWidth,
  pixelRatio,
}) {
  const score = buildWrittenScore(project, counterPitches, notationValue);
  const layout = layOutSystem(score, {
    position: project.position,
    height,
    columnWidth,
    pixelRatio,
  });
  const barsPerTile = SLOTS_PER_TILE / getSlotsPerBar(notationValue);
  const [upperChunks, lowerChunks] = layout.staves.map(staff =>
    splitIntoChunks(staff.bars, barsPerTile),
  );
  return {
    gutter: {
      left: 0,
      width: gutterWidth,
      layers: engraveGutter(score.key, layout, gutterWidth),
    },
    tiles: upperChunks.map((upperBars, index) =>
      engraveTile(score, layout, [upperBars, lowerChunks[index]], columnWidth),
    ),
  };
}
