import { useLayoutEffect, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { createKey, getMiddleFinal } from '../../../music/key';
import {
  getRowHeight,
  getRowRange,
  getRowTop,
  getStepAt,
  getStepRange,
} from './gridGeometry';
import { useScrollAxis } from './useScrollAxis';

/** The steps that an empty grid shows: the final in the middle octave, with room for the counter-line. */
function getDefaultSteps(score) {
  const { step } = getMiddleFinal(createKey(score));
  return score.position === 'above'
    ? [step - 1, step + 8]
    : [step - 5, step + 4];
}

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
 * The vertical measures and scrolling of the grid. It centers on `focusNotes`, or else on `notes`,
 * when the viewport is measured, and when they move out of view unless `isScrollLocked`.
 */
export function useGridRows({
  score,
  notes,
  focusNotes,
  viewportHeight,
  isScrollLocked,
}) {
  const focusSteps = focusNotes.map(note => note.step);
  const steps = [
    ...notes.filter(Boolean).map(note => note.step),
    ...focusSteps,
  ];
  const musicRange = getStepRange(
    [focusSteps, steps, getDefaultSteps(score)].find(
      candidate => candidate.length > 0,
    ),
  );
  const { lowStep, highStep } = useRowRange(
    createKey(score),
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

  const musicTop = getRowTop(musicRange.highStep, rowHeight);
  const musicBottom = getRowTop(musicRange.lowStep - 1, rowHeight);
  const centeredOffset = Math.round(
    (musicTop + musicBottom - viewportHeight) / 2,
  );
  const centerMusic = useStableCallback(() => yAxis.jumpTo(centeredOffset));
  const revealMusic = useStableCallback(() => {
    const offset = yAxis.offset.get();
    if (
      !isScrollLocked &&
      (musicTop < offset || musicBottom > offset + viewportHeight)
    ) {
      yAxis.animateTo(centeredOffset);
    }
  });

  useLayoutEffect(() => {
    revealMusic();
  }, [musicTop, musicBottom, viewportHeight, isScrollLocked, revealMusic]);
  const isMeasured = viewportHeight > 0;
  useLayoutEffect(() => {
    centerMusic();
  }, [isMeasured, rowHeight, centerMusic]);

  return { lowStep, highStep, rowHeight, viewportHeight, visibleRange, yAxis };
}
