import { clamp } from '../music/math';
import {
  MIDDLE_LINE_POSITION,
  TOP_LINE_POSITION,
  getStaffPosition,
} from './clefs';
import { createGlyph, createRectangle, getGlyphWidth } from './shapes';
import { engraveHorizontalLine, getPositionY } from './staffLines';

const NOTE_VALUES = {
  whole: {
    noteheadName: 'noteheadWhole',
    hasStem: false,
    restName: 'restWhole',
    restPosition: 6,
  },
  half: {
    noteheadName: 'noteheadHalf',
    hasStem: true,
    restName: 'restHalf',
    restPosition: 4,
  },
};

const ACCIDENTAL_GLYPH_NAMES = {
  '-2': 'accidentalDoubleFlat',
  '-1': 'accidentalFlat',
  0: 'accidentalNatural',
  1: 'accidentalSharp',
  2: 'accidentalDoubleSharp',
};

const ACCIDENTAL_GAP = 0.36;
const LEDGER_LINE_EXTENSION = 0.32;
const COLUMN_PADDING = 0.2;
const STEM_LENGTH = 3.5;
const STEM_THICKNESS = 0.13;

/** Vertical distance from the center of a half notehead to where its stem joins it. */
const STEM_ANCHOR_OFFSET = 0.168;

/** Stems point down from the middle line upward, and always reach the middle line. */
function engraveStem(staff, position, notehead) {
  const y = getPositionY(staff, position);
  const middleY = getPositionY(staff, MIDDLE_LINE_POSITION);
  if (position < MIDDLE_LINE_POSITION) {
    return createRectangle('stem', {
      left: notehead.right - STEM_THICKNESS,
      top: Math.min(y - STEM_LENGTH, middleY),
      right: notehead.right,
      bottom: y - STEM_ANCHOR_OFFSET,
    });
  }
  return createRectangle('stem', {
    left: notehead.left,
    top: y + STEM_ANCHOR_OFFSET,
    right: notehead.left + STEM_THICKNESS,
    bottom: Math.max(y + STEM_LENGTH, middleY),
  });
}

function getLedgerPositions(notePosition) {
  const positions = [];
  for (let position = -2; position >= notePosition; position -= 2) {
    positions.push(position);
  }
  const firstPositionAbove = TOP_LINE_POSITION + 2;
  for (
    let position = firstPositionAbove;
    position <= notePosition;
    position += 2
  ) {
    positions.push(position);
  }
  return positions;
}

function engraveNote(staff, { note, accidental }, column, noteValue) {
  const position = getStaffPosition(staff.clef, note.step);
  const y = getPositionY(staff, position);
  const width = getGlyphWidth(noteValue.noteheadName);
  const accidentalName = ACCIDENTAL_GLYPH_NAMES[accidental];
  const leadingWidth = accidentalName
    ? getGlyphWidth(accidentalName) + ACCIDENTAL_GAP
    : LEDGER_LINE_EXTENSION;
  // The notehead leaves the center only to clear a barline.
  const left = clamp(
    column.center - width / 2,
    column.left + COLUMN_PADDING + leadingWidth,
    column.right - COLUMN_PADDING - LEDGER_LINE_EXTENSION - width,
  );

  const notehead = createGlyph(noteValue.noteheadName, left, y);
  const symbols = [notehead];
  if (noteValue.hasStem) {
    symbols.push(engraveStem(staff, position, notehead));
  }
  if (accidentalName) {
    symbols.push(createGlyph(accidentalName, left - leadingWidth, y));
  }
  const ledgerLines = getLedgerPositions(position).map(ledgerPosition =>
    engraveHorizontalLine('ledgerLine', staff, {
      position: ledgerPosition,
      left: notehead.left - LEDGER_LINE_EXTENSION,
      right: notehead.right + LEDGER_LINE_EXTENSION,
    }),
  );
  return { symbols, ledgerLines };
}

function engraveRest(staff, column, { restName, restPosition }) {
  const left = column.center - getGlyphWidth(restName) / 2;
  return createGlyph(restName, left, getPositionY(staff, restPosition));
}

/**
 * The note or rest of one slot, as `{ symbols, ledgerLines }`.
 * @param {{ left: number, center: number, right: number }} column
 */
export function engraveSlot(staff, slot, column, notationValue) {
  const noteValue = NOTE_VALUES[notationValue];
  if (slot.note !== null) {
    return engraveNote(staff, slot, column, noteValue);
  }
  const symbols = slot.isRest ? [engraveRest(staff, column, noteValue)] : [];
  return { symbols, ledgerLines: [] };
}
