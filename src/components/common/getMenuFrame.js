import { clamp } from '../../music/math';

const WINDOW_MARGIN = 8;
const ANCHOR_GAP = 4;

/**
 * The `{ left, top, width, height }` of a popover: below `anchor` if it fits and otherwise above,
 * aligned with the anchor's edge that is nearer the window's, and always inside the safe area.
 */
export function getMenuFrame({ anchor, width, height, windowSize, insets }) {
  const minTop = insets.top + WINDOW_MARGIN;
  const maxBottom = windowSize.height - insets.bottom - WINDOW_MARGIN;
  const visibleHeight = Math.min(height, maxBottom - minTop);
  const topBelow = anchor.y + anchor.height + ANCHOR_GAP;
  const topAbove = anchor.y - ANCHOR_GAP - visibleHeight;
  const top =
    topBelow + visibleHeight <= maxBottom
      ? topBelow
      : Math.max(topAbove, minTop);

  const isOnLeft = anchor.x + anchor.width / 2 < windowSize.width / 2;
  const alignedLeft = isOnLeft ? anchor.x : anchor.x + anchor.width - width;
  const left = clamp(
    alignedLeft,
    insets.left + WINDOW_MARGIN,
    windowSize.width - insets.right - WINDOW_MARGIN - width,
  );
  return { left, top, width, height: visibleHeight };
}
