import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/common/ThemedText';
import { usePalette } from '../../../context/AppearanceContext';
import { listMelodyRequirements } from '../../../explain/describeFailure';
import { useStyles } from '../../../hooks/useStyles';
import { RADII } from '../../../theme/metrics';

/** What an unfinished melody has and still needs before it gets a counter-line. */
export function MelodyChecklist({ project }) {
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.list}>
      {listMelodyRequirements(project).map(({ label, isMet }) => (
        <View key={label} style={styles.row}>
          {isMet ? (
            <CircleCheck size={18} color={palette.success} />
          ) : (
            <Circle size={18} color={palette.switchTrack} />
          )}
          <ThemedText
            color={isMet ? 'text' : 'secondaryText'}
            style={styles.label}
          >
            {label}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    list: {
      backgroundColor: palette.control,
      borderRadius: RADII.control,
      flexGrow: 1,
      gap: 4,
      justifyContent: 'space-evenly',
      maxHeight: 200,
      paddingHorizontal: 16,
      paddingVertical: 8,
    },
    row: { alignItems: 'center', flexDirection: 'row', gap: 10 },
    label: { flex: 1 },
  });
}
