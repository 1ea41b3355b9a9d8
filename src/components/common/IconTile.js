import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { TONE_COLORS } from '../../theme/colorSchemes';
import { RADII } from '../../theme/metrics';

/** A Lucide `icon` on a tinted square. `tone` is a key of `TONE_COLORS`. */
export function IconTile({ icon: Icon, tone = 'accent', size = 40 }) {
  const palette = usePalette();
  const surface = {
    backgroundColor: palette.tints[tone],
    height: size,
    width: size,
  };
  return (
    <View style={[styles.tile, surface]}>
      <Icon size={Math.round(size * 0.46)} color={palette[TONE_COLORS[tone]]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: RADII.control,
    justifyContent: 'center',
  },
});
