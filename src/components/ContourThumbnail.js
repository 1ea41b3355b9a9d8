import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '../context/AppearanceContext';
import { clamp } from '../music/math';
import { RADII } from '../theme/metrics';
import { buildContourPaths } from './buildContourPaths';

/**
 * A miniature of the grid: melody notes solid, counter notes outlined.
 * @param {object} props
 * @param {import('../music/line').Line} props.melodyPitches
 * @param {import('../music/line').Line | null} [props.counterPitches]
 * @param {number[]} [props.markedSlotIndexes] Columns to tint.
 * @param {number} props.width
 * @param {number} props.height
 */
export function ContourThumbnail({
  melodyPitches,
  counterPitches,
  markedSlotIndexes = [],
  width,
  height,
}) {
  const palette = usePalette();
  const { melodyPath, counterPath, markPath } = buildContourPaths({
    melodyPitches,
    counterPitches: counterPitches ?? [],
    markedSlotIndexes,
    width,
    height,
  });
  return (
    <Svg width={width} height={height}>
      <Rect
        width={width}
        height={height}
        rx={RADII.control}
        fill={palette.control}
      />
      <Path d={markPath} fill={palette.tints.accent} />
      <Path d={melodyPath} fill={palette.filled} />
      <Path
        d={counterPath}
        fill="none"
        stroke={palette.counterOutline}
        strokeWidth={clamp(width / 200, 0.9, 1.5)}
      />
    </Svg>
  );
}
