import { BEATS_PER_BAR, BEATS_PER_SLOT } from '../../music/duration';
import { getSpelling } from '../../music/note';
import { getSlotsPerBar } from '../../notation/bars';
import { createElement, createTextElements } from './xml';

const ACCIDENTAL_NAMES = {
  '-2': 'flat-flat',
  '-1': 'flat',
  0: 'natural',
  1: 'sharp',
  2: 'double-sharp',
};

export const FINAL_BARLINE = createElement(
  'barline',
  [createElement('bar-style', 'light-heavy')],
  { location: 'right' },
);

/** The key, time and clef that open a part. A duration of 1 is a quarter note. */
export function createAttributes(key, clef) {
  return createElement('attributes', [
    createElement('divisions', 1),
    createElement(
      'key',
      createTextElements({ fifths: key.fifths, mode: key.mode }),
    ),
    createElement(
      'time',
      createTextElements({ beats: BEATS_PER_BAR, 'beat-type': 4 }),
    ),
    createElement(
      'clef',
      createTextElements({
        sign: clef.sign,
        line: clef.line,
        'clef-octave-change': clef.octaveChange || undefined,
      }),
    ),
  ]);
}

/** A marking above the staff, with an optional `sound` element for playback. */
export function createDirection(marking, sound = null) {
  return createElement(
    'direction',
    [createElement('direction-type', [marking]), sound],
    { placement: 'above' },
  );
}

function createPitch(note) {
  const { letter, alteration, octave } = getSpelling(note);
  return createElement(
    'pitch',
    createTextElements({
      step: letter,
      alter: alteration || undefined,
      octave,
    }),
  );
}

function createLyric(text) {
  return createElement(
    'lyric',
    createTextElements({ syllabic: 'single', text }),
    { number: 1 },
  );
}

/** An unwritten slot becomes a hidden rest, because a measure must account for all of its time. */
function createNoteElement({ note, accidental, isRest }, notationValue, lyric) {
  return createElement(
    'note',
    [
      note ? createPitch(note) : createElement('rest'),
      ...createTextElements({
        duration: BEATS_PER_SLOT[notationValue],
        voice: 1,
        type: notationValue,
        accidental: ACCIDENTAL_NAMES[accidental],
      }),
      lyric && createLyric(lyric),
    ],
    note || isRest ? {} : { 'print-object': 'no' },
  );
}

/**
 * The `note` elements of one bar of `staff`. An incomplete bar is filled with a rest.
 * @param {(string | number | undefined)[]} [lyrics] Text under the notes, by slot index.
 */
export function createBarNotes(staff, bar, notationValue, lyrics = []) {
  const isStaffEmpty = staff.range === null;
  const fillerSlot = { note: null, accidental: null, isRest: !isStaffEmpty };
  return Array.from({ length: getSlotsPerBar(notationValue) }, (_, index) => {
    const slot = bar[index] ?? fillerSlot;
    return createNoteElement(slot, notationValue, lyrics[slot.slotIndex]);
  });
}
