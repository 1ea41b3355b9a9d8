import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { useStyles } from '../../../hooks/useStyles';
import { spellLine } from '../../../music/ficta';
import { formatNoteName } from '../../../music/note';
import { GridColumns } from './GridColumns';
import { GridNotes } from './GridNotes';
import { GridPrompt } from './GridPrompt';
import { GridRows } from './GridRows';
import { ScrollIndicator } from './ScrollIndicator';
import { SlotRuler } from './SlotRuler';
import { StrokeLabel } from './StrokeLabel';
import { getGridFrame } from './gridFraming';
import { useDrawGesture } from './useDrawGesture';
import { useGridRows } from './useGridRows';
import { useNoteInput } from './useNoteInput';
import { useScrollGesture } from './useScrollGesture';

/**
 * The drawing surface. One finger draws. Two fingers, or a drag on the pitch labels or the ruler,
 * scroll. It has a view for each row, column and note, and none for each cell.
 */
export const PitchGrid = memo(function PitchGrid({
  voices,
  pinnedPitches,
  suggestions,
  columns,
  xAxis,
  isPractice,
  isCounterDimmed,
  isScrollLocked,
  dispatchEdit,
  previewPitch,
  onOpenMenu,
}) {
  const styles = useStyles(buildStyles);
  const [viewport, handleViewportLayout] = useMeasuredSize();
  const { projectFields, melodyNotes } = voices;
  // With no counter-line, the pins are drawn alone, so that the user sees what conflicts.
  const counterNotes =
    voices.counterPitches === null && pinnedPitches
      ? spellLine(projectFields, pinnedPitches)
      : voices.counterNotes;

  const suggestedNotes = suggestions.map(suggestion => suggestion.note);
  const userCounterNotes =
    isPractice || voices.counterPitches === null ? counterNotes : [];
  const rows = useGridRows({
    projectFields,
    notes: [...melodyNotes, ...counterNotes, ...suggestedNotes],
    frame: getGridFrame({
      projectFields,
      melodyNotes,
      counterNotes,
      priorityNotes: suggestions.length > 0 ? suggestedNotes : userCounterNotes,
    }),
    viewportHeight: viewport.height,
    isScrollLocked: isScrollLocked && suggestions.length === 0,
  });
  const { yAxis } = rows;
  const input = useNoteInput({
    voices,
    isPractice,
    dispatchEdit,
    previewPitch,
  });
  const { gesture: drawGesture, strokeTip } = useDrawGesture({
    columns,
    rows,
    xAxis,
    onTapCell: input.toggleCell,
    onDrawCells: input.drawCells,
  });
  const labelGesture = useScrollGesture({ yAxis });
  const twoFingerGesture = useScrollGesture({ xAxis, yAxis, pointerCount: 2 });
  const surfaceGesture = useMemo(
    () => Gesture.Race(twoFingerGesture, drawGesture),
    [twoFingerGesture, drawGesture],
  );

  return (
    <View style={styles.grid}>
      <SlotRuler columns={columns} xAxis={xAxis} onOpenMenu={onOpenMenu} />
      <View style={styles.body}>
        <GridRows
          tonic={projectFields.tonic}
          mode={projectFields.mode}
          lowStep={rows.lowStep}
          highStep={rows.highStep}
          rowHeight={rows.rowHeight}
          gutterWidth={columns.gutterWidth}
          scrollY={yAxis.offset}
        />
        <GestureDetector gesture={labelGesture}>
          <View style={[styles.labelArea, { width: columns.gutterWidth }]} />
        </GestureDetector>
        <GestureDetector gesture={surfaceGesture}>
          <View
            testID="grid-surface"
            onLayout={handleViewportLayout}
            style={styles.surface}
          >
            <GridColumns
              melodyNotes={melodyNotes}
              counterNotes={counterNotes}
              editedNotes={input.editedNotes}
              pinnedPitches={pinnedPitches}
              visibleRange={rows.visibleRange}
              columns={columns}
              scrollX={xAxis.offset}
              onAction={input.adjustColumn}
            />
            <GridNotes
              // A new row height moves every note, which must not glide.
              key={rows.rowHeight}
              melodyNotes={melodyNotes}
              counterNotes={counterNotes}
              pinnedPitches={pinnedPitches}
              suggestions={suggestions}
              isCounterDimmed={isCounterDimmed}
              columnWidth={columns.columnWidth}
              rowHeight={rows.rowHeight}
              scrollX={xAxis.offset}
              scrollY={yAxis.offset}
            />
            <ScrollIndicator columns={columns} scrollX={xAxis.offset} />
            {!melodyNotes.some(Boolean) && <GridPrompt />}
          </View>
        </GestureDetector>
      </View>
      {strokeTip && (
        <StrokeLabel
          name={formatNoteName(input.getCellNote(strokeTip.cell))}
          x={strokeTip.x}
          y={strokeTip.y}
          columns={columns}
        />
      )}
    </View>
  );
});

function buildStyles(palette) {
  return StyleSheet.create({
    grid: { flex: 1 },
    body: {
      borderTopColor: palette.border,
      borderTopWidth: 1,
      flex: 1,
      flexDirection: 'row',
      overflow: 'hidden',
    },
    labelArea: { borderRightColor: palette.border, borderRightWidth: 1 },
    surface: { flex: 1, overflow: 'hidden' },
  });
}
