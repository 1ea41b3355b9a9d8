import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { formatCount } from '../../music/formatCount';
import { ImportFailure } from './ImportFailure';
import { ImportReview } from './ImportReview';
import { ReadingProgress } from './ReadingProgress';
import { useImportResult } from './useImportResult';

/** Counts the warnings if there is more than the usual one, since they may be scrolled out of view. */
function summarizeResult({ fileName, parts, warnings }) {
  const summary = `${fileName} · ${formatCount(parts.length, 'part')} found`;
  return warnings.length > 1
    ? `${summary} · ${warnings.length} warnings`
    : summary;
}

/** One sheet for the reading, review and error states, so that it stays open between them. */
export function ImportSheet({ importState, onConfirm, onPickFile, onClose }) {
  const { status, fileName, progress, error } = importState;
  const { result, selectPart, selectKey, selectStart } =
    useImportResult(importState);

  const footer = (
    <>
      <Button label="Cancel" onPress={onClose} style={styles.cancelButton} />
      {result && (
        <Button
          label="Confirm"
          variant="filled"
          onPress={() => onConfirm(result)}
          style={styles.mainButton}
        />
      )}
      {status === 'failed' && (
        <Button
          label="Choose another file"
          variant="filled"
          onPress={onPickFile}
          style={styles.mainButton}
        />
      )}
    </>
  );

  return (
    <Sheet
      title={result ? 'Review import' : 'Import'}
      subtitle={result ? summarizeResult(result) : fileName}
      footer={footer}
      onClose={onClose}
    >
      {status === 'reading' && <ReadingProgress progress={progress} />}
      {status === 'failed' && <ImportFailure error={error} />}
      {result && (
        <ImportReview
          result={result}
          onSelectPart={selectPart}
          onSelectKey={selectKey}
          onSelectStart={selectStart}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cancelButton: { flex: 1 },
  mainButton: { flex: 2 },
});
