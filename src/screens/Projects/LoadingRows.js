import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { useStyles } from '../../hooks/useStyles';
import { RADII } from '../../theme/metrics';

const ROW_OPACITIES = [1, 0.7, 0.4];

/** Skeleton rows, shown while the project files are read. */
export function LoadingRows() {
  const styles = useStyles(buildStyles);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading projects"
      style={styles.rows}
    >
      {ROW_OPACITIES.map(opacity => (
        <Card key={opacity} style={[styles.row, { opacity }]}>
          <View style={[styles.block, styles.thumbnail]} />
          <View style={styles.text}>
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.details]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    rows: { gap: 12 },
    row: { alignItems: 'center', flexDirection: 'row', gap: 14, padding: 12 },
    block: { backgroundColor: palette.control, borderRadius: RADII.control },
    thumbnail: { height: 64, width: '26%' },
    text: { flex: 1, gap: 10 },
    title: { height: 14, width: '40%' },
    details: { height: 10, width: '60%' },
  });
}
