import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '../../context/AppearanceContext';
import mark from '../../theme/brandMark.json';

/** The Discant mark: two lines in contrary motion on a rounded square. */
export function BrandMark({ size = 32 }) {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${mark.size} ${mark.size}`}>
      <Rect
        width={mark.size}
        height={mark.size}
        rx={mark.cornerRadius}
        fill={palette.filled}
      />
      <Path
        d={mark.path}
        fill="none"
        stroke={palette.onFilled}
        strokeWidth={mark.strokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
