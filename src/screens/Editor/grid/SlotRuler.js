import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { ThemedText } from '../../../components/common/ThemedText';
import { Touchable } from '../../../components/common/Touchable';
import { ScrolledLayer } from './ScrolledLayer';
import { RULER_HEIGHT } from './gridGeometry';
import { useScrollGesture } from './useScrollGesture';

/** The column numbers. A drag scrolls, and a tap calls `onOpenMenu({ slotIndex, anchorRef })`. */
export const SlotRuler = memo(function SlotRuler({
  columns,
  xAxis,
  onOpenMenu,
}) {
  const scrollGesture = useScrollGesture({ xAxis });
  return (
    <GestureDetector gesture={scrollGesture}>
      <View style={[styles.ruler, { marginLeft: columns.gutterWidth }]}>
        <ScrolledLayer
          scrollX={xAxis.offset}
          style={[styles.numbers, { width: columns.contentWidth }]}
        >
          {Array.from({ length: columns.slotCount }, (_, index) => (
            <SlotNumber
              key={index}
              slotIndex={index}
              width={columns.columnWidth}
              onOpenMenu={onOpenMenu}
            />
          ))}
        </ScrolledLayer>
      </View>
    </GestureDetector>
  );
});

function SlotNumber({ slotIndex, width, onOpenMenu }) {
  const anchorRef = useRef(null);
  return (
    <Touchable
      ref={anchorRef}
      aria-label={`Slot ${slotIndex + 1} menu`}
      onPress={() => onOpenMenu({ slotIndex, anchorRef })}
      style={[styles.number, { width }]}
    >
      <ThemedText variant="tiny" color="secondaryText">
        {slotIndex + 1}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ruler: { height: RULER_HEIGHT, overflow: 'hidden' },
  numbers: { flexDirection: 'row' },
  number: { alignItems: 'center', justifyContent: 'center' },
});
