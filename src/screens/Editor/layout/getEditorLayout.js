import { clamp } from '../../../music/math';
import { TABLET_MIN_WIDTH } from '../../../theme/metrics';
import { MAX_FONT_SCALE } from '../../../theme/textVariants';

/**
 * @typedef {object} EditorLayout
 * @property {'sidePanel' | 'cardRow' | 'bottomBar' | 'sideBar'} arrangement Where the option and transport controls are.
 * @property {'firstRow' | 'secondRow' | 'sheet'} keyControlsLocation
 * @property {boolean} hasPaneSwitch The grid and the notation are shown one at a time.
 * @property {boolean} hasTallOptionCard
 * @property {boolean} hasTransportCard
 * @property {boolean} hasHeaderActivitySwitch
 * @property {boolean} hasExportLabel
 * @property {boolean} isNarrow
 * @property {number} notationHeight
 * @property {number} gap Space around and between cards.
 */

const SIDE_PANEL_MIN_WIDTH = 1000;
const BOTH_PANES_MIN_HEIGHT = 500;
const CARD_ROW_MIN_HEIGHT = 900;
const TALL_OPTION_CARD_MIN_HEIGHT = 690;
const TRANSPORT_CARD_MIN_HEIGHT = 790;

const NOTATION_HEIGHT_RATIOS = {
  sidePanel: 0.24,
  cardRow: 0.17,
  bottomBar: 0.19,
  sideBar: 0.55,
};
const MIN_NOTATION_HEIGHT = 130;
const MAX_NOTATION_HEIGHT = 240;

// Widths at a font scale of 1.
const KEY_CONTROLS_WIDTH = 670;
const TITLE_AND_BUTTONS_WIDTH = 330;
const EXPORT_LABEL_WIDTH = 100;
const SWITCH_WIDTH = 160;

function getArrangement(width, height) {
  if (height < BOTH_PANES_MIN_HEIGHT) {
    return width < TABLET_MIN_WIDTH ? 'bottomBar' : 'sideBar';
  }
  if (width >= SIDE_PANEL_MIN_WIDTH) {
    return 'sidePanel';
  }
  return width >= TABLET_MIN_WIDTH && height >= CARD_ROW_MIN_HEIGHT
    ? 'cardRow'
    : 'bottomBar';
}

function getKeyControlsLocation(arrangement, spareWidth) {
  if (arrangement === 'sidePanel' && spareWidth >= TITLE_AND_BUTTONS_WIDTH) {
    return 'firstRow';
  }
  return arrangement === 'cardRow' && spareWidth >= 0 ? 'secondRow' : 'sheet';
}

/**
 * Chooses the layout from the window, so that rotation and split view work.
 * @returns {EditorLayout}
 */
export function getEditorLayout({ width, height, fontScale }) {
  const textScale = clamp(fontScale, 1, MAX_FONT_SCALE);
  const arrangement = getArrangement(width, height);
  const spareWidth = width - KEY_CONTROLS_WIDTH * textScale;
  const keyControlsLocation = getKeyControlsLocation(arrangement, spareWidth);
  const hasPaneSwitch = height < BOTH_PANES_MIN_HEIGHT;
  const isCompact = arrangement === 'bottomBar' || arrangement === 'sideBar';
  const isFirstRowFull =
    keyControlsLocation === 'firstRow' &&
    spareWidth < TITLE_AND_BUTTONS_WIDTH + EXPORT_LABEL_WIDTH;
  return {
    arrangement,
    keyControlsLocation,
    hasPaneSwitch,
    hasTallOptionCard: height >= TALL_OPTION_CARD_MIN_HEIGHT,
    hasTransportCard: height >= TRANSPORT_CARD_MIN_HEIGHT * textScale,
    hasHeaderActivitySwitch:
      arrangement !== 'sidePanel' &&
      width >=
        TABLET_MIN_WIDTH + (hasPaneSwitch ? SWITCH_WIDTH * textScale : 0),
    hasExportLabel: !isCompact && !isFirstRowFull,
    isNarrow: width < TABLET_MIN_WIDTH,
    notationHeight: clamp(
      Math.round(height * NOTATION_HEIGHT_RATIOS[arrangement]),
      MIN_NOTATION_HEIGHT,
      MAX_NOTATION_HEIGHT,
    ),
    gap: isCompact ? 8 : 12,
  };
}
