import { memo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createKey, formatKeyName } from '../../music/key';
import { engraveScore } from '../../notation/engraveScore';
import { Engraving } from './Engraving';

/**
 * Both voices in standard notation, on a transparent background. Slot `i` starts at
 * `gutterWidth + i * columnWidth - scrollX.value`, and the gutter does not scroll.
 * @param {object} props
 * @param {(number | null)[] | null} props.counterPitches `null` leaves the counter staff empty.
 * @param {number} props.gutterWidth In whole points, at least `getScoreGutterWidth`.
 * @param {import('react-native-reanimated').SharedValue<number>} props.scrollX
 */
export const ScoreView = memo(function ScoreViewContent({
  project,
  counterPitches = null,
  notationValue,
  width,
  height,
  gutterWidth,
  columnWidth,
  scrollX,
  isCounterDimmed = false,
}) {
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollX.value }],
  }));
  const { gutter, tiles } = engraveScore({
    project,
    counterPitches,
    notationValue,
    height,
    gutterWidth,
    columnWidth,
    pixelRatio: PixelRatio.get(),
  });
  const barsWidth = tiles.reduce((sum, tile) => sum + tile.width, 0);

  return (
    <View
      accessible
      role="img"
      aria-label={`Notation of both voices in ${formatKeyName(createKey(project))}`}
      style={[styles.score, { width, height }]}
    >
      <Engraving layers={gutter.layers} width={gutter.width} height={height} />
      <View style={styles.viewport}>
        <Animated.View style={[styles.bars, { width: barsWidth }, scrollStyle]}>
          {tiles.map((tile, tileIndex) => (
            <Engraving
              key={tileIndex}
              layers={tile.layers}
              width={tile.width}
              height={height}
              isCounterDimmed={isCounterDimmed}
            />
          ))}
        </Animated.View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  score: { flexDirection: 'row', pointerEvents: 'none' },
  viewport: { flex: 1, overflow: 'hidden' },
  bars: { flexDirection: 'row' },
});
