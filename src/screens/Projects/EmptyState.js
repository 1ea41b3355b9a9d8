import BookOpen from 'lucide-react-native/icons/book-open';
import {
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { ContourThumbnail } from '../../components/ContourThumbnail';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ThemedText } from '../../components/common/ThemedText';
import { usePageLayout } from '../../hooks/usePageLayout';
import { StartButtons } from './StartButtons';
import { StorageNotices } from './StorageNotices';

const MAX_CARD_WIDTH = 484;
const CARD_BORDER_WIDTH = 1;
const ILLUSTRATION_ASPECT_RATIO = 2.8;
const MAX_ILLUSTRATION_HEIGHT_RATIO = 0.2;
const ILLUSTRATION = {
  melodyPitches: [62, 65, 64, 62, 67, 65, 69, 67, 65, 64, 62],
  counterPitches: [81, 74, 76, 77, 76, 74, 72, 71, 74, 73, 74],
};

/** What the Projects tab shows when there is no project. */
export function EmptyState({ list, onNew, onImport, onChooseClassic }) {
  const { isNarrow, isShort, contentWidth, contentStyle } =
    usePageLayout(MAX_CARD_WIDTH);
  const padding = isNarrow || isShort ? 20 : 32;
  const illustrationWidth = contentWidth - 2 * (padding + CARD_BORDER_WIDTH);
  const { height } = useWindowDimensions();
  const illustrationHeight = Math.min(
    illustrationWidth / ILLUSTRATION_ASPECT_RATIO,
    height * MAX_ILLUSTRATION_HEIGHT_RATIO,
  );
  return (
    <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
      <StorageNotices list={list} />
      <Card style={[{ padding }, styles.card]}>
        {!isShort && (
          <ContourThumbnail
            {...ILLUSTRATION}
            width={illustrationWidth}
            height={illustrationHeight}
          />
        )}
        <View style={styles.group}>
          <ThemedText
            variant="pageTitle"
            role="heading"
            style={styles.centered}
          >
            No melodies yet
          </ThemedText>
          <ThemedText color="secondaryText" style={styles.centered}>
            Draw, type or import a melody, and Discant writes a second voice to
            go with it.
          </ThemedText>
        </View>
        <View style={styles.group}>
          <StartButtons onImport={onImport} onNew={onNew} />
          <Button
            label="Start from a classic melody"
            icon={BookOpen}
            variant="link"
            onPress={onChooseClassic}
            style={styles.link}
          />
        </View>
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, justifyContent: 'center' },
  card: { gap: 24, paddingBottom: 16 },
  group: { alignItems: 'center', gap: 8 },
  centered: { maxWidth: 320, textAlign: 'center' },
  link: { maxWidth: '100%', paddingHorizontal: 0 },
});
