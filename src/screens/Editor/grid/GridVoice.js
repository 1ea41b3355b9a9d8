import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { usePalette } from '../../../context/AppearanceContext';
import { formatNoteName } from '../../../music/note';
import { GridNote } from './GridNote';
import { getRowTop } from './gridGeometry';

const POSITION_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: 140,
  transitionTimingFunction: 'ease-out',
};
const DIMMED_OPACITY = 0.35;
const CONNECTOR_LENGTH = 100;
const CONNECTOR_THICKNESS = 2;

/** The delay keeps a quick solve from making the line blink. */
function getDimStyle(isDimmed) {
  return {
    opacity: isDimmed ? DIMMED_OPACITY : 1,
    transitionProperty: 'opacity',
    transitionDuration: 100,
    transitionDelay: isDimmed ? 80 : 0,
  };
}

/** The notes of one voice, joined by lines. `variant` is 'melody' or 'counter'. */
export const GridVoice = memo(function GridVoice({
  variant,
  notes,
  otherNotes,
  pinnedPitches,
  isDimmed = false,
  columnWidth,
  rowHeight,
}) {
  const palette = usePalette();
  const transition = useReducedMotion() ? null : POSITION_TRANSITION;
  const getY = note => getRowTop(note.step, rowHeight);
  return (
    <Animated.View
      aria-disabled={isDimmed}
      style={[StyleSheet.absoluteFill, getDimStyle(isDimmed)]}
    >
      {notes.map(
        (note, index) =>
          note &&
          notes[index + 1] && (
            <Connector
              key={index}
              centerX={(index + 1) * columnWidth}
              centerY={(getY(note) + getY(notes[index + 1]) + rowHeight) / 2}
              deltaX={columnWidth}
              deltaY={getY(notes[index + 1]) - getY(note)}
              color={
                variant === 'melody' ? palette.filled : palette.counterOutline
              }
              transition={transition}
            />
          ),
      )}
      {notes.map(
        (note, index) =>
          note && (
            <GridNote
              key={index}
              variant={variant}
              name={formatNoteName(note)}
              slotIndex={index}
              step={note.step}
              isPinned={pinnedPitches?.[index] === note.pitch}
              isUnison={otherNotes[index]?.step === note.step}
              columnWidth={columnWidth}
              rowHeight={rowHeight}
              transition={transition}
            />
          ),
      )}
    </Animated.View>
  );
});

const Connector = memo(function Connector({
  centerX,
  centerY,
  deltaX,
  deltaY,
  color,
  transition,
}) {
  const placement = {
    backgroundColor: color,
    left: centerX - CONNECTOR_LENGTH / 2,
    transform: [
      { translateY: centerY - CONNECTOR_THICKNESS / 2 },
      { rotate: `${Math.atan2(deltaY, deltaX)}rad` },
      { scaleX: Math.hypot(deltaX, deltaY) / CONNECTOR_LENGTH },
    ],
  };
  return <Animated.View style={[styles.connector, placement, transition]} />;
});

const styles = StyleSheet.create({
  connector: {
    height: CONNECTOR_THICKNESS,
    opacity: 0.3,
    position: 'absolute',
    top: 0,
    width: CONNECTOR_LENGTH,
  },
});
