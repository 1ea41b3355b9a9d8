import { getSoundingIndexes } from '../music/line';
import { clamp } from '../music/math';

const MIN_COLUMN_COUNT = 8;
const MIN_PITCH_SPAN = 12;
const NOTE_WIDTH_RATIO = 0.82;
const MARK_INSET = 2;
const MARK_RADIUS = 4;

function buildRoundedRectangle({ x, y, width, height }, maxRadius = Infinity) {
  const radius = Math.min(maxRadius, width / 2, height / 2);
  const [right, bottom] = [x + width, y + height];
  const arc = `A${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}`,
    `H${right - radius} ${arc} ${right} ${y + radius}`,
    `V${bottom - radius} ${arc} ${right - radius} ${bottom}`,
    `H${x + radius} ${arc} ${x} ${bottom - radius}`,
    `V${y + radius} ${arc} ${x + radius} ${y}Z`,
  ].join('');
}

/**
 * SVG path data for a `ContourThumbnail`, with both voices on one pitch scale. Each layer is one
 * path, because every SVG element is a native view.
 * @returns {{ melodyPath: string, counterPath: string, markPath: string }}
 */
export function buildContourPaths({
  melodyPitches,
  counterPitches,
  markedSlotIndexes,
  width,
  height,
}) {
  const padding = clamp(Math.min(width / 16, height / 8), 4, 14);
  const columnCount = Math.max(melodyPitches.length, MIN_COLUMN_COUNT);
  const columnWidth = (width - 2 * padding) / columnCount;
  const noteWidth = columnWidth * NOTE_WIDTH_RATIO;
  const noteHeight = clamp(Math.min(height / 10, noteWidth * 0.7), 3, 14);

  const pitches = [...melodyPitches, ...counterPitches].filter(
    pitch => pitch !== null,
  );
  const [minPitch, maxPitch] = [Math.min(...pitches), Math.max(...pitches)];
  const centerPitch = (minPitch + maxPitch) / 2;
  const semitoneHeight =
    (height - 2 * padding - noteHeight) /
    Math.max(maxPitch - minPitch, MIN_PITCH_SPAN);

  function buildNotePath(slotIndex, pitch) {
    return buildRoundedRectangle({
      x: padding + (slotIndex + 0.5) * columnWidth - noteWidth / 2,
      y: (height - noteHeight) / 2 - (pitch - centerPitch) * semitoneHeight,
      width: noteWidth,
      height: noteHeight,
    });
  }

  function buildLinePath(line) {
    return getSoundingIndexes(line)
      .map(slotIndex => buildNotePath(slotIndex, line[slotIndex]))
      .join('');
  }

  function buildMarkPath(slotIndex) {
    const column = {
      x: padding + slotIndex * columnWidth,
      y: MARK_INSET,
      width: columnWidth,
      height: height - 2 * MARK_INSET,
    };
    return buildRoundedRectangle(column, MARK_RADIUS);
  }

  return {
    melodyPath: buildLinePath(melodyPitches),
    counterPath: buildLinePath(counterPitches),
    markPath: markedSlotIndexes.map(buildMarkPath).join(''),
  };
}
