import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/common/ThemedText';
import { usePlayheadIndex } from '../../../hooks/usePlayheadIndex';
import { describePlayback } from './describePlayback';

/** The sounding note and the instrument, or the reason why nothing can play. */
export function PlaybackStatus({ playback }) {
  const slotIndex = usePlayheadIndex(playback.playhead);
  const { title, detail } = describePlayback(playback, slotIndex);
  return (
    <View style={styles.status}>
      <ThemedText variant="label" numberOfLines={1} style={styles.title}>
        {title}
      </ThemedText>
      <ThemedText variant="caption" color="secondaryText" numberOfLines={1}>
        {detail}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, marginLeft: 4 },
  title: { fontVariant: ['tabular-nums'] },
});
