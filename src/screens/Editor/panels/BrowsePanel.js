import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContourThumbnail } from '../../../components/ContourThumbnail';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { ThemedText } from '../../../components/common/ThemedText';
import { Touchable } from '../../../components/common/Touchable';
import {
  findDifferingSlots,
  selectMostDifferent,
} from '../../../explain/compareOptions';
import { formatPenaltyNames } from '../../../explain/describePenalty';
import { formatScore } from '../../../explain/phrases';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { useStyles } from '../../../hooks/useStyles';
import { formatCount } from '../../../music/formatCount';
import { getPitches } from '../../../music/line';
import { RADII } from '../../../theme/metrics';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'mostDifferent', label: 'Most different' },
];
const THUMBNAIL_WIDTH_RATIO = 0.45;
const THUMBNAIL_HEIGHT = 56;

/** Lists the options, marking the notes that differ from the selected line. A tap selects one. */
export function BrowsePanel({ model: { editor } }) {
  const { solution, option: selectedOption, selectOption } = editor;
  const styles = useStyles(buildStyles);
  const [filter, setFilter] = useState('all');
  const [size, handleLayout] = useMeasuredSize();
  const options =
    filter === 'all' ? solution.options : selectMostDifferent(solution.options);
  return (
    <View onLayout={handleLayout} style={styles.panel}>
      <SegmentedControl
        label="Show"
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
      <View role="radiogroup" aria-label="Options">
        {options.map(option => (
          <OptionRow
            key={option.key}
            melody={solution.project.melody}
            option={option}
            selectedOption={selectedOption}
            thumbnailWidth={Math.round(size.width * THUMBNAIL_WIDTH_RATIO)}
            onSelect={selectOption}
          />
        ))}
      </View>
    </View>
  );
}

const OptionRow = memo(function OptionRow({
  melody,
  option,
  selectedOption,
  thumbnailWidth,
  onSelect,
}) {
  const styles = useStyles(buildStyles);
  const isSelected = option === selectedOption;
  const differingSlots = findDifferingSlots(
    option.pitches,
    selectedOption.pitches,
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(option)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {thumbnailWidth > 0 && (
        <ContourThumbnail
          melodyPitches={getPitches(melody)}
          counterPitches={option.pitches}
          markedSlotIndexes={differingSlots}
          width={thumbnailWidth}
          height={THUMBNAIL_HEIGHT}
        />
      )}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <ThemedText
            variant="label"
            color={isSelected ? 'accentText' : 'text'}
          >
            {option.isKept ? 'Kept line' : `Option ${option.rank}`}
          </ThemedText>
          <ThemedText variant="captionStrong">
            {formatScore(option.score)}
          </ThemedText>
        </View>
        <ThemedText variant="caption" color="secondaryText">
          {isSelected
            ? 'Selected'
            : formatCount(
                differingSlots.length,
                'note differs',
                'notes differ',
              )}
        </ThemedText>
        <ThemedText
          variant="caption"
          color={option.penalties.length > 0 ? 'warning' : 'secondaryText'}
        >
          {formatPenaltyNames(option.penalties)}
        </ThemedText>
      </View>
    </Touchable>
  );
});

function buildStyles(palette) {
  return StyleSheet.create({
    panel: { gap: 8 },
    row: {
      alignItems: 'center',
      borderRadius: RADII.card,
      flexDirection: 'row',
      gap: 10,
      marginHorizontal: -6,
      padding: 6,
    },
    selectedRow: { backgroundColor: palette.tints.accent },
    text: { flex: 1, paddingRight: 4 },
    titleRow: {
      alignItems: 'center',
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
    },
  });
}
