import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useStyles } from '../../hooks/useStyles';
import { SCRIM_OPACITY } from '../../theme/colorSchemes';
import { RADII } from '../../theme/metrics';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { ThemedText } from './ThemedText';

/**
 * A centered question with Cancel and a confirm button, open while mounted.
 * Takes the props of `DialogSurface`.
 */
export function Dialog(props) {
  return (
    <Overlay label={props.title}>
      <DialogSurface {...props} />
    </Overlay>
  );
}

/**
 * The content of a `Dialog`. A dialog with a text field renders this inside its own `Overlay` and
 * keeps the text state there too, because props cross the portal one render late.
 */
export function DialogSurface({
  icon,
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}) {
  const styles = useStyles(buildStyles);
  useAndroidBack(onClose);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={styles.scrim}
      />
      <View onAccessibilityEscape={onClose} style={styles.dialog}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          contentContainerStyle={styles.content}
        >
          <View style={styles.heading}>
            {icon && (
              <IconTile icon={icon} tone={isDestructive ? 'error' : 'accent'} />
            )}
            <ThemedText variant="header" role="heading" style={styles.fill}>
              {title}
            </ThemedText>
          </View>
          {message ? (
            <ThemedText color="secondaryText">{message}</ThemedText>
          ) : null}
          {children}
          <View style={styles.actions}>
            <Button label="Cancel" onPress={onClose} style={styles.fill} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'filled'}
              onPress={onConfirm}
              style={styles.fill}
            />
          </View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    layer: {
      alignItems: 'center',
      flex: 1,
      justifyContent: 'center',
      paddingHorizontal: 24,
    },
    scrim: {
      backgroundColor: palette.scrim,
      inset: 0,
      opacity: SCRIM_OPACITY,
      position: 'absolute',
    },
    dialog: {
      backgroundColor: palette.card,
      borderRadius: RADII.sheet,
      boxShadow: palette.overlayShadow,
      flexShrink: 1,
      marginVertical: 12,
      maxWidth: 400,
      width: '100%',
    },
    content: { gap: 12, padding: 20 },
    heading: { alignItems: 'center', flexDirection: 'row', gap: 12 },
    actions: { flexDirection: 'row', gap: 8, marginTop: 4 },
    fill: { flex: 1 },
  });
}
