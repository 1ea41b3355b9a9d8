import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../components/common/ThemedText';
import { MelodyPreview } from '../../components/notation/MelodyPreview';
import { useStyles } from '../../hooks/useStyles';
import { formatCount } from '../../music/formatCount';
import { RADII } from '../../theme/metrics';

function formatSlotCounts(slots) {
  const restCount = slots.filter(slot => slot.pitch === null).length;
  const notes = formatCount(slots.length - restCount, 'note');
  return restCount > 0
    ? `${notes} and ${formatCount(restCount, 'rest')}`
    : notes;
}

/** The title, the note count and the staff of the project that Confirm would create. */
export function PreviewCard({ result }) {
  const styles = useStyles(buildStyles);
  const { title, mode, tonic, musicaFicta, slots } = result;
  const project = useMemo(
    () => ({ mode, tonic, musicaFicta, melody: slots }),
    [mode, tonic, musicaFicta, slots],
  );
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <ThemedText
          variant="captionStrong"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </ThemedText>
        <ThemedText variant="caption" color="secondaryText">
          {formatSlotCounts(slots)}
        </ThemedText>
      </View>
      <MelodyPreview project={project} />
    </View>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    card: {
      borderColor: palette.border,
      borderRadius: RADII.control,
      borderWidth: 1,
      paddingHorizontal: 12,
      paddingTop: 10,
    },
    heading: { alignItems: 'center', flexDirection: 'row', gap: 12 },
    title: { flex: 1 },
  });
}
