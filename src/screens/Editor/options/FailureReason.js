import { StyleSheet, View } from 'react-native';
import { Pill } from '../../../components/common/Pill';
import { ThemedText } from '../../../components/common/ThemedText';
import { TONE_ICONS } from '../../../components/common/toneIcons';
import { describeFailure } from '../../../explain/describeFailure';

/** The reason chip and the line beneath it. It is a calm prompt while the melody is unfinished. */
export function FailureReason({ editor, isCompact = false }) {
  const { solution, isEndingUnfinished } = editor;
  const { reason, summary, elaboration } = describeFailure(
    solution.project,
    solution,
  );
  const tone =
    solution.status === 'tooShort' || isEndingUnfinished ? 'accent' : 'error';
  return (
    <View
      testID={`reason-${tone}`}
      style={isCompact ? styles.compactReason : styles.reason}
    >
      <Pill label={reason} icon={TONE_ICONS[tone]} tone={tone} />
      <ThemedText
        variant="caption"
        color="secondaryText"
        numberOfLines={isCompact ? 1 : undefined}
        style={styles.detail}
      >
        {isCompact ? summary : `${summary} ${elaboration}`}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  reason: { alignItems: 'flex-start', gap: 6 },
  compactReason: { alignItems: 'flex-start', gap: 2 },
  detail: { alignSelf: 'stretch' },
});
