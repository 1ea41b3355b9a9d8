import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { RADII, TOUCH_SIZE } from '../../theme/metrics';
import { Touchable } from './Touchable';
import { getButtonVariant } from './buttonVariants';
import { memoizeControl } from './memoizeControl';

/** A square button that shows a Lucide `icon`. `label` is its accessible name. */
export const IconButton = memoizeControl(IconButtonContent, 'onPress');

function IconButtonContent({
  label,
  icon: Icon,
  variant = 'neutral',
  style,
  ...touchableProps
}) {
  const palette = usePalette();
  const { color, surface } = getButtonVariant(palette, variant);
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, surface, style]}
      {...touchableProps}
    >
      <Icon size={20} color={palette[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.control,
    height: TOUCH_SIZE,
    justifyContent: 'center',
    width: TOUCH_SIZE,
  },
});
