import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { usePalette } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { RADII, TOUCH_SIZE } from '../../theme/metrics';
import { FONTS, MAX_FONT_SCALE } from '../../theme/textVariants';

/** The field that filters the project list. */
export function SearchField({ value, onChange }) {
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <Search size={18} color={palette.secondaryText} />
      <TextInput
        aria-label="Search projects"
        placeholder="Search by title or mode"
        placeholderTextColor={palette.secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="search"
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon={X}
          variant="plain"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    field: {
      alignItems: 'center',
      backgroundColor: palette.card,
      borderColor: palette.track,
      borderRadius: RADII.control,
      borderWidth: 1,
      flexDirection: 'row',
      paddingLeft: 14,
    },
    focusedField: { borderColor: palette.accent },
    input: {
      color: palette.text,
      flex: 1,
      fontFamily: FONTS.regular,
      fontSize: 15,
      minHeight: TOUCH_SIZE,
      minWidth: 0,
      outlineStyle: 'solid',
      outlineWidth: 0,
      paddingHorizontal: 10,
    },
  });
}
