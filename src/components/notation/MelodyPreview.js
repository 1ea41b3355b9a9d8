import { PixelRatio, StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { getMelodyNotes } from '../../music/ficta';
import { formatNoteName } from '../../music/note';
import { engraveMelody } from '../../notation/engraveMelody';
import { Engraving } from './Engraving';

function describeMelody(project) {
  return getMelodyNotes(project)
    .map(note => (note === null ? 'rest' : formatNoteName(note)))
    .join(', ');
}

/**
 * The melody on one staff, wrapped to the available width.
 * @param {{ project: { mode, tonic, musicaFicta, melody } }} props
 */
export function MelodyPreview({ project }) {
  const [size, onLayout] = useMeasuredSize();
  const width = Math.floor(size.width);
  const systems =
    width > 0
      ? engraveMelody({ project, width, pixelRatio: PixelRatio.get() })
      : [];

  return (
    <View
      accessible
      role="img"
      aria-label={`Notation: ${describeMelody(project)}`}
      onLayout={onLayout}
      style={styles.preview}
    >
      {systems.map(({ layers, height }, systemIndex) => (
        <Engraving
          key={systemIndex}
          layers={layers}
          width={width}
          height={height}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'stretch', minHeight: 56 },
});
