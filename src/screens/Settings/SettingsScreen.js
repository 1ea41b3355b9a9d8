import { ScrollView } from 'react-native';
import { Page } from '../../components/Page';
import { ThemedText } from '../../components/common/ThemedText';
import { usePageLayout } from '../../hooks/usePageLayout';
import { DataSection } from './DataSection';
import { DefaultsSection } from './DefaultsSection';
import { PresentationSection } from './PresentationSection';

/** The Settings tab. Each change applies and is saved at once. */
export function SettingsScreen() {
  const { contentStyle } = usePageLayout();
  return (
    <Page>
      <ScrollView contentContainerStyle={contentStyle}>
        <ThemedText variant="pageTitle" role="heading">
          Settings
        </ThemedText>
        <DefaultsSection />
        <PresentationSection />
        <DataSection />
      </ScrollView>
    </Page>
  );
}
