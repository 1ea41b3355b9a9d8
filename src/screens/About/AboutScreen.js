import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { version } from '../../../package.json';
import { Page } from '../../components/Page';
import { PageSection } from '../../components/PageSection';
import { BrandMark } from '../../components/common/BrandMark';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Pill } from '../../components/common/Pill';
import { ThemedText } from '../../components/common/ThemedText';
import licenses from '../../constants/licenses.json';
import { usePageLayout } from '../../hooks/usePageLayout';
import { LicenseRow } from './LicenseRow';

function renderCredit(credit, index) {
  return (
    <LicenseRow key={credit.name} credit={credit} hasDivider={index > 0} />
  );
}

/** The app's version, and the credits and licenses of everything that it bundles. */
export function AboutScreen() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { contentStyle } = usePageLayout();
  const paddingBottom = contentStyle.paddingVertical + insets.bottom;
  return (
    <Page title="About" onBack={() => navigation.goBack()}>
      <ScrollView contentContainerStyle={[contentStyle, { paddingBottom }]}>
        <Card style={styles.brand}>
          <BrandMark size={64} />
          <View style={styles.name}>
            <ThemedText variant="pageTitle">Discant</ThemedText>
            <Pill label={`Version ${version}`} tone="accent" />
          </View>
          <ThemedText color="secondaryText" style={styles.description}>
            Discant is the medieval name for a second voice written note against
            note. The app composes one for your melody, entirely on this device.
          </ThemedText>
        </Card>
        <PageSection title="Type, sound and music">
          {licenses.assets.map(renderCredit)}
          <ListRow
            title="Gradus ad Parnassum"
            description="The classic melodies, by Johann Joseph Fux (1725), from the transcription by Mark Gotham and Jay Wilson"
            hasDivider
          >
            <Pill label="Public domain" />
          </ListRow>
        </PageSection>
        <PageSection title="Open-source libraries">
          {licenses.libraries.map(renderCredit)}
        </PageSection>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: 14, paddingVertical: 28 },
  name: { alignItems: 'center', gap: 6 },
  description: { maxWidth: 400, textAlign: 'center' },
});
