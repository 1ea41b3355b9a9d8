import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { usePalette } from '../../context/AppearanceContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useStyles } from '../../hooks/useStyles';
import { SCRIM_OPACITY } from '../../theme/colorSchemes';
import { MAX_SHEET_WIDTH, RADII } from '../../theme/metrics';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ThemedText } from './ThemedText';

const SHEET_PADDING = 20;

/**
 * A bottom sheet that is open while mounted. `children` scroll between the heading and `footer`.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {import('react').ReactNode} [props.footer] Laid out in a row.
 * @param {number} [props.maxContentHeight] Keeps part of the screen visible above the sheet.
 * @param {boolean} [props.isDraggable] Turn off for content with its own drag gestures.
 * @param {boolean} [props.isScrimLight] For sheets whose controls change the screen behind them.
 * @param {() => void} props.onClose Called once the user has dismissed the sheet.
 */
export function Sheet(props) {
  const { height } = useWindowDimensions();
  // The library positions a sheet only when its content resizes, so a rotation remounts it.
  return (
    <Overlay label={props.title}>
      <SheetSurface key={height} {...props} />
    </Overlay>
  );
}

function SheetSurface({
  title,
  subtitle,
  footer,
  maxContentHeight,
  isDraggable = true,
  isScrimLight = false,
  onClose,
  children,
}) {
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  const { width } = useWindowDimensions();
  const sheetRef = useRef(null);
  const handleClose = useStableCallback(() => onClose());
  const hideSheet = () => sheetRef.current.hide();

  useEffect(() => {
    sheetRef.current.show();
  }, []);
  useAndroidBack(hideSheet);

  return (
    <ActionSheet
      ref={sheetRef}
      isModal={false}
      closeOnPressBack={false}
      gestureEnabled={isDraggable}
      disableElevation
      overlayColor={palette.scrim}
      defaultOverlayOpacity={isScrimLight ? SCRIM_OPACITY / 4 : SCRIM_OPACITY}
      backdropProps={{ accessible: false, focusable: false, tabIndex: -1 }}
      containerStyle={{
        ...styles.sheet,
        width: Math.min(width, MAX_SHEET_WIDTH),
      }}
      indicatorStyle={styles.handle}
      onClose={handleClose}
    >
      <View
        onAccessibilityEscape={hideSheet}
        style={[styles.heading, !isDraggable && styles.headingWithoutHandle]}
      >
        <View style={styles.titles}>
          <ThemedText variant="header" role="heading" numberOfLines={2}>
            {title}
          </ThemedText>
          {subtitle ? (
            <ThemedText
              variant="caption"
              color="secondaryText"
              numberOfLines={2}
            >
              {subtitle}
            </ThemedText>
          ) : null}
        </View>
        <IconButton
          label="Close"
          icon={X}
          variant="plain"
          onPress={hideSheet}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.scroller, { maxHeight: maxContentHeight }]}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </ActionSheet>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    sheet: {
      backgroundColor: palette.card,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      boxShadow: palette.overlayShadow,
    },
    handle: {
      backgroundColor: palette.track,
      height: 5,
      marginBottom: 0,
      marginTop: 8,
      width: 40,
    },
    heading: {
      alignItems: 'center',
      flexDirection: 'row',
      paddingLeft: SHEET_PADDING,
      paddingRight: 8,
      paddingVertical: 8,
    },
    headingWithoutHandle: { paddingTop: 16 },
    titles: { flex: 1 },
    scroller: { flexGrow: 0, flexShrink: 1 },
    content: { paddingBottom: 16, paddingHorizontal: SHEET_PADDING },
    footer: {
      borderTopColor: palette.border,
      borderTopWidth: StyleSheet.hairlineWidth,
      flexDirection: 'row',
      gap: 8,
      paddingBottom: 16,
      paddingHorizontal: SHEET_PADDING,
      paddingTop: 12,
    },
  });
}
