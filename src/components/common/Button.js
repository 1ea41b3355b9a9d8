import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { RADII, TOUCH_SIZE } from '../../theme/metrics';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';
import { getButtonVariant } from './buttonVariants';
import { memoizeControl } from './memoizeControl';

/** A labelled button with an optional Lucide `icon`. See `getButtonVariant` for `variant`. */
export const Button = memoizeControl(ButtonContent, 'onPress');

function ButtonContent({
  label,
  icon: Icon,
  variant = 'neutral',
  style,
  ...touchableProps
}) {
  const palette = usePalette();
  const { color, surface } = getButtonVariant(palette, variant);
  return (
    <Touchable style={[styles.button, surface, style]} {...touchableProps}>
      {Icon && <Icon size={18} color={palette[color]} />}
      <ThemedText
        variant="label"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.control,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 14,
  },
  label: { flexShrink: 1 },
});
