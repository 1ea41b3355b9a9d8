import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStyles } from '../../../hooks/useStyles';
import { TransportBar } from '../transport/TransportBar';
import { ResultBar } from './ResultBar';

const SAFE_EDGES = ['bottom', 'left', 'right'];

/** The transport along the bottom of the window, with the option bar if `hasResult`. */
export function BottomBar({ model, hasResult }) {
  const styles = useStyles(buildStyles);
  return (
    <SafeAreaView edges={SAFE_EDGES} style={styles.bottomBar}>
      <View style={styles.groups}>
        {hasResult && (
          <View style={styles.group}>
            <ResultBar model={model} />
          </View>
        )}
        <View style={styles.group}>
          <TransportBar playback={model.playback} />
        </View>
      </View>
    </SafeAreaView>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    bottomBar: {
      backgroundColor: palette.card,
      borderTopColor: palette.border,
      borderTopWidth: 1,
    },
    groups: {
      columnGap: 24,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      paddingHorizontal: 12,
      paddingVertical: 8,
      rowGap: 8,
    },
    group: {
      flexBasis: 336,
      flexGrow: 1,
      flexShrink: 1,
      justifyContent: 'center',
      maxWidth: 440,
    },
  });
}
