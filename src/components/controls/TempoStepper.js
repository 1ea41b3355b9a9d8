import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { usePalette } from '../../context/AppearanceContext';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useStyles } from '../../hooks/useStyles';
import { clamp } from '../../music/math';
import { MAX_TEMPO, MIN_TEMPO } from '../../project/projectLimits';
import { RADII } from '../../theme/metrics';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';

const TEMPO_STEP = 5;
const REPEAT_INTERVAL_MS = 120;

/** Sets a tempo in quarter notes per minute. Holding a button repeats it. */
export function TempoStepper({ value, onChange }) {
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  const changeTempo = delta =>
    onChange(clamp(value + delta, MIN_TEMPO, MAX_TEMPO));
  return (
    <View style={styles.stepper}>
      <RepeatButton
        label="Slower"
        icon={Minus}
        disabled={value <= MIN_TEMPO}
        onStep={() => changeTempo(-TEMPO_STEP)}
      />
      <View
        accessible
        role="img"
        aria-label={`Tempo: ${value} beats per minute`}
        style={styles.value}
      >
        <Svg width={9} height={16}>
          <Ellipse
            cx={4.2}
            cy={12.6}
            rx={4}
            ry={2.8}
            transform="rotate(-22 4.2 12.6)"
            fill={palette.text}
          />
          <Path d="M7.4 12V0" stroke={palette.text} strokeWidth={1.2} />
        </Svg>
        <ThemedText variant="label">= {value}</ThemedText>
      </View>
      <RepeatButton
        label="Faster"
        icon={Plus}
        disabled={value >= MAX_TEMPO}
        onStep={() => changeTempo(TEMPO_STEP)}
      />
    </View>
  );
}

function RepeatButton({ disabled, onStep, ...buttonProps }) {
  const [isHeld, setIsHeld] = useState(false);
  const handleStep = useStableCallback(onStep);

  if (disabled && isHeld) {
    setIsHeld(false);
  }

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    const intervalId = setInterval(handleStep, REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld, handleStep]);

  return (
    <IconButton
      variant="plain"
      disabled={disabled}
      onPress={handleStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      {...buttonProps}
    />
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    stepper: {
      alignItems: 'center',
      backgroundColor: palette.control,
      borderRadius: RADII.control,
      flexDirection: 'row',
      justifyContent: 'space-between',
    },
    value: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: 4,
      justifyContent: 'center',
      marginHorizontal: -4,
      minWidth: 52,
    },
  });
}
