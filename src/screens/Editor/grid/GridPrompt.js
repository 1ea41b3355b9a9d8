import Pointer from 'lucide-react-native/icons/pointer';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';

/** Tells the user how to begin on an empty grid. Touches pass through it. */
export function GridPrompt() {
  return (
    <View style={styles.layer}>
      <Card style={styles.card}>
        <ListRow
          icon={Pointer}
          title="Tap or drag to draw"
          description="Use two fingers to scroll."
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    inset: 0,
    justifyContent: 'center',
    padding: 12,
    pointerEvents: 'none',
    position: 'absolute',
  },
  card: { maxWidth: 256, paddingVertical: 4, width: '100%' },
});
