import { engraveSlot } from './engraveSlot';
import {
  FINAL_BARLINE_WIDTH,
  engraveBarline,
  engraveFinalBarline,
  engraveStaffLines,
} from './staffLines';

/**
 * Engraves consecutive `bars` of `staff`, on staff lines that start at x = 0.
 * @param {(slotIndex: number) => number} getSlotLeft The x coordinate at which a slot starts.
 * @returns {{ lines: Shape[], finalBarline: Shape[], notes: Shape[] }}
 */
export function engraveBars(staff, bars, getSlotLeft, notationValue) {
  const finalBar = staff.bars.at(-1);
  const getBarRight = bar => getSlotLeft(bar.at(-1).slotIndex + 1);
  const end = getBarRight(bars.at(-1));

  const slots = bars.flat().map(slot => {
    const left = getSlotLeft(slot.slotIndex);
    const right = getSlotLeft(slot.slotIndex + 1);
    const barlineWidth = slot === finalBar.at(-1) ? FINAL_BARLINE_WIDTH : 0;
    const center = (left + right) / 2;
    const column = { left, center, right: right - barlineWidth };
    return engraveSlot(staff, slot, column, notationValue);
  });
  const barlines = bars
    .filter(bar => bar !== finalBar)
    .map(bar => engraveBarline(staff, getBarRight(bar)));

  return {
    lines: [
      ...engraveStaffLines(staff, 0, end),
      ...barlines,
      ...slots.flatMap(slot => slot.ledgerLines),
    ],
    finalBarline: bars.includes(finalBar)
      ? engraveFinalBarline(staff, end)
      : [],
    notes: slots.flatMap(slot => slot.symbols),
  };
}
