import { useEffect, useMemo, useRef } from 'react';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { getPitches } from '../../../music/line';
import { getScoreGutterWidth } from '../../../notation/gutter';
import { getColumnMetrics } from '../grid/gridGeometry';
import { useScrollAxis } from '../grid/useScrollAxis';

/** The first slot of `project` whose melody or practice note is new or changed, or -1. */
function findChangedSlot(previousProject, project) {
  const previousPitches = getPitches(previousProject.melody);
  const getPracticePitch = ({ practicePitches }, index) =>
    practicePitches?.[index] ?? null;
  return project.melody.findIndex(
    ({ pitch }, index) =>
      pitch !== previousPitches[index] ||
      getPracticePitch(project, index) !==
        getPracticePitch(previousProject, index),
  );
}

/**
 * The column measures and the horizontal scrolling that the grid and the notation share. It follows
 * the playhead, typed notes, suggestions and highlights, but never a note drawn on the grid.
 */
export function useColumnScroll({ model, width, notationHeight }) {
  const { editor, practice, findings, playback } = model;
  const { project, lastEdit } = editor;
  const { playhead } = playback;
  const gutterWidth = getScoreGutterWidth(project, notationHeight);
  const slotCount = project.melody.length;
  const columns = useMemo(
    () => getColumnMetrics({ width, gutterWidth, slotCount }),
    [width, gutterWidth, slotCount],
  );
  const xAxis = useScrollAxis({
    contentStart: 0,
    contentEnd: columns.contentWidth,
    viewportSize: columns.viewportWidth,
  });
  const previousProjectRef = useRef(project);

  const revealSlot = useStableCallback(slotIndex => {
    if (slotIndex === null || slotIndex < 0 || columns.viewportWidth === 0) {
      return;
    }
    const left = slotIndex * columns.columnWidth - xAxis.offset.get();
    if (left < 0 || left + columns.columnWidth > columns.viewportWidth) {
      xAxis.animateTo((slotIndex - 1) * columns.columnWidth);
    }
  });

  useEffect(
    () => playhead.subscribe(() => revealSlot(playhead.getSlotIndex())),
    [playhead, revealSlot],
  );

  useEffect(() => {
    if (lastEdit?.source !== 'grid') {
      revealSlot(findChangedSlot(previousProjectRef.current, project));
    }
    previousProjectRef.current = project;
  }, [project, lastEdit, revealSlot]);

  const faultSlotIndex =
    practice || lastEdit?.source === 'grid'
      ? null
      : findings.highlight.slotIndexes[0];
  const focusSlotIndex =
    practice?.suggestions[0]?.slotIndex ??
    findings.focusSlotIndex ??
    faultSlotIndex ??
    null;
  useEffect(
    () => revealSlot(focusSlotIndex),
    [focusSlotIndex, width, revealSlot],
  );

  return { columns, xAxis };
}
