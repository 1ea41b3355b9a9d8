import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { MAX_TITLE_LENGTH } from '../../project/projectLimits';
import { countCharacters, normalizeTitle } from '../../project/title';
import { RADII, TOUCH_SIZE } from '../../theme/metrics';
import { FONTS, MAX_FONT_SCALE } from '../../theme/textVariants';
import { DialogSurface } from '../common/Dialog';
import { Overlay } from '../common/Overlay';
import { ThemedText } from '../common/ThemedText';

/** Asks for a new project title. Calls `onRename` with a valid title, then `onClose`. */
export function RenameDialog(props) {
  return (
    <Overlay label="Rename">
      <RenameForm {...props} />
    </Overlay>
  );
}

function RenameForm({ title, onRename, onClose }) {
  const styles = useStyles(buildStyles);
  const [text, setText] = useState(title);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const newTitle = normalizeTitle(text);
  const characterCount = countCharacters(newTitle);
  const isTooLong = characterCount > MAX_TITLE_LENGTH;
  const isValid = characterCount > 0 && !isTooLong;
  const hasError = isTooLong || (hasSubmitted && !isValid);
  const hintColor = hasError ? 'error' : 'secondaryText';

  function handleSubmit() {
    setHasSubmitted(true);
    if (isValid) {
      onRename(newTitle);
      onClose();
    }
  }

  return (
    <DialogSurface
      icon={Pencil}
      title="Rename"
      confirmLabel="Save"
      onConfirm={handleSubmit}
      onClose={onClose}
    >
      <TextInput
        aria-label="Title"
        autoFocus
        selectTextOnFocus
        disableFullscreenUI
        enterKeyHint="done"
        submitBehavior="submit"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
        style={[styles.input, hasError && styles.invalidInput]}
      />
      <View style={styles.hints}>
        <ThemedText variant="caption" color={hintColor} aria-live="polite">
          {hasError
            ? `A title needs 1 to ${MAX_TITLE_LENGTH} characters`
            : 'Title'}
        </ThemedText>
        <ThemedText variant="caption" color={hintColor}>
          {characterCount} / {MAX_TITLE_LENGTH}
        </ThemedText>
      </View>
    </DialogSurface>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    input: {
      backgroundColor: palette.control,
      borderColor: palette.accent,
      borderRadius: RADII.control,
      borderWidth: 1.5,
      color: palette.text,
      fontFamily: FONTS.semiBold,
      fontSize: 16,
      minHeight: TOUCH_SIZE,
      outlineWidth: 0,
      outlineStyle: 'solid',
      paddingHorizontal: 12,
    },
    invalidInput: { borderColor: palette.error },
    hints: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      marginTop: -6,
      paddingHorizontal: 4,
    },
  });
}
