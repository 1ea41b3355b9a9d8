import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Card } from '../../../components/common/Card';
import { useStyles } from '../../../hooks/useStyles';
import { EntryRow } from '../entry/EntryRow';
import { useTypeEntry } from '../entry/TypeEntryContext';
import { OptionBar } from '../options/OptionBar';
import { OptionRatios } from '../options/OptionRatios';
import { PracticeBar } from '../practice/PracticeBar';
import { TransportBar } from '../transport/TransportBar';

const SAFE_EDGES = ['bottom', 'left', 'right'];

function ResultBar({ model }) {
  return model.practice ? (
    <PracticeBar model={model} />
  ) : (
    <OptionBar model={model} />
  );
}

/** The transport along the bottom of the window, with the option bar if `hasResult`. */
export function BottomBar({ model, hasResult }) {
  const styles = useStyles(buildStyles);
  return (
    <SafeAreaView edges={SAFE_EDGES} style={styles.bottomBar}>
      <View style={styles.groups}>
        {hasResult && (
          <View style={styles.group}>
            <ResultBar model={model} />
          </View>
        )}
        <View style={styles.group}>
          <TransportBar playback={model.playback} />
        </View>
      </View>
    </SafeAreaView>
  );
}

/** The field, option bar and transport beside the workspace, which gives a phone on its side the most rows. */
export function SideBar({ model, isKeyboardUp }) {
  const styles = useStyles(buildStyles);
  const { editor, practice } = model;
  const entry = useTypeEntry();
  const hasRatios =
    !practice &&
    editor.displayStatus === 'solved' &&
    !entry.isTyping &&
    !entry.error;
  return (
    <View style={styles.sideBar}>
      <Card isFlush>
        <EntryRow model={model} isNarrow />
      </Card>
      {!isKeyboardUp && (
        <Card isFlush style={styles.controls}>
          <View style={styles.ratios}>
            {hasRatios && (
              <OptionRatios
                project={editor.solution.project}
                pitches={editor.option.pitches}
              />
            )}
          </View>
          <ResultBar model={model} />
          <TransportBar playback={model.playback} />
        </Card>
      )}
    </View>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    bottomBar: {
      backgroundColor: palette.card,
      borderTopColor: palette.border,
      borderTopWidth: 1,
    },
    groups: {
      columnGap: 24,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      paddingHorizontal: 12,
      paddingVertical: 8,
      rowGap: 8,
    },
    group: {
      flexBasis: 336,
      flexGrow: 1,
      flexShrink: 1,
      justifyContent: 'center',
      maxWidth: 440,
    },
    sideBar: { gap: 8, width: 344 },
    controls: { flex: 1, gap: 8, padding: 8 },
    ratios: {
      flex: 1,
      justifyContent: 'center',
      overflow: 'hidden',
      paddingHorizontal: 8,
    },
  });
}
