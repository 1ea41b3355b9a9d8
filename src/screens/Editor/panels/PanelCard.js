import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { TOUCH_SIZE } from '../../../theme/metrics';
import { PracticeActions } from '../practice/PracticeActions';
import { CardHeading } from './CardHeading';
import { PANELS } from './panelDefinitions';

/** The scrolling card of the Explain, Browse or Practice `panel`. */
export function PanelCard({ model, panel }) {
  const { title, Content } = PANELS[panel];
  const isPractice = panel === 'practice';
  return (
    <Card isFlush style={styles.card}>
      <View style={styles.heading}>
        <CardHeading title={title} />
        {!isPractice && <CloseButton onClose={() => model.setPanel(null)} />}
      </View>
      {/* A new key scrolls back to the top, where a hint or a correction appears. */}
      <ScrollView
        key={`${panel}:${model.practice?.assistanceKey}`}
        contentContainerStyle={styles.content}
      >
        <Content model={model} />
      </ScrollView>
      {isPractice && (
        <View style={styles.footer}>
          <PracticeActions model={model} />
        </View>
      )}
    </Card>
  );
}

function CloseButton({ onClose }) {
  useAndroidBack(onClose);
  return (
    <IconButton label="Close" icon={X} variant="plain" onPress={onClose} />
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 2,
    minHeight: TOUCH_SIZE,
    paddingLeft: 16,
    paddingRight: 2,
  },
  content: { paddingBottom: 12, paddingHorizontal: 16 },
  footer: { flexDirection: 'row', gap: 8, padding: 16, paddingTop: 12 },
});
