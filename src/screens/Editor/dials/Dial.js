import { memo, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';
import { ThemedText } from '../../../components/common/ThemedText';
import { usePalette } from '../../../context/AppearanceContext';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { clamp } from '../../../music/math';
import { MAX_DIAL_VALUE, MIN_DIAL_VALUE } from '../../../project/projectLimits';
import { createGroupId } from '../state/createGroupId';
import {
  DIAL_SIZE,
  getArcPath,
  getDialPoint,
  getTurnedValue,
} from './dialGeometry';

const ACTION_DELTAS = { increment: 10, decrement: -10 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACTION_DELTAS).map(name => ({
  name,
}));
const ARC_PROPS = { fill: 'none', strokeLinecap: 'round', strokeWidth: 8 };

/** A rotary control for the project field `field`. It edits while it turns, as one undo step. */
export const Dial = memo(function Dial({
  field,
  label,
  description,
  value,
  dispatchEdit,
}) {
  const palette = usePalette();
  const turnRef = useRef(null);
  const knob = getDialPoint(value);

  function setValue(nextValue, groupId) {
    dispatchEdit({
      type: 'setFields',
      fields: { [field]: nextValue },
      groupId,
    });
  }

  function handleAccessibilityAction(event) {
    setValue(
      clamp(
        value + ACTION_DELTAS[event.nativeEvent.actionName],
        MIN_DIAL_VALUE,
        MAX_DIAL_VALUE,
      ),
    );
  }

  const turnTo = useStableCallback(point => {
    const turn = turnRef.current;
    const nextValue = getTurnedValue(turn.value, point);
    if (nextValue !== turn.value) {
      turn.value = nextValue;
      setValue(nextValue, turn.groupId);
    }
  });

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onBegin(event => {
          turnRef.current = { value: null, groupId: createGroupId() };
          turnTo(event);
        })
        .onUpdate(turnTo),
    [turnTo],
  );

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={MIN_DIAL_VALUE}
      aria-valuemax={MAX_DIAL_VALUE}
      aria-valuenow={value}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.dial}
    >
      <GestureDetector gesture={gesture}>
        <View testID={field} style={styles.face}>
          <Svg
            width={DIAL_SIZE}
            height={DIAL_SIZE}
            style={StyleSheet.absoluteFill}
          >
            <Path
              d={getArcPath(MAX_DIAL_VALUE)}
              stroke={palette.track}
              {...ARC_PROPS}
            />
            <Path
              d={getArcPath(value)}
              stroke={palette.accent}
              {...ARC_PROPS}
            />
            <Circle
              cx={knob.x}
              cy={knob.y}
              r={8.5}
              fill={palette.card}
              stroke={palette.accent}
              strokeWidth={3}
            />
          </Svg>
          <ThemedText variant="header" style={styles.value}>
            {value}
          </ThemedText>
        </View>
      </GestureDetector>
      <ThemedText variant="label">{label}</ThemedText>
      <ThemedText variant="caption" color="secondaryText">
        {description}
      </ThemedText>
    </View>
  );
});

const styles = StyleSheet.create({
  dial: { alignItems: 'center', flex: 1 },
  face: {
    alignItems: 'center',
    height: DIAL_SIZE,
    justifyContent: 'center',
    marginBottom: -12,
    width: DIAL_SIZE,
  },
  value: { fontSize: 22, lineHeight: 28 },
});
