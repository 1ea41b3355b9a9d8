import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColumnBands } from '../grid/ColumnBands';
import { ColumnMenu } from '../grid/ColumnMenu';
import { PinSheet } from '../grid/PinSheet';
import { PitchGrid } from '../grid/PitchGrid';

const NO_SUGGESTIONS = [];

/** The grid with its highlighted columns and its column menu. */
export function GridPane({ model, columns, xAxis }) {
  const { editor, practice, voices, findings, playback } = model;
  const [menuTarget, setMenuTarget] = useState(null);
  const [pinSlotIndex, setPinSlotIndex] = useState(null);
  return (
    <View style={styles.pane}>
      <ColumnBands
        highlight={findings.highlight}
        playhead={playback.playhead}
        columns={columns}
        scrollX={xAxis.offset}
        hasRuler
      />
      <PitchGrid
        voices={voices}
        pinnedPitches={practice ? undefined : editor.project.pinnedPitches}
        suggestions={practice?.suggestions ?? NO_SUGGESTIONS}
        columns={columns}
        xAxis={xAxis}
        isPractice={practice !== null}
        isCounterDimmed={editor.isSolving && !practice}
        isScrollLocked={editor.lastEdit?.source === 'grid'}
        dispatchEdit={editor.dispatchEdit}
        previewPitch={playback.previewPitch}
        onOpenMenu={setMenuTarget}
      />
      {menuTarget && (
        <ColumnMenu
          {...menuTarget}
          editor={editor}
          practice={practice}
          playback={playback}
          onChoosePin={setPinSlotIndex}
          onClose={() => setMenuTarget(null)}
        />
      )}
      {pinSlotIndex !== null && (
        <PinSheet
          editor={editor}
          slotIndex={pinSlotIndex}
          onClose={() => setPinSlotIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: 'hidden' },
});
