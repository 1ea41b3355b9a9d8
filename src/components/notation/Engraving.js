import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../context/AppearanceContext';
import { mergePathData } from '../../notation/shapes';

/** The palette key of each layer. */
const LAYER_COLORS = {
  staff: 'staffLine',
  symbols: 'text',
  melody: 'text',
  counter: 'counterOutline',
  intervals: 'secondaryText',
};

const COUNTER_LAYER_NAMES = ['counter', 'intervals'];
const DIMMED_OPACITY = 0.35;

const MemoizedPath = memo(Path);

/** Draws engraved `layers` on one Svg, with one Path each, because every element is a native view. */
export function Engraving({ layers, width, height, isCounterDimmed = false }) {
  const palette = usePalette();
  return (
    <Svg width={width} height={height}>
      {layers
        .filter(layer => layer.shapes.length > 0)
        .map(({ name, scale, shapes }) => {
          const isDimmed =
            isCounterDimmed && COUNTER_LAYER_NAMES.includes(name);
          return (
            <MemoizedPath
              key={name}
              d={mergePathData(shapes)}
              transform={`scale(${scale})`}
              fill={palette[LAYER_COLORS[name]]}
              fillOpacity={isDimmed ? DIMMED_OPACITY : 1}
            />
          );
        })}
    </Svg>
  );
}
