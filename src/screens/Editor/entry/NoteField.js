import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useEffect } from 'react';
import { Keyboard, Platform, StyleSheet, TextInput, View } from 'react-native';
import { ThemedText } from '../../../components/common/ThemedText';
import { usePalette } from '../../../context/AppearanceContext';
import { useStyles } from '../../../hooks/useStyles';
import { RADII } from '../../../theme/metrics';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../../../theme/textVariants';

const MAX_LINE_COUNT = 6;

/**
 * The text field of `useTypeEntry`. A TextInput cannot style part of its value, so a copy of the
 * text lies over it. The copy gives the field its height, shortens it to one line while it is idle,
 * and otherwise shows only the bad token, underlined.
 */
export function NoteField({ entry, label, placeholder }) {
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  const { inputRef, text, error, isTyping, setIsTyping } = entry;
  const isCollapsed = !isTyping && !error && text !== '';

  // Android keeps the focus when Back hides the keyboard, and an unmounted input reports no blur.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      if (Platform.OS === 'android') {
        inputRef.current?.blur();
      }
    });
    return () => {
      subscription.remove();
      setIsTyping(false);
    };
  }, [inputRef, setIsTyping]);

  return (
    <View
      style={[
        styles.field,
        isTyping && styles.focusedField,
        error && styles.invalidField,
      ]}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={palette.secondaryText}
        multiline
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        disableFullscreenUI
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        textBreakStrategy="simple"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={text}
        selection={entry.selection}
        onChangeText={entry.changeText}
        onSelectionChange={entry.handleSelectionChange}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
        style={[styles.textBox, styles.input, isCollapsed && styles.invisible]}
      />
      <View aria-hidden style={[styles.textBox, styles.copy]}>
        {isCollapsed ? (
          <ThemedText variant="label" numberOfLines={1}>
            {text}
          </ThemedText>
        ) : (
          <UnderlineCopy text={text} token={error?.token} />
        )}
        <View style={styles.icon}>
          <KeyboardIcon size={18} color={palette.secondaryText} />
        </View>
      </View>
    </View>
  );
}

function UnderlineCopy({ text, token = { start: 0, text: '' } }) {
  const styles = useStyles(buildStyles);
  return (
    <ThemedText
      variant="label"
      numberOfLines={MAX_LINE_COUNT}
      textBreakStrategy="simple"
      style={styles.invisible}
    >
      {text.slice(0, token.start)}
      <ThemedText
        testID="invalid-token"
        variant="label"
        color="error"
        style={styles.invalidToken}
      >
        {token.text}
      </ThemedText>
      {/* The trailing space gives an empty last line its height. */}
      {`${text.slice(token.start + token.text.length)} `}
    </ThemedText>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    field: {
      backgroundColor: palette.control,
      borderColor: palette.border,
      borderRadius: RADII.control,
      borderWidth: 1,
      flex: 1,
      overflow: 'hidden',
    },
    focusedField: { borderColor: palette.accent },
    invalidField: { borderColor: palette.error },
    textBox: {
      paddingBottom: 11,
      paddingLeft: 38,
      paddingRight: 10,
      paddingTop: 11,
    },
    input: {
      ...TEXT_VARIANTS.label,
      color: palette.text,
      inset: 0,
      outlineStyle: 'solid',
      outlineWidth: 0,
      position: 'absolute',
      textAlignVertical: 'top',
    },
    copy: { pointerEvents: 'none' },
    icon: { left: 11, position: 'absolute', top: 12 },
    invisible: { color: palette.invisibleText },
    invalidToken: {
      backgroundColor: palette.control,
      textDecorationColor: palette.error,
      textDecorationLine: 'underline',
    },
  });
}
