import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../../context/AppearanceContext';
import { usePlayheadIndex } from '../../../hooks/usePlayheadIndex';
import { TONE_COLORS } from '../../../theme/colorSchemes';
import { ScrolledLayer } from './ScrolledLayer';
import { RULER_HEIGHT } from './gridGeometry';

const UNDERLINE_HEIGHT = 3;

/**
 * The tinted columns behind the grid or the notation: `highlight` (`{ tone, slotIndexes }`) and the
 * playhead. `hasRuler` underlines their column numbers.
 */
export const ColumnBands = memo(function ColumnBands({
  highlight,
  playhead,
  columns,
  scrollX,
  hasRuler = false,
}) {
  const playheadIndex = usePlayheadIndex(playhead);
  const bandProps = { width: columns.columnWidth, hasRuler };
  return (
    <View style={[styles.viewport, { left: columns.gutterWidth }]}>
      <ScrolledLayer scrollX={scrollX}>
        {highlight.slotIndexes.map(slotIndex => (
          <Band
            key={slotIndex}
            testID={`highlight-${slotIndex + 1}`}
            slotIndex={slotIndex}
            tone={highlight.tone}
            {...bandProps}
          />
        ))}
        {playheadIndex !== null && (
          <Band
            testID="playhead"
            slotIndex={playheadIndex}
            tone="accent"
            {...bandProps}
          />
        )}
      </ScrolledLayer>
    </View>
  );
});

function Band({ slotIndex, tone, width, hasRuler, testID }) {
  const palette = usePalette();
  return (
    <View
      testID={testID}
      style={[
        styles.band,
        {
          backgroundColor: palette.tints[tone],
          left: slotIndex * width,
          width,
        },
      ]}
    >
      {hasRuler && (
        <View
          style={[
            styles.underline,
            { backgroundColor: palette[TONE_COLORS[tone]] },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
    top: 0,
  },
  band: { bottom: 0, position: 'absolute', top: 0 },
  underline: {
    height: UNDERLINE_HEIGHT,
    marginTop: RULER_HEIGHT - UNDERLINE_HEIGHT,
  },
});
