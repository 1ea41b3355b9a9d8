import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { ListRow } from '../../components/common/ListRow';
import { useStyles } from '../../hooks/useStyles';
import { MAX_FONT_SCALE } from '../../theme/textVariants';

const MIN_LABEL_WIDTH = 140;

/** A `ListRow` whose control, `children`, wraps to a second line if the label would be squeezed. */
export function SettingRow({ hasDivider = false, children, ...labelProps }) {
  const styles = useStyles(buildStyles);
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_LABEL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      <ListRow {...labelProps} style={[styles.label, { flexBasis }]} />
      <View style={styles.control}>{children}</View>
    </View>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    row: {
      alignItems: 'center',
      columnGap: 8,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
    },
    divider: {
      borderTopColor: palette.border,
      borderTopWidth: StyleSheet.hairlineWidth,
    },
    // The label takes the spare width of a shared line; a wrapped control fills its own line.
    label: { flexGrow: 1000 },
    control: { flexGrow: 1, paddingVertical: 8 },
  });
}
