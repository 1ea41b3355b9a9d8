import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/common/ThemedText';
import { useStyles } from '../../../hooks/useStyles';
import { createKey, getScaleNote, isFinalPitch } from '../../../music/key';
import { formatNoteName } from '../../../music/note';
import { ScrolledLayer } from './ScrolledLayer';
import { getRowTop, listSteps } from './gridGeometry';

const FINAL_LABEL_MIN_GUTTER_WIDTH = 76;

/** The horizontal lines and pitch labels of the grid. Rows of the final are tinted. */
export const GridRows = memo(function GridRows({
  tonic,
  mode,
  lowStep,
  highStep,
  rowHeight,
  gutterWidth,
  scrollY,
}) {
  const styles = useStyles(buildStyles);
  const key = createKey({ tonic, mode });
  return (
    <ScrolledLayer scrollY={scrollY} aria-hidden style={styles.layer}>
      {listSteps({ lowStep, highStep }).map(step => {
        const note = getScaleNote(key, step);
        const isFinal = isFinalPitch(key, note.pitch);
        const name = formatNoteName(note);
        return (
          <View
            key={step}
            testID={`row-${name}`}
            style={[
              styles.row,
              isFinal && styles.finalRow,
              { top: getRowTop(step, rowHeight), height: rowHeight },
            ]}
          >
            <ThemedText
              variant="tiny"
              color={isFinal ? 'accentText' : 'secondaryText'}
            >
              {isFinal && gutterWidth >= FINAL_LABEL_MIN_GUTTER_WIDTH
                ? `${name} final`
                : name}
            </ThemedText>
          </View>
        );
      })}
    </ScrolledLayer>
  );
});

function buildStyles(palette) {
  return StyleSheet.create({
    layer: { pointerEvents: 'none' },
    row: {
      borderBottomColor: palette.gridLine,
      borderBottomWidth: 1,
      justifyContent: 'center',
      left: 0,
      paddingLeft: 12,
      position: 'absolute',
      right: 0,
    },
    finalRow: { backgroundColor: palette.finalRow },
  });
}
