import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useStyles } from '../../../hooks/useStyles';
import { TOUCH_SIZE } from '../../../theme/metrics';
import { CardHeading } from './CardHeading';

/** A card with scrolling `Content` and an optional `Footer`. Both take the Editor's `model`. */
export function PanelCard({
  model,
  title,
  Content,
  Footer,
  isClosable = false,
}) {
  const styles = useStyles(buildStyles);
  return (
    <Card isFlush style={styles.card}>
      <View style={styles.heading}>
        <CardHeading title={title} />
        {isClosable && <CloseButton onClose={() => model.setPanel(null)} />}
      </View>
      {/* A new key scrolls back to the top, where a hint or a correction appears. */}
      <ScrollView
        key={`${title}:${model.practice?.assistanceKey}`}
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        <Content model={model} />
      </ScrollView>
      {Footer && (
        <View style={styles.footer}>
          <Footer model={model} />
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

function buildStyles(palette) {
  return StyleSheet.create({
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
    content: { flexGrow: 1, paddingBottom: 12, paddingHorizontal: 16 },
    footer: {
      borderTopColor: palette.border,
      borderTopWidth: 1,
      flexDirection: 'row',
      gap: 8,
      paddingHorizontal: 12,
      paddingVertical: 10,
    },
  });
}
