import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TABLET_MIN_WIDTH } from '../theme/metrics';

const DEFAULT_MAX_CONTENT_WIDTH = 700;
const SHORT_WINDOW_HEIGHT = 500;

/**
 * The centered column of a `Page`. `contentStyle` goes on the content container of its scroll view,
 * so that the margins scroll too.
 * @returns {{ isNarrow: boolean, isShort: boolean, contentWidth: number, contentStyle: object }}
 */
export function usePageLayout(maxContentWidth = DEFAULT_MAX_CONTENT_WIDTH) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isNarrow = width < TABLET_MIN_WIDTH;
  const isShort = height < SHORT_WINDOW_HEIGHT;
  const margin = isNarrow || isShort ? 16 : 28;
  const sideMargin = margin + Math.max(insets.left, insets.right);
  const contentWidth = Math.min(width - 2 * sideMargin, maxContentWidth);
  const contentStyle = {
    flexGrow: 1,
    paddingHorizontal: (width - contentWidth) / 2,
    paddingVertical: margin,
  };
  return { isNarrow, isShort, contentWidth, contentStyle };
}
