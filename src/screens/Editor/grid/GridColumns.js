import { StyleSheet } from 'react-native';
import { formatIntervalName } from '../../../music/interval';
import { trimTrailingRests } from '../../../music/line';
import { formatNoteName } from '../../../music/note';
import { GridColumn } from './GridColumn';
import { ScrolledLayer } from './ScrolledLayer';

/** "Note 5, G4, counter E5, major 6th". */
function formatColumnLabel(slotIndex, melodyNote, counterNote, isPinned) {
  const parts = [
    `Note ${slotIndex + 1}`,
    melodyNote ? formatNoteName(melodyNote) : 'rest',
  ];
  if (melodyNote && counterNote) {
    parts.push(
      `counter ${formatNoteName(counterNote)}`,
      formatIntervalName(melodyNote, counterNote),
    );
  }
  return (isPinned ? [...parts, 'pinned'] : parts).join(', ');
}

function getOverflowEdge(note, { lowStep, highStep }) {
  if (note?.step > highStep) {
    return 'top';
  }
  return note?.step < lowStep ? 'bottom' : null;
}

/** One `GridColumn` for each slot. `editedNotes` is the voice that accessibility actions change. */
export function GridColumns({
  melodyNotes,
  counterNotes,
  editedNotes,
  pinnedPitches,
  visibleRange,
  columns,
  scrollX,
  onAction,
}) {
  const writtenSlotCount = trimTrailingRests(melodyNotes).length;
  return (
    <ScrolledLayer
      scrollX={scrollX}
      style={[styles.columns, { width: columns.contentWidth }]}
    >
      {melodyNotes.map((melodyNote, index) => (
        <GridColumn
          key={index}
          slotIndex={index}
          label={formatColumnLabel(
            index,
            melodyNote,
            counterNotes[index],
            Boolean(pinnedPitches?.[index]),
          )}
          valueText={
            editedNotes[index] ? formatNoteName(editedNotes[index]) : 'empty'
          }
          pitch={editedNotes[index]?.pitch}
          isRest={melodyNote === null && index < writtenSlotCount}
          melodyEdge={getOverflowEdge(melodyNote, visibleRange)}
          counterEdge={getOverflowEdge(counterNotes[index], visibleRange)}
          width={columns.columnWidth}
          onAction={onAction}
        />
      ))}
    </ScrolledLayer>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
});
