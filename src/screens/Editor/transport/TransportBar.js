import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { TOUCH_SIZE } from '../../../theme/metrics';
import { LoopButton } from './LoopButton';
import { PlayButton } from './PlayButton';
import { PlaybackStatus } from './PlaybackStatus';
import { SoloControl } from './SoloControl';

/** The transport as one row that fills its parent's width. */
export function TransportBar({ playback }) {
  return (
    <View style={styles.bar}>
      <PlayButton playback={playback} size={TOUCH_SIZE} />
      {playback.isAvailable ? (
        <>
          <LoopButton playback={playback} />
          <SoloControl playback={playback} style={styles.solo} />
        </>
      ) : (
        <>
          <PlaybackStatus playback={playback} />
          <IconButton
            label="Reload sound"
            icon={RotateCw}
            onPress={playback.loadSound}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', flexDirection: 'row', gap: 8, width: '100%' },
  solo: { flex: 1 },
});
