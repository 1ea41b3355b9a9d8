import Pin from 'lucide-react-native/icons/pin';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { ThemedText } from '../../../components/common/ThemedText';
import { usePalette } from '../../../context/AppearanceContext';
import { useStyles } from '../../../hooks/useStyles';
import { RADII } from '../../../theme/metrics';
import { getRowTop } from './gridGeometry';

const TEXT_COLORS = {
  melody: 'onFilled',
  counter: 'counterText',
  suggestion: 'success',
};
const MARGIN_X = 4;
const MARGIN_Y = 1;

/** At a unison the melody shrinks, so that the counter note's outline shows around it. */
const UNISON_INSET = 3;

/** One note on the grid. `variant` is 'melody' (solid), 'counter' (outlined) or 'suggestion' (dashed). */
export const GridNote = memo(function GridNote({
  variant,
  name,
  slotIndex,
  step,
  isPinned,
  isUnison,
  columnWidth,
  rowHeight,
  transition,
}) {
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  const inset = isUnison && variant === 'melody' ? UNISON_INSET : 0;
  const frame = {
    left: slotIndex * columnWidth + MARGIN_X + inset,
    width: columnWidth - 2 * (MARGIN_X + inset),
    height: rowHeight - 2 * (MARGIN_Y + inset),
    transform: [{ translateY: getRowTop(step, rowHeight) + MARGIN_Y + inset }],
  };
  return (
    <Animated.View
      testID={`${variant}-note`}
      style={[styles.note, styles[variant], frame, transition]}
    >
      <ThemedText
        variant="captionStrong"
        color={TEXT_COLORS[variant]}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {name}
      </ThemedText>
      {isPinned && (
        <View style={styles.pin}>
          <Pin size={10} color={palette.card} fill={palette.card} />
        </View>
      )}
    </Animated.View>
  );
});

function buildStyles(palette) {
  return StyleSheet.create({
    note: {
      alignItems: 'center',
      borderRadius: RADII.note,
      justifyContent: 'center',
      position: 'absolute',
      top: 0,
    },
    melody: { backgroundColor: palette.filled },
    counter: {
      backgroundColor: palette.counterFill,
      borderColor: palette.counterOutline,
      borderWidth: 2,
    },
    suggestion: {
      backgroundColor: palette.card,
      borderColor: palette.success,
      borderStyle: 'dashed',
      borderWidth: 2,
    },
    pin: {
      alignItems: 'center',
      backgroundColor: palette.counterOutline,
      borderRadius: RADII.pill,
      height: 16,
      justifyContent: 'center',
      position: 'absolute',
      right: -6,
      top: -3,
      width: 16,
    },
  });
}
