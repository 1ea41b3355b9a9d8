import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../components/common/ThemedText';
import { usePalette } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { RADII } from '../../theme/metrics';

/** Every warning of an import, in one tinted panel. */
export function WarningList({ warnings }) {
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  return (
    <View role="list" aria-label="Warnings" style={styles.panel}>
      {warnings.map(warning => (
        <View key={warning} role="listitem" style={styles.row}>
          <View style={styles.icon}>
            <TriangleAlert size={14} color={palette.warning} />
          </View>
          <ThemedText variant="caption" color="warning" style={styles.text}>
            {warning}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    panel: {
      backgroundColor: palette.tints.warning,
      borderRadius: RADII.control,
      gap: 6,
      marginBottom: 12,
      padding: 12,
    },
    row: { flexDirection: 'row', gap: 8 },
    icon: { paddingTop: 2 },
    text: { flex: 1 },
  });
}
