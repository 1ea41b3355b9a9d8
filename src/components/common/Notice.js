import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { TONE_COLORS } from '../../theme/colorSchemes';
import { RADII } from '../../theme/metrics';
import { ThemedText } from './ThemedText';
import { TONE_ICONS } from './toneIcons';

/** A tinted banner with a `title`, a `message` or both. `tone` is a key of `TONE_COLORS`. */
export function Notice({ tone = 'accent', title, message, style }) {
  const palette = usePalette();
  const color = TONE_COLORS[tone];
  const Icon = TONE_ICONS[tone];
  return (
    <View
      style={[styles.notice, { backgroundColor: palette.tints[tone] }, style]}
    >
      <View style={styles.icon}>
        <Icon size={16} color={palette[color]} />
      </View>
      <View style={styles.text}>
        {title ? (
          <ThemedText variant="label" color={color}>
            {title}
          </ThemedText>
        ) : null}
        {message ? (
          <ThemedText color={color} style={styles.message}>
            {message}
          </ThemedText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: RADII.control,
    flexDirection: 'row',
    gap: 8,
    padding: 12,
  },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
  message: { fontSize: 13 },
});
