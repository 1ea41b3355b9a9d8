import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { clamp } from '../../../music/math';
import { createGroupId } from '../state/createGroupId';
import { getStepAt, interpolateCells } from './gridGeometry';

/** A touch that moves further is a stroke, not a tap. */
const TAP_DISTANCE = 10;
const MAX_TAP_DURATION_MS = 2000;
const EDGE_SCROLL = { intervalMs: 32, distance: 8, marginX: 24, marginY: 4 };

function scrollAtEdge(axis, position, viewportSize, margin) {
  if (position < margin) {
    axis.jumpTo(axis.offset.get() - EDGE_SCROLL.distance);
  } else if (position > viewportSize - margin) {
    axis.jumpTo(axis.offset.get() + EDGE_SCROLL.distance);
  }
}

/**
 * One-finger input on the grid. A tap calls `onTapCell(cell)`. A stroke calls
 * `onDrawCells(cells, groupId)` for each cell that it enters, and scrolls at the edges.
 * @returns {{ gesture: object, strokeTip: { x: number, y: number, cell: object } | null }}
 */
export function useDrawGesture({
  columns,
  rows,
  xAxis,
  onTapCell,
  onDrawCells,
}) {
  const pointRef = useRef(null);
  const isMultiTouchRef = useRef(false);
  const strokeRef = useRef(null);
  const [strokeTip, setStrokeTip] = useState(null);

  function getCellAt(point) {
    const x = clamp(point.x, 0, columns.viewportWidth - 1) + xAxis.offset.get();
    const y =
      clamp(point.y, 0, rows.viewportHeight - 1) + rows.yAxis.offset.get();
    return {
      slotIndex: Math.floor(x / columns.columnWidth),
      step: clamp(getStepAt(y, rows.rowHeight), rows.lowStep, rows.highStep),
    };
  }

  const isInMelody = cell => cell.slotIndex < columns.slotCount;

  const extendStroke = useStableCallback(({ x, y }) => {
    const { lastCell, groupId } = strokeRef.current;
    const cell = getCellAt({ x, y });
    pointRef.current = { x, y };
    if (cell.slotIndex === lastCell?.slotIndex && cell.step === lastCell.step) {
      return;
    }
    strokeRef.current.lastCell = cell;
    const cells = interpolateCells(lastCell ?? cell, cell).filter(isInMelody);
    if (cells.length > 0) {
      setStrokeTip({ x, y, cell: cells.at(-1) });
      onDrawCells(cells, groupId);
    }
  });

  const handleTap = useStableCallback(point => {
    const cell = getCellAt(point);
    if (isInMelody(cell)) {
      onTapCell(cell);
    }
  });

  const handleEdgeTimer = useStableCallback(() => {
    const point = pointRef.current;
    scrollAtEdge(xAxis, point.x, columns.viewportWidth, EDGE_SCROLL.marginX);
    scrollAtEdge(rows.yAxis, point.y, rows.viewportHeight, EDGE_SCROLL.marginY);
    extendStroke(point);
  });

  const isDrawing = strokeTip !== null;
  useEffect(() => {
    if (!isDrawing) {
      return undefined;
    }
    const intervalId = setInterval(handleEdgeTimer, EDGE_SCROLL.intervalMs);
    return () => clearInterval(intervalId);
  }, [isDrawing, handleEdgeTimer]);

  const gesture = useMemo(() => {
    // A tap gesture has no maximum pointer count, so it would accept an abandoned two-finger scroll.
    function detectMultiTouch(event) {
      isMultiTouchRef.current ||= event.allTouches.length > 1;
    }

    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(TAP_DISTANCE)
      .maxDuration(MAX_TAP_DURATION_MS)
      .onBegin(() => {
        isMultiTouchRef.current = false;
      })
      .onTouchesDown(detectMultiTouch)
      .onTouchesUp(detectMultiTouch)
      .onEnd((event, isSuccessful) => {
        if (isSuccessful && !isMultiTouchRef.current) {
          handleTap(event);
        }
      });
    const stroke = Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .minDistance(TAP_DISTANCE)
      .onBegin(({ x, y }) => {
        pointRef.current = { x, y };
      })
      .onStart(event => {
        strokeRef.current = { lastCell: null, groupId: createGroupId() };
        extendStroke(pointRef.current);
        extendStroke(event);
      })
      .onUpdate(extendStroke)
      .onEnd(() => Keyboard.dismiss())
      .onFinalize(() => setStrokeTip(null));
    return Gesture.Race(stroke, tap);
  }, [extendStroke, handleTap]);

  return { gesture, strokeTip };
}
