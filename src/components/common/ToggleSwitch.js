import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useStyles } from '../../hooks/useStyles';
import { RADII, TOUCH_SIZE } from '../../theme/metrics';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 14;

/** A labelled on/off control. The label and the switch form one touch target. */
export function ToggleSwitch({ label, value, onChange, style }) {
  const styles = useStyles(buildStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.control, style]}
    >
      <ThemedText variant="label">{label}</ThemedText>
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    control: {
      alignItems: 'center',
      backgroundColor: palette.control,
      borderRadius: RADII.control,
      flexDirection: 'row',
      gap: 8,
      justifyContent: 'space-between',
      minHeight: TOUCH_SIZE,
      paddingHorizontal: 14,
    },
    track: {
      backgroundColor: palette.switchTrack,
      borderRadius: RADII.pill,
      padding: 2,
      width: 36,
    },
    activeTrack: { backgroundColor: palette.accent },
    thumb: {
      backgroundColor: palette.switchThumb,
      borderRadius: RADII.pill,
      height: 18,
      width: 18,
    },
  });
}
