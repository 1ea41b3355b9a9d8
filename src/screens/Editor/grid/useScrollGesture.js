import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, withDecay } from 'react-native-reanimated';

function getWorkletFields(axis) {
  return (
    axis && { offset: axis.offset, bounds: [axis.minOffset, axis.maxOffset] }
  );
}

function dragAxis(axis, distance) {
  'worklet';
  axis?.offset.set(
    clamp(axis.offset.get() - distance, axis.bounds[0], axis.bounds[1]),
  );
}

function flingAxis(axis, velocity) {
  'worklet';
  axis?.offset.set(withDecay({ velocity: -velocity, clamp: axis.bounds }));
}

/** A pan of `pointerCount` fingers that scrolls `xAxis`, `yAxis` or both on the UI thread. */
export function useScrollGesture({
  xAxis = null,
  yAxis = null,
  pointerCount = 1,
}) {
  return useMemo(() => {
    const horizontal = getWorkletFields(xAxis);
    const vertical = getWorkletFields(yAxis);
    return Gesture.Pan()
      .minPointers(pointerCount)
      .averageTouches(true)
      .enableTrackpadTwoFingerGesture(true)
      .onChange(event => {
        dragAxis(horizontal, event.changeX);
        dragAxis(vertical, event.changeY);
      })
      .onEnd(event => {
        flingAxis(horizontal, event.velocityX);
        flingAxis(vertical, event.velocityY);
      });
  }, [xAxis, yAxis, pointerCount]);
}
