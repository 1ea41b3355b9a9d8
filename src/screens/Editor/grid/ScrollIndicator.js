import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStyles } from '../../../hooks/useStyles';
import { RADII } from '../../../theme/metrics';

/** Shows which part of the melody is in view, when some columns are not. */
export const ScrollIndicator = memo(function ScrollIndicator({
  columns: { viewportWidth, contentWidth },
  scrollX,
}) {
  const styles = useStyles(buildStyles);
  const visibleRatio = viewportWidth / contentWidth;
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollX.get() * visibleRatio }],
  }));
  if (contentWidth - viewportWidth < 1) {
    return null;
  }
  return (
    <Animated.View
      style={[
        styles.thumb,
        { width: viewportWidth * visibleRatio },
        translation,
      ]}
    />
  );
});

function buildStyles(palette) {
  return StyleSheet.create({
    thumb: {
      backgroundColor: palette.switchTrack,
      borderRadius: RADII.pill,
      bottom: 0,
      height: 3,
      left: 0,
      opacity: 0.6,
      pointerEvents: 'none',
      position: 'absolute',
    },
  });
}
