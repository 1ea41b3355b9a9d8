import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { RADII } from '../../theme/metrics';

/** A bordered surface. `isFlush` removes the padding and clips the content to the corners. */
export function Card({ isFlush = false, style, ...viewProps }) {
  const styles = useStyles(buildStyles);
  return (
    <View
      style={[styles.card, isFlush ? styles.flush : styles.padded, style]}
      {...viewProps}
    />
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    card: {
      backgroundColor: palette.card,
      borderColor: palette.border,
      borderRadius: RADII.card,
      borderWidth: 1,
      boxShadow: palette.cardShadow,
    },
    padded: { padding: 16 },
    flush: { overflow: 'hidden' },
  });
}
