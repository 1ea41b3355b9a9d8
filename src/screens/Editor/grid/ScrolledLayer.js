import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

/** A layer over its parent that moves with the `scrollX` and `scrollY` shared values it is given. */
export function ScrolledLayer({ scrollX, scrollY, style, ...viewProps }) {
  const translation = useAnimatedStyle(() => ({
    transform: [
      { translateX: scrollX ? -scrollX.get() : 0 },
      { translateY: scrollY ? -scrollY.get() : 0 },
    ],
  }));
  return (
    <Animated.View style={[styles.layer, style, translation]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  layer: { bottom: 0, left: 0, minWidth: '100%', position: 'absolute', top: 0 },
});
