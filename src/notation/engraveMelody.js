import { createKey } from '../music/key';
import { getBalancedChunkSize, splitIntoChunks } from './chunks';
import { engraveBars } from './engraveBars';
import { engraveClefAndKey, getClefAndKeyWidth } from './signatures';
import { STAFF_HEIGHT, positionStaff, roundToPixel } from './staffLines';
import { getStaffMargins } from './verticalLayout';
import { buildMelodyStaff } from './writtenScore';

// In points.
const STAFF_SPACE = 8;
const COMPACT_STAFF_SPACE = 6.5;
const COMPACT_MAX_WIDTH = 400;

// In staff spaces.
/** Holds a sharp and a whole note on a ledger line. */
const MIN_COLUMN_WIDTH = 3.8;
const VERTICAL_PADDING = 0.25;

/**
 * Engraves the melody alone in whole notes, wrapped evenly into systems of `width` points.
 * @returns {{ height: number, layers: import('./shapes').Layer[] }[]} One entry for each system.
 */
export function engraveMelody({ project, width, pixelRatio }) {
  const key = createKey(project);
  const writtenStaff = buildMelodyStaff(project, 'whole');
  const staffSpace =
    width > COMPACT_MAX_WIDTH ? STAFF_SPACE : COMPACT_STAFF_SPACE;
  const pixelsPerSpace = Math.round(staffSpace * pixelRatio);
  const scale = pixelsPerSpace / pixelRatio;

  const barsLeft = getClefAndKeyWidth(key);
  const barsWidth = Math.floor(width * pixelRatio) / pixelsPerSpace - barsLeft;
  const barsPerSystem = getBalancedChunkSize(
    writtenStaff.bars.length,
    Math.max(Math.floor(barsWidth / MIN_COLUMN_WIDTH), 1),
  );

  return splitIntoChunks(writtenStaff.bars, barsPerSystem).map(bars => {
    const [[firstSlot]] = bars;
    const margins = getStaffMargins({ clef: writtenStaff.clef, bars });
    const top = VERTICAL_PADDING + margins.above;
    const height = top + STAFF_HEIGHT + margins.below + VERTICAL_PADDING;
    const staff = positionStaff(writtenStaff, top, pixelsPerSpace);
    const columnWidth = barsWidth / bars.length;
    const getSlotLeft = slotIndex =>
      roundToPixel(
        barsLeft + (slotIndex - firstSlot.slotIndex) * columnWidth,
        pixelsPerSpace,
      );
    const { lines, finalBarline, notes } = engraveBars(
      staff,
      bars,
      getSlotLeft,
      'whole',
    );
    const symbols = [...engraveClefAndKey(staff, key, 0), ...finalBarline];
    return {
      height: Math.ceil(height * scale),
      layers: [
        { name: 'staff', scale, shapes: lines },
        { name: 'symbols', scale, shapes: symbols },
        { name: 'melody', scale, shapes: notes },
      ],
    };
  });
}
