import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/common/ThemedText';
import { usePalette } from '../../../context/AppearanceContext';
import { useStyles } from '../../../hooks/useStyles';
import { MAX_PITCH, MIN_PITCH } from '../../../music/limits';
import { RADII } from '../../../theme/metrics';

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  { name: 'increment' },
  { name: 'decrement' },
  { name: 'clear', label: 'Clear note' },
];

/**
 * One slot of the grid: its line, its rest mark, and arrows toward notes that are scrolled out of
 * view (`melodyEdge` and `counterEdge` are 'top', 'bottom' or `null`). To screen readers it is one
 * adjustable element, whose actions reach `onAction(slotIndex, actionName)`.
 */
export const GridColumn = memo(function GridColumn({
  slotIndex,
  label,
  valueText,
  pitch,
  isRest,
  melodyEdge,
  counterEdge,
  width,
  onAction,
}) {
  const styles = useStyles(buildStyles);
  return (
    <View
      accessible
      // `role="slider"` does not give iOS the adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={MIN_PITCH}
      aria-valuemax={MAX_PITCH}
      aria-valuenow={pitch ?? MIN_PITCH}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={event =>
        onAction(slotIndex, event.nativeEvent.actionName)
      }
      // Without a handler, VoiceOver's double tap would draw a note in the middle of the column.
      onAccessibilityTap={() => onAction(slotIndex, 'activate')}
      style={[styles.column, { width }]}
    >
      <EdgeMarkers
        edge="top"
        melodyEdge={melodyEdge}
        counterEdge={counterEdge}
      />
      {isRest && (
        <View style={styles.rest}>
          <View style={styles.restLine} />
          <View style={styles.restBlock} />
          <ThemedText variant="tiny" color="secondaryText">
            rest
          </ThemedText>
        </View>
      )}
      <EdgeMarkers
        edge="bottom"
        melodyEdge={melodyEdge}
        counterEdge={counterEdge}
      />
    </View>
  );
});

function EdgeMarkers({ edge, melodyEdge, counterEdge }) {
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  if (melodyEdge !== edge && counterEdge !== edge) {
    return null;
  }
  const Arrow = edge === 'top' ? ChevronUp : ChevronDown;
  return (
    <View style={[styles.markers, styles[edge]]}>
      {melodyEdge === edge && (
        <Arrow size={14} strokeWidth={3.5} color={palette.filled} />
      )}
      {counterEdge === edge && (
        <Arrow size={14} strokeWidth={3.5} color={palette.counterOutline} />
      )}
    </View>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    column: {
      alignItems: 'center',
      borderRightColor: palette.border,
      borderRightWidth: 1,
      justifyContent: 'center',
    },
    rest: {
      alignItems: 'center',
      backgroundColor: palette.control,
      borderRadius: RADII.note,
      paddingBottom: 4,
      paddingTop: 8,
      width: 36,
    },
    restLine: {
      backgroundColor: palette.secondaryText,
      height: 1.5,
      width: 20,
    },
    restBlock: {
      backgroundColor: palette.secondaryText,
      height: 5,
      marginBottom: 3,
      width: 11,
    },
    markers: {
      flexDirection: 'row',
      pointerEvents: 'none',
      position: 'absolute',
    },
    top: { top: 1 },
    bottom: { bottom: 1 },
  });
}
