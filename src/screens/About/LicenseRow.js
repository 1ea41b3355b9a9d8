import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/common/ListRow';
import { Pill } from '../../components/common/Pill';
import { ThemedText } from '../../components/common/ThemedText';
import { usePalette } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { RADII } from '../../theme/metrics';

/**
 * One credit, which expands to show its license text.
 * @param {{ credit: { name: string, description?: string, licenseId: string, text: string } }} props
 */
export function LicenseRow({ credit, hasDivider }) {
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <>
      <ListRow
        title={credit.name}
        description={credit.description}
        hasDivider={hasDivider}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Pill label={credit.licenseId} />
        <Chevron size={18} color={palette.secondaryText} />
      </ListRow>
      {isExpanded && (
        <View style={styles.license}>
          <ThemedText variant="caption" color="secondaryText" selectable>
            {credit.text}
          </ThemedText>
        </View>
      )}
    </>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    license: {
      backgroundColor: palette.control,
      borderRadius: RADII.control,
      marginBottom: 12,
      padding: 14,
    },
  });
}
