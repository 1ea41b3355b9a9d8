import Check from 'lucide-react-native/icons/check';
import { memo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import {
  createKey,
  getMiddleFinal,
  getScaleNote,
  isFinalPitch,
} from '../../../music/key';
import { formatNoteName } from '../../../music/note';
import { getRowRange, listSteps } from '../grid/gridGeometry';
import { useTypeEntry } from './TypeEntryContext';
import { keepFieldFocus } from './keepFieldFocus';

const KEY_WIDTH = 44;
const KEY_GAP = 4;

/** A scrolling row of the key's notes, above the soft keyboard. One tap types a whole note name. */
export function NoteKeyRow({ model: { editor, playback } }) {
  const { inputRef, insertAtCursor } = useTypeEntry();
  return (
    <NoteKeys
      tonic={editor.project.tonic}
      mode={editor.project.mode}
      inputRef={inputRef}
      insertAtCursor={insertAtCursor}
      previewPitch={playback.previewPitch}
    />
  );
}

const NoteKeys = memo(function NoteKeys({
  tonic,
  mode,
  inputRef,
  insertAtCursor,
  previewPitch,
}) {
  const scrollViewRef = useRef(null);
  const key = createKey({ tonic, mode });
  const rowRange = getRowRange(key, []);

  function scrollToFinal() {
    const keyIndex = getMiddleFinal(key).step - rowRange.lowStep;
    scrollViewRef.current.scrollTo({
      x: (keyIndex - 0.5) * (KEY_WIDTH + KEY_GAP),
      animated: false,
    });
  }

  function typeNote(note) {
    previewPitch(note.pitch);
    insertAtCursor(formatNoteName(note));
  }

  return (
    <View onPointerDown={keepFieldFocus} style={styles.row}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToFinal}
        contentContainerStyle={styles.keys}
      >
        {listSteps(rowRange).map(step => {
          const note = getScaleNote(key, step);
          const name = formatNoteName(note);
          return (
            <Button
              key={step}
              label={name}
              aria-label={`Type ${name}`}
              variant={isFinalPitch(key, note.pitch) ? 'tinted' : 'outlined'}
              onPress={() => typeNote(note)}
              style={styles.key}
            />
          );
        })}
      </ScrollView>
      <Button
        label="Rest"
        aria-label="Type a rest"
        variant="outlined"
        onPress={() => insertAtCursor('-')}
        style={styles.restKey}
      />
      <IconButton
        label="Done typing"
        icon={Check}
        variant="filled"
        onPress={() => inputRef.current.blur()}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: KEY_GAP },
  keys: { gap: KEY_GAP },
  key: { paddingHorizontal: 0, width: KEY_WIDTH },
  restKey: { marginLeft: KEY_GAP, paddingHorizontal: 8 },
});
