import { Text } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../../theme/textVariants';

/** Text in one of `TEXT_VARIANTS`. `color` is a palette key. */
export function ThemedText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_VARIANTS[variant], { color: palette[color] }, style]}
      {...textProps}
    />
  );
}
