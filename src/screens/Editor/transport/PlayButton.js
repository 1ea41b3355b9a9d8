import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/common/Touchable';
import { usePalette } from '../../../context/AppearanceContext';
import { useStyles } from '../../../hooks/useStyles';
import { RADII } from '../../../theme/metrics';

/** The round Play/Stop button, `size` points across. */
export function PlayButton({ playback, size }) {
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  const { isAvailable, isPlaying, sequence } = playback;
  const canPlay = isAvailable && sequence.slots.length > 0;
  const Icon = isPlaying ? Square : Play;
  return (
    <Touchable
      aria-label={isPlaying ? 'Stop' : 'Play'}
      disabled={!isPlaying && !canPlay}
      onPress={() => (isPlaying ? playback.stop() : playback.play())}
      style={[styles.button, { height: size, width: size }]}
    >
      <Icon size={20} color={palette.onFilled} fill={palette.onFilled} />
    </Touchable>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    button: {
      alignItems: 'center',
      backgroundColor: palette.filled,
      borderRadius: RADII.pill,
      justifyContent: 'center',
    },
  });
}
