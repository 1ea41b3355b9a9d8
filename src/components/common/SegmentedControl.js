import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { RADII, TOUCH_SIZE } from '../../theme/metrics';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';
import { memoizeControl } from './memoizeControl';

const THUMB_INSET = 3;

/**
 * One choice among `options` (`{ value, label }[]`). `label` is the group's accessible name.
 * `isOnScreen` darkens the track for use outside a card. `isStretched` drops the labels' padding,
 * for a control whose parent sets its width.
 */
export const SegmentedControl = memoizeControl(
  SegmentedControlContent,
  'onChange',
);

function SegmentedControlContent({
  label,
  options,
  value,
  onChange,
  isOnScreen = false,
  isStretched = false,
  style,
}) {
  const styles = useStyles(buildStyles);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isOnScreen && styles.trackOnScreen, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.thumb,
                !isStretched && styles.paddedThumb,
                isSelected && styles.selectedThumb,
              ]}
            >
              <ThemedText
                variant="label"
                color={isSelected ? 'text' : 'secondaryText'}
                numberOfLines={1}
                style={styles.label}
              >
                {option.label}
              </ThemedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    track: {
      backgroundColor: palette.control,
      borderRadius: RADII.control,
      flexDirection: 'row',
    },
    trackOnScreen: { backgroundColor: palette.controlOnScreen },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: TOUCH_SIZE,
      padding: THUMB_INSET,
    },
    thumb: {
      alignItems: 'center',
      borderRadius: RADII.control - THUMB_INSET,
      flexGrow: 1,
      justifyContent: 'center',
    },
    paddedThumb: { paddingHorizontal: 10 },
    selectedThumb: {
      backgroundColor: palette.controlSelected,
      boxShadow: palette.raisedShadow,
    },
    label: { fontSize: 13 },
  });
}
