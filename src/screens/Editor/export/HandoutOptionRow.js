import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { ContourThumbnail } from '../../../components/ContourThumbnail';
import { ListRow } from '../../../components/common/ListRow';
import { usePalette } from '../../../context/AppearanceContext';
import { formatScore } from '../../../explain/phrases';
import { useStyles } from '../../../hooks/useStyles';
import { getPitches } from '../../../music/line';
import { MAX_SHEET_WIDTH } from '../../../theme/metrics';

/** The thumbnail's share of the sheet's width. */
const THUMBNAIL_WIDTH_RATIO = 0.46;
const THUMBNAIL_HEIGHT = 56;

/** A checkbox for one option, with its score and contour. `onToggle` receives the option's key. */
export const HandoutOptionRow = memo(function HandoutOptionRowContent({
  melody,
  option,
  isChecked,
  onToggle,
}) {
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  const sheetWidth = Math.min(useWindowDimensions().width, MAX_SHEET_WIDTH);
  const title = `Option ${option.rank}`;
  const description = `Score ${formatScore(option.score)}${option.isKept ? ' · Kept' : ''}`;
  return (
    <ListRow
      hasDivider
      role="checkbox"
      aria-checked={isChecked}
      aria-label={`${title}, ${description}`}
      title={title}
      titleColor={isChecked ? 'accentText' : 'text'}
      description={description}
      onPress={() => onToggle(option.key)}
      style={styles.row}
    >
      <ContourThumbnail
        melodyPitches={getPitches(melody)}
        counterPitches={option.pitches}
        width={Math.round(sheetWidth * THUMBNAIL_WIDTH_RATIO)}
        height={THUMBNAIL_HEIGHT}
      />
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && (
          <Check size={16} strokeWidth={3} color={palette.onFilled} />
        )}
      </View>
    </ListRow>
  );
});

function buildStyles(palette) {
  return StyleSheet.create({
    row: { paddingVertical: 8 },
    box: {
      alignItems: 'center',
      borderColor: palette.switchTrack,
      borderRadius: 7,
      borderWidth: 2,
      height: 24,
      justifyContent: 'center',
      marginLeft: 4,
      width: 24,
    },
    checkedBox: {
      backgroundColor: palette.filled,
      borderColor: palette.filled,
    },
  });
}
