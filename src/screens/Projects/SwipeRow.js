import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ThemedText } from '../../components/common/ThemedText';
import { Touchable } from '../../components/common/Touchable';
import { getButtonVariant } from '../../components/common/buttonVariants';
import { usePalette } from '../../context/AppearanceContext';
import { useStableCallback } from '../../hooks/useStableCallback';

const ACTION_WIDTH = 80;

/**
 * Reveals `actions` (`{ label, icon, variant, onPress }[]`) when `children` is swiped to the left.
 * The parent sets `isSwiped` from `onSwipeStart` until `onClose`, and clears it to close the row.
 */
export function SwipeRow({
  actions,
  isSwiped,
  onSwipeStart,
  onClose,
  children,
}) {
  const swipeableRef = useRef(null);
  const closeRow = useStableCallback(() => {
    swipeableRef.current?.close();
    onClose();
  });

  // The cleanup runs when the parent clears `isSwiped`, and when the list unmounts an open row.
  useEffect(() => (isSwiped ? closeRow : undefined), [isSwiped, closeRow]);

  // The container keeps its width while empty, because Swipeable measures it as a drag starts.
  const renderActions = () => (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {isSwiped &&
        actions.map(action => (
          <SwipeAction key={action.label} action={action} onClose={onClose} />
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={onSwipeStart}
      onSwipeableClose={onClose}
    >
      {children}
    </Swipeable>
  );
}

function SwipeAction({ action, onClose }) {
  const palette = usePalette();
  const { label, icon: Icon, variant, onPress } = action;
  const { color, surface } = getButtonVariant(palette, variant);

  function handlePress() {
    onClose();
    onPress();
  }

  return (
    <Touchable onPress={handlePress} style={[styles.action, surface]}>
      <Icon size={18} color={palette[color]} />
      <ThemedText variant="captionStrong" color={color} numberOfLines={1}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { alignItems: 'center', flex: 1, gap: 6, justifyContent: 'center' },
});
