import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { TONE_COLORS } from '../../theme/colorSchemes';
import { RADII } from '../../theme/metrics';
import { ThemedText } from './ThemedText';

/** A short status label with an optional Lucide `icon`. `tone` is a key of `TONE_COLORS`. */
export function Pill({ label, icon: Icon, tone = 'neutral', style }) {
  const palette = usePalette();
  const color = TONE_COLORS[tone];
  return (
    <View
      style={[styles.pill, { backgroundColor: palette.tints[tone] }, style]}
    >
      {Icon && <Icon size={14} color={palette[color]} />}
      <ThemedText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    flexDirection: 'row',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
  label: { flexShrink: 1 },
});
