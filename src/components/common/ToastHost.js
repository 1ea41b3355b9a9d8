import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useStyles } from '../../hooks/useStyles';
import { RADII } from '../../theme/metrics';
import { ListRow } from './ListRow';
import { TONE_ICONS } from './toneIcons';

const VISIBLE_DURATION_MS = 5000;

/** Keeps a toast off the buttons of a screen's header. */
const HEADER_CLEARANCE = 68;

const TOAST_CONFIG = {
  themed: ({ text1, text2, props }) =>
    text1 ? (
      <ToastCard title={text1} message={text2} tone={props.tone} />
    ) : null,
};

/** Displays the toasts of `showToast`. Mount it last, so that it stands above every overlay. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="themed"
      topOffset={insets.top + HEADER_CLEARANCE}
      visibilityTime={VISIBLE_DURATION_MS}
    />
  );
}

function ToastCard({ title, message, tone }) {
  const styles = useStyles(buildStyles);
  return (
    <View role="alert" style={styles.toast}>
      <ListRow
        icon={TONE_ICONS[tone]}
        tone={tone}
        title={title}
        description={message}
      />
    </View>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    toast: {
      backgroundColor: palette.card,
      borderColor: palette.track,
      borderRadius: RADII.card,
      borderWidth: 1,
      boxShadow: palette.overlayShadow,
      maxWidth: 440,
      paddingHorizontal: 12,
      width: '92%',
    },
  });
}
