import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../components/common/Sheet';
import { ThemedText } from '../../components/common/ThemedText';
import { Touchable } from '../../components/common/Touchable';
import { MelodyPreview } from '../../components/notation/MelodyPreview';
import { CLASSIC_MELODIES } from '../../constants/classicMelodies';
import { usePalette } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { formatCount } from '../../music/formatCount';
import { createKey, formatKeyName } from '../../music/key';
import { RADII } from '../../theme/metrics';

/** Offers `CLASSIC_MELODIES` by mode, and passes the chosen one to `onChoose`. */
export function ClassicMelodySheet({ onChoose, onClose }) {
  return (
    <Sheet
      title="Classic melodies"
      subtitle="Cantus firmi from Fux’s Gradus ad Parnassum (1725)"
      onClose={onClose}
    >
      {CLASSIC_MELODIES.map(classicMelody => (
        <ClassicMelodyCard
          key={classicMelody.title}
          classicMelody={classicMelody}
          onPress={() => onChoose(classicMelody)}
        />
      ))}
    </Sheet>
  );
}

function ClassicMelodyCard({ classicMelody, onPress }) {
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  const keyName = formatKeyName(createKey(classicMelody));
  const noteCountText = formatCount(classicMelody.melody.length, 'note');
  return (
    <Touchable
      aria-label={`${keyName}, ${noteCountText}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.heading}>
        <ThemedText variant="subheader" style={styles.title}>
          {keyName}
        </ThemedText>
        <ThemedText variant="caption" color="secondaryText">
          {noteCountText}
        </ThemedText>
        <ChevronRight size={18} color={palette.secondaryText} />
      </View>
      <MelodyPreview project={classicMelody} />
    </Touchable>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    card: {
      borderColor: palette.track,
      borderRadius: RADII.card,
      borderWidth: 1,
      marginTop: 8,
      paddingBottom: 4,
      paddingHorizontal: 14,
      paddingTop: 12,
    },
    heading: { alignItems: 'center', flexDirection: 'row', gap: 4 },
    title: { flex: 1 },
  });
}
