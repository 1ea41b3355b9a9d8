import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { useStyles } from '../../../hooks/useStyles';

/** Switches looping. An outline marks the on state, so that it does not rely on colour alone. */
export function LoopButton({ playback }) {
  const styles = useStyles(buildStyles);
  const { isLooping } = playback.sequence;
  return (
    <IconButton
      role="switch"
      aria-checked={isLooping}
      label="Loop"
      icon={Repeat}
      variant={isLooping ? 'tinted' : 'neutral'}
      onPress={() => playback.setIsLooping(!isLooping)}
      style={isLooping && styles.checked}
    />
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    checked: { borderColor: palette.accent, borderWidth: 1.5 },
  });
}
