import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileMusic from 'lucide-react-native/icons/file-music';
import KeyboardMusic from 'lucide-react-native/icons/keyboard-music';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { StyleSheet } from 'react-native';
import { ThemedText } from '../../../components/common/ThemedText';
import { EXPORT_FORMATS } from '../../../formats/encode/exportFormats';
import { ExportRow } from './ExportRow';

const FORMAT_CHOICES = [
  {
    format: 'midi',
    icon: KeyboardMusic,
    name: 'MIDI',
    description: 'Two tracks, for audio workstations',
  },
  {
    format: 'musicxml',
    icon: FileMusic,
    name: 'MusicXML',
    description: 'Two staves, for notation programs',
  },
  {
    format: 'mxl',
    icon: FileArchive,
    name: 'Compressed MusicXML',
    description: 'The same score in a smaller file',
  },
];

/** The three file formats, then the handout and the worksheet. */
export function ExportChoices({
  hasOptions,
  activeTaskId,
  onChooseFormat,
  onChooseHandout,
  onChooseWorksheet,
}) {
  const isBusy = activeTaskId !== null;
  return (
    <>
      <SectionLabel>Both voices</SectionLabel>
      {FORMAT_CHOICES.map(({ format, icon, name, description }) => (
        <ExportRow
          key={format}
          icon={icon}
          title={`${name} (${EXPORT_FORMATS[format].extension})`}
          description={description}
          isBusy={activeTaskId === format}
          disabled={isBusy}
          onPress={() => onChooseFormat(format)}
        />
      ))}
      <SectionLabel>To print from a notation program</SectionLabel>
      {hasOptions && (
        <ExportRow
          icon={ListChecks}
          tone="warning"
          title="Handout"
          description="Several options, with interval numbers"
          trailingIcon={ChevronRight}
          disabled={isBusy}
          onPress={onChooseHandout}
        />
      )}
      <ExportRow
        icon={PencilLine}
        tone="warning"
        title="Worksheet"
        description="The melody, with an empty staff to fill in"
        isBusy={activeTaskId === 'worksheet'}
        disabled={isBusy}
        onPress={onChooseWorksheet}
      />
    </>
  );
}

function SectionLabel({ children }) {
  return (
    <ThemedText
      variant="overline"
      color="secondaryText"
      role="heading"
      style={styles.label}
    >
      {children}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: 8, marginTop: 12 },
});
