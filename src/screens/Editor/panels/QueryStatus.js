import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { ThemedText } from '../../../components/common/ThemedText';
import { usePalette } from '../../../context/AppearanceContext';
import { TOUCH_SIZE } from '../../../theme/metrics';

/** A spinner while a solver `query` of `useAsyncQuery` is pending, or its failure with a retry. */
export function QueryStatus({ query, pendingLabel }) {
  const palette = usePalette();
  if (query.hasFailed) {
    return (
      <View role="alert" style={styles.row}>
        <ThemedText variant="label" color="error" style={styles.text}>
          Composing failed
        </ThemedText>
        <Button
          label="Retry"
          icon={RotateCcw}
          variant="tinted"
          onPress={query.retry}
        />
      </View>
    );
  }
  if (query.value !== null) {
    return null;
  }
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-hidden color={palette.accent} />
      <ThemedText color="secondaryText" style={styles.text}>
        {pendingLabel}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
    minHeight: TOUCH_SIZE,
  },
  text: { flex: 1 },
});
