import { getBalancedChunkSize } from '../../notation/chunks';
import { createElement, createTextElements } from './xml';

// In millimeters: A4 portrait.
const PAGE_WIDTH = 210;
const PAGE_HEIGHT = 297;
const PAGE_MARGIN = 15;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
const HEADING_HEIGHT = 28;

// In staff spaces.
/** Wide enough that a notation program adds no system break of its own. */
const MIN_BAR_WIDTHS = { whole: 8, half: 9 };
/** The part names, clef, six flats and time signature. */
const SYSTEM_HEADER_WIDTH = 28;
const STAFF_DISTANCE = 7.5;
const SYSTEM_DISTANCE = 10;

const TENTHS_PER_STAFF_SPACE = 10;

/**
 * Spreads the bars of `score` evenly over the fewest systems that a staff of the given size allows.
 * @param {{ minStaffSpace: number, maxStaffSpace: number }} staffSize In millimeters.
 * @returns {{ barsPerSystem: number, systemCount: number, staffSpace: number }}
 */
export function layOutPage(score, { minStaffSpace, maxStaffSpace }) {
  const barCount = score.staves[0].bars.length;
  const barWidth = MIN_BAR_WIDTHS[score.notationValue];
  const maxBarsWidth = CONTENT_WIDTH / minStaffSpace - SYSTEM_HEADER_WIDTH;
  const barsPerSystem = getBalancedChunkSize(
    barCount,
    Math.floor(maxBarsWidth / barWidth),
  );
  const systemWidth = SYSTEM_HEADER_WIDTH + barsPerSystem * barWidth;
  return {
    barsPerSystem,
    systemCount: Math.ceil(barCount / barsPerSystem),
    staffSpace: Math.min(CONTENT_WIDTH / systemWidth, maxStaffSpace),
  };
}

function convertToTenths(millimeters, { staffSpace }) {
  return Math.round((millimeters / staffSpace) * TENTHS_PER_STAFF_SPACE);
}

function createDefaults(layout) {
  const margin = convertToTenths(PAGE_MARGIN, layout);
  return createElement('defaults', [
    createElement(
      'scaling',
      createTextElements({
        millimeters: layout.staffSpace.toFixed(3),
        tenths: TENTHS_PER_STAFF_SPACE,
      }),
    ),
    createElement('page-layout', [
      createElement('page-height', convertToTenths(PAGE_HEIGHT, layout)),
      createElement('page-width', convertToTenths(PAGE_WIDTH, layout)),
      createElement(
        'page-margins',
        ['left', 'right', 'top', 'bottom'].map(side =>
          createElement(`${side}-margin`, margin),
        ),
        { type: 'both' },
      ),
    ]),
    createElement(
      'system-layout',
      createTextElements({
        'system-distance': SYSTEM_DISTANCE * TENTHS_PER_STAFF_SPACE,
        'top-system-distance': convertToTenths(HEADING_HEIGHT, layout),
      }),
    ),
    createElement('staff-layout', [
      createElement('staff-distance', STAFF_DISTANCE * TENTHS_PER_STAFF_SPACE),
    ]),
  ]);
}

/** One credit for both lines, because MuseScore 3.2 prints separate credits over each other. */
function createHeading(layout, title, subtitle) {
  return createElement(
    'credit',
    [
      createElement('credit-type', 'title'),
      createElement('credit-words', `${title}\n`, {
        'default-x': convertToTenths(PAGE_WIDTH / 2, layout),
        'default-y': convertToTenths(PAGE_HEIGHT - PAGE_MARGIN, layout),
        'font-size': 18,
        justify: 'center',
        valign: 'top',
      }),
      createElement('credit-words', subtitle, { 'font-size': 11 }),
    ],
    { page: 1 },
  );
}

/** The `defaults` and `credit` elements of a handout with the given `layOutPage` result. */
export function createPageElements(layout, { title, subtitle }) {
  return [createDefaults(layout), createHeading(layout, title, subtitle)];
}
