import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Music from 'lucide-react-native/icons/music';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { ThemedText } from '../../components/common/ThemedText';
import { usePalette } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { formatCount } from '../../music/formatCount';

/** A longer list is collapsed to its selection, so that the preview stays in view. */
const MAX_INLINE_PART_COUNT = 4;
const PAGE_SIZE = 50;

function describePart({ noteCount, isMonophonic }) {
  return formatCount(noteCount, 'note') + (isMonophonic ? '' : ', with chords');
}

/** Numbers the repeats of a name: "Piano", "Piano (2)". */
function numberRepeatedNames(parts) {
  const countsByName = new Map();
  return parts.map(part => {
    const count = (countsByName.get(part.name) ?? 0) + 1;
    countsByName.set(part.name, count);
    return count > 1 ? { ...part, name: `${part.name} (${count})` } : part;
  });
}

/** Lists the parts of a file, and chooses one if there are several. */
export function PartSelector({ parts: fileParts, selectedIndex, onSelect }) {
  const parts = numberRepeatedNames(fileParts);
  const styles = useStyles(buildStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const hasChoice = parts.length > 1;
  const isListShown =
    hasChoice && (isExpanded || parts.length <= MAX_INLINE_PART_COUNT);

  function handleSelect(index) {
    setIsExpanded(false);
    if (index !== selectedIndex) {
      onSelect(index);
    }
  }

  return (
    <View style={styles.section}>
      <ThemedText variant="overline" color="secondaryText" style={styles.label}>
        Part
      </ThemedText>
      {isListShown ? (
        <PartList
          parts={parts}
          selectedIndex={selectedIndex}
          onSelect={handleSelect}
        />
      ) : (
        <PartRow part={parts[selectedIndex]}>
          {hasChoice && (
            <Button
              label="Change"
              aria-label="Change part"
              icon={ChevronDown}
              onPress={() => setIsExpanded(true)}
              style={styles.changeButton}
            />
          )}
        </PartRow>
      )}
    </View>
  );
}

function PartList({ parts, selectedIndex, onSelect }) {
  const palette = usePalette();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <View role="radiogroup" aria-label="Part">
        {parts.slice(0, visibleCount).map((part, index) => {
          const isSelected = index === selectedIndex;
          return (
            <PartRow
              key={index}
              part={part}
              role="radio"
              aria-checked={isSelected}
              tone={isSelected ? 'accent' : 'neutral'}
              titleColor={isSelected ? 'accentText' : 'text'}
              onPress={() => onSelect(index)}
            >
              {isSelected && <Check size={20} color={palette.accentText} />}
            </PartRow>
          );
        })}
      </View>
      {visibleCount < parts.length && (
        <Button
          label="Show more parts"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

function PartRow({ part, ...rowProps }) {
  return (
    <ListRow
      hasDivider
      icon={Music}
      title={part.name}
      description={describePart(part)}
      {...rowProps}
    />
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    section: {
      borderBottomColor: palette.border,
      borderBottomWidth: StyleSheet.hairlineWidth,
    },
    label: { marginBottom: 8, marginTop: 4 },
    changeButton: { flexDirection: 'row-reverse', gap: 6, paddingRight: 10 },
  });
}
