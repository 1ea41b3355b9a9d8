import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/common/ThemedText';
import { useStyles } from '../../../hooks/useStyles';
import { clamp } from '../../../music/math';
import { RADII } from '../../../theme/metrics';
import { RULER_HEIGHT } from './gridGeometry';

const LABEL_WIDTH = 64;
const FINGER_CLEARANCE = 72;

/** Names the pitch being drawn, above the finger at `x`, `y` in the grid's viewport. */
export function StrokeLabel({ name, x, y, columns }) {
  const styles = useStyles(buildStyles);
  const position = {
    left:
      columns.gutterWidth +
      clamp(x - LABEL_WIDTH / 2, 0, columns.viewportWidth - LABEL_WIDTH),
    top: Math.max(RULER_HEIGHT + y - FINGER_CLEARANCE, 0),
  };
  return (
    <View testID="stroke-label" style={[styles.label, position]}>
      <ThemedText variant="subheader" color="card">
        {name}
      </ThemedText>
    </View>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    label: {
      alignItems: 'center',
      backgroundColor: palette.text,
      borderRadius: RADII.control,
      boxShadow: palette.raisedShadow,
      paddingVertical: 5,
      pointerEvents: 'none',
      position: 'absolute',
      width: LABEL_WIDTH,
    },
  });
}
