import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { Button } from './common/Button';
import { Card } from './common/Card';
import { IconTile } from './common/IconTile';
import { ThemedText } from './common/ThemedText';

/** Replaces `children` with a recovery screen when one of them throws while rendering. */
export function CrashBoundary({ children }) {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.screen}>
      <Card style={styles.card}>
        <IconTile icon={TriangleAlert} tone="error" size={56} />
        <ThemedText variant="header" role="heading">
          Something went wrong
        </ThemedText>
        <ThemedText color="secondaryText" style={styles.message}>
          Discant could not show this screen. Your melodies are still on this
          device.
        </ThemedText>
        <Button
          label="Back to Projects"
          icon={RotateCcw}
          variant="filled"
          onPress={() => resetErrorBoundary()}
        />
      </Card>
    </View>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    screen: {
      alignItems: 'center',
      backgroundColor: palette.screen,
      flex: 1,
      justifyContent: 'center',
      padding: 24,
    },
    card: { alignItems: 'center', gap: 12, maxWidth: 400, padding: 32 },
    message: { marginBottom: 8, textAlign: 'center' },
  });
}
