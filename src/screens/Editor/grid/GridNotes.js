import { StyleSheet } from 'react-native';
import { formatNoteName } from '../../../music/note';
import { GridNote } from './GridNote';
import { GridVoice } from './GridVoice';
import { ScrolledLayer } from './ScrolledLayer';

/** Both voices, and the `suggestions` (`{ slotIndex, note }[]`) of a hint or a correction. */
export function GridNotes({
  melodyNotes,
  counterNotes,
  pinnedPitches,
  suggestions,
  isCounterDimmed,
  scrollX,
  scrollY,
  ...cellSize
}) {
  return (
    <ScrolledLayer
      scrollX={scrollX}
      scrollY={scrollY}
      aria-hidden
      style={styles.layer}
    >
      <GridVoice
        variant="counter"
        notes={counterNotes}
        otherNotes={melodyNotes}
        pinnedPitches={pinnedPitches}
        isDimmed={isCounterDimmed}
        {...cellSize}
      />
      <GridVoice
        variant="melody"
        notes={melodyNotes}
        otherNotes={counterNotes}
        {...cellSize}
      />
      {suggestions.map(({ slotIndex, note }) => (
        <GridNote
          key={`${slotIndex}:${note.pitch}`}
          variant="suggestion"
          name={formatNoteName(note)}
          slotIndex={slotIndex}
          step={note.step}
          {...cellSize}
        />
      ))}
    </ScrolledLayer>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
