import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePageLayout } from '../hooks/usePageLayout';
import { useStyles } from '../hooks/useStyles';
import { BrandMark } from './common/BrandMark';
import { IconButton } from './common/IconButton';
import { ThemedText } from './common/ThemedText';

/**
 * The frame of a screen other than the Editor. Its header shows the brand, or Back and `title` when
 * given `onBack`. A short window omits the brand header to leave the height to `children`.
 */
export function Page({ title = 'Discant', onBack, children }) {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { isShort } = usePageLayout();
  const hasHeader = Boolean(onBack) || !isShort;
  return (
    <View style={styles.page}>
      <View
        style={[
          hasHeader && styles.header,
          { paddingLeft: insets.left, paddingTop: insets.top },
        ]}
      >
        {hasHeader && (
          <View style={styles.headerRow}>
            {onBack ? (
              <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />
            ) : (
              <BrandMark />
            )}
            <ThemedText variant="header" role="heading">
              {title}
            </ThemedText>
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    page: { backgroundColor: palette.screen, flex: 1 },
    header: {
      backgroundColor: palette.card,
      borderBottomColor: palette.border,
      borderBottomWidth: 1,
    },
    headerRow: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: 12,
      minHeight: 56,
      paddingHorizontal: 16,
    },
  });
}
