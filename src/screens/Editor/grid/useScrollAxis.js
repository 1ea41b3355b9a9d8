import { useLayoutEffect, useMemo } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { clamp } from '../../../music/math';

const SCROLL_DURATION_MS = 220;

/**
 * @typedef {object} ScrollAxis
 * @property {import('react-native-reanimated').SharedValue<number>} offset
 * @property {number} minOffset
 * @property {number} maxOffset
 * @property {(offset: number) => void} jumpTo
 * @property {(offset: number) => void} animateTo
 */

/**
 * One direction of scrolling over content that runs from `contentStart` to `contentEnd`. The grid
 * scrolls by transforms, because a ScrollView would compete with drawing for one-finger drags.
 * @returns {ScrollAxis}
 */
export function useScrollAxis({ contentStart, contentEnd, viewportSize }) {
  const offset = useSharedValue(contentStart);
  const maxOffset = Math.max(contentStart, contentEnd - viewportSize);

  const axis = useMemo(() => {
    const limitOffset = target => clamp(target, contentStart, maxOffset);
    return {
      offset,
      minOffset: contentStart,
      maxOffset,
      jumpTo: target => offset.set(limitOffset(target)),
      animateTo: target =>
        offset.set(
          withTiming(limitOffset(target), { duration: SCROLL_DURATION_MS }),
        ),
    };
  }, [offset, contentStart, maxOffset]);

  useLayoutEffect(() => {
    const currentOffset = axis.offset.get();
    if (currentOffset < axis.minOffset || currentOffset > axis.maxOffset) {
      axis.jumpTo(currentOffset);
    }
  }, [axis]);

  return axis;
}
