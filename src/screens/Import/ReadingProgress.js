import FileMusic from 'lucide-react-native/icons/file-music';
import { StyleSheet } from 'react-native';
import { ProgressBar } from '../../components/common/ProgressBar';
import { ThemedText } from '../../components/common/ThemedText';
import { StatusPanel } from './StatusPanel';

/** Shown while a file is read. `progress` runs from 0 to 1. */
export function ReadingProgress({ progress }) {
  return (
    <StatusPanel icon={FileMusic} tone="accent" title="Reading the file…">
      <ProgressBar
        label="Reading the file"
        ratio={progress}
        style={styles.bar}
      />
      <ThemedText variant="captionStrong" color="secondaryText">
        {Math.round(progress * 100)}%
      </ThemedText>
    </StatusPanel>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', marginVertical: 8 },
});
