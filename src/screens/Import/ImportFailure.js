import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { ThemedText } from '../../components/common/ThemedText';
import { StatusPanel } from './StatusPanel';
import { describeImportError } from './describeImportError';

/** Says why a file cannot be imported and what to do next. */
export function ImportFailure({ error }) {
  const { title, cause } = describeImportError(error);
  const isReadable = error.code === 'noNotes';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${cause}`);
  }, [title, cause]);

  return (
    <StatusPanel
      icon={isReadable ? FileSearch : FileX}
      tone={isReadable ? 'warning' : 'error'}
      title={title}
    >
      <ThemedText color="secondaryText" style={styles.cause}>
        {cause}
      </ThemedText>
    </StatusPanel>
  );
}

const styles = StyleSheet.create({
  cause: { textAlign: 'center' },
});
