import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/common/ListRow';
import { ModePicker } from '../../components/controls/ModePicker';
import { TonicPicker } from '../../components/controls/TonicPicker';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { createKey, formatKeyName } from '../../music/key';
import { MAX_SLOT_COUNT } from '../../music/limits';
import { PartSelector } from './PartSelector';
import { PreviewCard } from './PreviewCard';
import { StartSelector } from './StartSelector';
import { WarningList } from './WarningList';

const KEY_SOURCE_CAPTIONS = {
  statedMode: 'As stated in the file',
  signature: 'Detected from the key signature and last note',
  notes: 'Detected from the notes',
};

function describeKey({ mode, tonic, detectedMode, detectedTonic, keySource }) {
  if (mode === detectedMode && tonic === detectedTonic) {
    return KEY_SOURCE_CAPTIONS[keySource];
  }
  const detectedKey = createKey({ mode: detectedMode, tonic: detectedTonic });
  return `Changed from ${formatKeyName(detectedKey)}`;
}

/** The choices, the preview and the warnings of an `ImportResult`. */
export function ImportReview({
  result,
  onSelectPart,
  onSelectKey,
  onSelectStart,
}) {
  const { mode, tonic, partSlotCount } = result;
  return (
    <>
      <PartSelector
        parts={result.parts}
        selectedIndex={result.chosenPart}
        onSelect={onSelectPart}
      />
      <ListRow title="Key and mode" description={describeKey(result)}>
        <View style={styles.keyPickers}>
          <TonicPicker
            mode={mode}
            value={tonic}
            onChange={value => onSelectKey({ mode, tonic: value })}
          />
          <ModePicker
            value={mode}
            onChange={value => onSelectKey({ mode: value, tonic })}
          />
        </View>
      </ListRow>
      {partSlotCount > MAX_SLOT_COUNT && (
        <StartSelector
          startIndex={result.startIndex}
          partSlotCount={partSlotCount}
          onChange={onSelectStart}
        />
      )}
      <NonShrinkingView key={result.chosenPart}>
        <WarningList warnings={result.warnings} />
        <PreviewCard result={result} />
      </NonShrinkingView>
    </>
  );
}

/** Keeps its greatest height. The sheet grows upward, so shrinking would move the controls above. */
function NonShrinkingView({ children }) {
  const [{ height }, onLayout] = useMeasuredSize();
  return (
    <View onLayout={onLayout} style={{ minHeight: Math.floor(height) }}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  keyPickers: { flexDirection: 'row', gap: 8 },
});
