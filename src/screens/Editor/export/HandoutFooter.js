import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ShareIcon from 'lucide-react-native/icons/share';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { formatCount } from '../../../music/formatCount';

/** Returns to the export choices, as Android Back does, or exports the checked options. */
export function HandoutFooter({ checkedCount, isBusy, onBack, onExport }) {
  useAndroidBack(onBack);
  const idleLabel =
    checkedCount === 0
      ? 'Tick an option'
      : `Export ${formatCount(checkedCount, 'option')}`;
  return (
    <>
      <Button
        label="Back"
        icon={ChevronLeft}
        onPress={onBack}
        style={styles.backButton}
      />
      <Button
        label={isBusy ? 'Exporting…' : idleLabel}
        icon={ShareIcon}
        variant="filled"
        disabled={isBusy || checkedCount === 0}
        onPress={onExport}
        style={styles.exportButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  backButton: { flex: 1 },
  exportButton: { flex: 2 },
});
