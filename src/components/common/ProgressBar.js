import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { RADII } from '../../theme/metrics';

/** A bar filled to `ratio` (0 to 1). `label` is its accessible name and `color` a palette key. */
export function ProgressBar({ label, ratio, color = 'accent', style }) {
  const palette = usePalette();
  const percentage = Math.round(ratio * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: palette.track }, style]}
    >
      <View
        style={[
          styles.bar,
          { backgroundColor: palette[color], width: `${percentage}%` },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADII.pill, height: 6 },
});
