import ChevronFirst from 'lucide-react-native/icons/chevron-first';
import ChevronLast from 'lucide-react-native/icons/chevron-last';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { ThemedText } from '../../components/common/ThemedText';
import { useStyles } from '../../hooks/useStyles';
import { MAX_SLOT_COUNT } from '../../music/limits';
import { clamp } from '../../music/math';
import { RADII } from '../../theme/metrics';

const MOVES = [
  { label: 'Take the beginning', icon: ChevronFirst, delta: -Infinity },
  { label: 'Start 8 slots earlier', icon: ChevronsLeft, delta: -8 },
  { label: 'Start 1 slot earlier', icon: ChevronLeft, delta: -1 },
  { label: 'Start 1 slot later', icon: ChevronRight, delta: 1 },
  { label: 'Start 8 slots later', icon: ChevronsRight, delta: 8 },
  { label: 'Take the ending', icon: ChevronLast, delta: Infinity },
];

/** Chooses where the imported slots start in a part that is too long for one project. */
export function StartSelector({ startIndex, partSlotCount, onChange }) {
  const styles = useStyles(buildStyles);
  const maxStartIndex = partSlotCount - MAX_SLOT_COUNT;
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ThemedText variant="label" aria-live="polite">
          Slots {startIndex + 1}–{startIndex + MAX_SLOT_COUNT} of{' '}
          {partSlotCount}
        </ThemedText>
        <ThemedText variant="caption" color="secondaryText">
          Choose where the melody starts
        </ThemedText>
        <View style={styles.track}>
          <View style={{ flex: startIndex }} />
          <View style={styles.selectedRange} />
          <View style={{ flex: maxStartIndex - startIndex }} />
        </View>
      </View>
      <View style={styles.buttons}>
        {MOVES.map(({ label, icon, delta }) => {
          const targetIndex = clamp(startIndex + delta, 0, maxStartIndex);
          return (
            <IconButton
              key={label}
              label={label}
              icon={icon}
              variant="plain"
              disabled={targetIndex === startIndex}
              onPress={() => onChange(targetIndex)}
              style={styles.button}
            />
          );
        })}
      </View>
    </View>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    row: {
      alignItems: 'center',
      borderTopColor: palette.border,
      borderTopWidth: StyleSheet.hairlineWidth,
      columnGap: 20,
      flexDirection: 'row',
      flexWrap: 'wrap',
      paddingVertical: 10,
      rowGap: 12,
    },
    summary: { flexBasis: 240, flexGrow: 1 },
    track: {
      backgroundColor: palette.track,
      borderRadius: RADII.pill,
      flexDirection: 'row',
      height: 6,
      marginTop: 6,
    },
    selectedRange: {
      backgroundColor: palette.accent,
      borderRadius: RADII.pill,
      flex: MAX_SLOT_COUNT,
      minWidth: 6,
    },
    buttons: {
      backgroundColor: palette.control,
      borderRadius: RADII.control,
      flexDirection: 'row',
      flexGrow: 1,
    },
    button: { flexGrow: 1 },
  });
}
