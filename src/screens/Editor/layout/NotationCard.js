import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Card } from '../../../components/common/Card';
import { ScoreView } from '../../../components/notation/ScoreView';
import { useSettings } from '../../../context/SettingsContext';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { ColumnBands } from '../grid/ColumnBands';
import { useScrollGesture } from '../grid/useScrollGesture';

/** The notation preview, at most `maxScoreHeight` high and centered in its card. A drag scrolls it. */
export function NotationCard({ model, columns, xAxis, maxScoreHeight, style }) {
  const { editor, practice, voices, findings, playback } = model;
  const { notationValue } = useSettings().settings;
  const [size, handleLayout] = useMeasuredSize();
  const scrollGesture = useScrollGesture({ xAxis });
  return (
    <Card isFlush style={style}>
      <ColumnBands
        highlight={findings.highlight}
        playhead={playback.playhead}
        columns={columns}
        scrollX={xAxis.offset}
      />
      <GestureDetector gesture={scrollGesture}>
        <View testID="notation" onLayout={handleLayout} style={styles.surface}>
          {size.height > 0 && (
            <ScoreView
              project={voices.projectFields}
              counterPitches={voices.counterPitches}
              notationValue={notationValue}
              width={size.width}
              height={Math.min(size.height, maxScoreHeight)}
              gutterWidth={columns.gutterWidth}
              columnWidth={columns.columnWidth}
              scrollX={xAxis.offset}
              isCounterDimmed={editor.displayStatus === 'solving' && !practice}
            />
          )}
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  surface: { inset: 0, justifyContent: 'center', position: 'absolute' },
});
