import { useLayoutEffect, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { createKey } from '../../../music/key';
import { getSteps } from '../../../music/line';
import {
  getRowHeight,
  getRowRange,
  getRowTop,
  getStepAt,
} from './gridGeometry';
import { getFramedOffset } from './gridFraming';
import { useScrollAxis } from './useScrollAxis';

/** The row range for `steps`. While `isLocked` it only grows, so that no row moves under a finger. */
function useRowRange(key, steps, isLocked) {
  const [heldRange, setHeldRange] = useState(() => getRowRange(key, steps));
  const range = getRowRange(
    key,
    isLocked ? [...steps, heldRange.lowStep, heldRange.highStep] : steps,
  );
  if (
    range.lowStep !== heldRange.lowStep ||
    range.highStep !== heldRange.highStep
  ) {
    setHeldRange(range);
  }
  return range;
}

/** The range of the rows that are at least half visible. It changes once a row, not once a frame. */
function useVisibleRange(scrollY, viewportHeight, rowHeight) {
  const [visibleRange, setVisibleRange] = useState({
    lowStep: -Infinity,
    highStep: Infinity,
  });
  useAnimatedReaction(
    () => ({
      highStep: getStepAt(scrollY.get() + rowHeight / 2, rowHeight),
      lowStep: getStepAt(
        scrollY.get() + viewportHeight - rowHeight / 2,
        rowHeight,
      ),
    }),
    (range, previousRange) => {
      const hasChanged =
        range.lowStep !== previousRange?.lowStep ||
        range.highStep !== previousRange.highStep;
      if (hasChanged && viewportHeight > 0) {
        scheduleOnRN(setVisibleRange, range);
      }
    },
  );
  return visibleRange;
}

/**
 * The vertical measures and scrolling of the grid. It scrolls to `frame` (see `getGridFrame`) when
 * the viewport is measured, and when the frame moves out of view unless `isScrollLocked`.
 */
export function useGridRows({
  projectFields,
  notes,
  frame,
  viewportHeight,
  isScrollLocked,
}) {
  const steps = getSteps(notes);
  const { lowStep, highStep } = useRowRange(
    createKey(projectFields),
    steps,
    isScrollLocked,
  );
  const rowHeight = getRowHeight(viewportHeight);
  const yAxis = useScrollAxis({
    contentStart: getRowTop(highStep, rowHeight),
    contentEnd: getRowTop(lowStep - 1, rowHeight),
    viewportSize: viewportHeight,
  });
  const visibleRange = useVisibleRange(yAxis.offset, viewportHeight, rowHeight);

  // The frame includes one free row at each end.
  const frameTop = getRowTop(frame.fullRange.highStep + 1, rowHeight);
  const frameBottom = getRowTop(frame.fullRange.lowStep - 2, rowHeight);
  const framedOffset = getFramedOffset(frame, viewportHeight, rowHeight);
  const jumpToFrame = useStableCallback(() => yAxis.jumpTo(framedOffset));
  const revealFrame = useStableCallback(() => {
    const offset = yAxis.offset.get();
    if (
      !isScrollLocked &&
      (frameTop < offset || frameBottom > offset + viewportHeight)
    ) {
      yAxis.animateTo(framedOffset);
    }
  });

  const isMeasured = viewportHeight > 0;
  useLayoutEffect(revealFrame, [
    frameTop,
    frameBottom,
    framedOffset,
    isScrollLocked,
    revealFrame,
  ]);
  useLayoutEffect(jumpToFrame, [isMeasured, rowHeight, jumpToFrame]);

  return { lowStep, highStep, rowHeight, viewportHeight, visibleRange, yAxis };
}
