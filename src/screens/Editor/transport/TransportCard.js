import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ThemedText } from '../../../components/common/ThemedText';
import { LoopButton } from './LoopButton';
import { PlayButton } from './PlayButton';
import { PlaybackStatus } from './PlaybackStatus';
import { SoloControl } from './SoloControl';

const PLAY_BUTTON_SIZE = 52;

/** The transport of the side panel. Its height is the same in every state. */
export function TransportCard({ playback }) {
  return (
    <Card>
      <ThemedText role="heading" variant="overline" color="secondaryText">
        Playback
      </ThemedText>
      <View style={styles.row}>
        <PlayButton playback={playback} size={PLAY_BUTTON_SIZE} />
        <PlaybackStatus playback={playback} />
        {playback.isAvailable && <LoopButton playback={playback} />}
      </View>
      {playback.isAvailable ? (
        <SoloControl playback={playback} />
      ) : (
        <Button
          label="Reload sound"
          icon={RotateCw}
          onPress={playback.loadSound}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    marginBottom: 12,
    marginTop: 10,
  },
});
