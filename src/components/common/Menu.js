import Check from 'lucide-react-native/icons/check';
import { useLayoutEffect, useState } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/AppearanceContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useStyles } from '../../hooks/useStyles';
import { RADII, TOUCH_SIZE } from '../../theme/metrics';
import { Overlay } from './Overlay';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';
import { getMenuFrame } from './getMenuFrame';

const MENU_WIDTH = 248;
const MENU_PADDING = 6;
const BORDER_WIDTH = 1;

/**
 * @typedef {object} MenuItem
 * @property {string} label
 * @property {() => void} onPress Called after the menu closes.
 * @property {Function} [icon] Lucide icon.
 * @property {boolean} [isSelected] Makes the item a radio choice.
 * @property {boolean} [isDestructive]
 * @property {boolean} [disabled]
 */

/**
 * A popover of `items` beside the view of `anchorRef`, open while mounted.
 * `columnCount` above 1 lays short labels out in a grid.
 */
export function Menu({ label, anchorRef, items, columnCount = 1, onClose }) {
  const styles = useStyles(buildStyles);
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [anchor, setAnchor] = useState({ x: 0, y: 0, width: 0, height: 0 });

  useLayoutEffect(() => {
    anchorRef.current?.measureInWindow((x, y, width, height) =>
      setAnchor({ x, y, width, height }),
    );
  }, [anchorRef, windowSize]);
  useAndroidBack(onClose);

  const height =
    Math.ceil(items.length / columnCount) * TOUCH_SIZE +
    2 * (MENU_PADDING + BORDER_WIDTH);
  const frame = getMenuFrame({
    anchor,
    width: MENU_WIDTH,
    height,
    windowSize,
    insets,
  });

  return (
    <Overlay label={label}>
      <Pressable
        role="button"
        aria-label="Close menu"
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <View
        onAccessibilityEscape={onClose}
        style={[styles.menu, frame, anchor.width === 0 && styles.unmeasured]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.items}>
          {items.map(item => (
            <MenuRow
              key={item.label}
              item={item}
              columnCount={columnCount}
              onClose={onClose}
            />
          ))}
        </ScrollView>
      </View>
    </Overlay>
  );
}

function getItemColor({ isDestructive, isSelected }) {
  if (isDestructive) {
    return 'error';
  }
  return isSelected ? 'accentText' : 'text';
}

function MenuRow({ item, columnCount, onClose }) {
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  const { label, icon: Icon, isSelected, disabled, onPress } = item;
  const color = getItemColor(item);
  const isGridCell = columnCount > 1;

  function handlePress() {
    onClose();
    onPress();
  }

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={handlePress}
      style={[
        styles.item,
        { width: `${100 / columnCount}%` },
        isSelected && styles.selectedItem,
      ]}
    >
      {Icon && <Icon size={18} color={palette[color]} />}
      <ThemedText
        variant="label"
        color={color}
        numberOfLines={1}
        style={[styles.label, isGridCell && styles.centered]}
      >
        {label}
      </ThemedText>
      {isSelected && !isGridCell && <Check size={18} color={palette[color]} />}
    </Touchable>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    menu: {
      backgroundColor: palette.card,
      borderColor: palette.track,
      borderRadius: RADII.card,
      borderWidth: BORDER_WIDTH,
      boxShadow: palette.overlayShadow,
      position: 'absolute',
    },
    unmeasured: { opacity: 0 },
    items: { flexDirection: 'row', flexWrap: 'wrap', padding: MENU_PADDING },
    item: {
      alignItems: 'center',
      borderRadius: 10,
      flexDirection: 'row',
      gap: 12,
      height: TOUCH_SIZE,
      paddingHorizontal: 12,
    },
    selectedItem: { backgroundColor: palette.tints.accent },
    label: { flex: 1 },
    centered: { textAlign: 'center' },
  });
}
