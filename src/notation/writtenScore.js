import { getMelodyNotes, spellLine } from '../music/ficta';
import {
  getIntervalClass,
  getIntervalNumber,
  getIntervalQuality,
} from '../music/interval';
import { createKey } from '../music/key';
import { buildBars } from './bars';
import { chooseClef, getStepRange } from './clefs';
import { chooseCounterClef } from './counterClef';

/**
 * @typedef {object} WrittenStaff
 * @property {'melody' | 'counter'} voice
 * @property {import('./clefs').Clef} clef
 * @property {{ lowestStep: number, highestStep: number } | null} range
 * @property {import('./bars').WrittenSlot[][]} bars
 */

/**
 * What is written, without coordinates. The preview and every export start from it.
 * @typedef {object} WrittenScore
 * @property {import('../music/key').Key} key
 * @property {'whole' | 'half'} notationValue
 * @property {WrittenStaff[]} staves The higher voice first.
 * @property {({ number: number, isPerfectConsonance: boolean } | null)[]} intervals By slot index.
 */

/** The staff of the melody as it sounds, with its ficta. */
export function buildMelodyStaff(project, notationValue) {
  const notes = getMelodyNotes(project);
  const range = getStepRange(notes);
  const slots = notes.map(note => ({ note, isRest: note === null }));
  return {
    voice: 'melody',
    clef: chooseClef(range),
    range,
    bars: buildBars(slots, createKey(project), notationValue),
  };
}

function buildCounterSlots(project, counterPitches) {
  const notes = spellLine(project, counterPitches ?? []);
  return project.melody.map(({ pitch }, slotIndex) =>
    pitch === null
      ? { note: null, isRest: counterPitches !== null }
      : { note: notes[slotIndex] ?? null, isRest: false },
  );
}

function describeInterval(melodyNote, counterNote) {
  if (melodyNote === null || counterNote === null) {
    return null;
  }
  return {
    number: getIntervalNumber(melodyNote, counterNote),
    isPerfectConsonance:
      getIntervalQuality(melodyNote, counterNote) === 'perfect' &&
      getIntervalClass(melodyNote, counterNote) !== 4,
  };
}

/**
 * @param {(number | null)[] | null} counterPitches Sounding pitches, or `null` for an empty staff.
 *   A missing pitch under a melody note is unwritten. The melody decides the length and the rests.
 * @returns {WrittenScore}
 */
export function buildWrittenScore(project, counterPitches, notationValue) {
  const key = createKey(project);
  const melodyStaff = buildMelodyStaff(project, notationValue);
  const counterSlots = buildCounterSlots(project, counterPitches);
  const counterRange = getStepRange(counterSlots.map(slot => slot.note));
  const counterStaff = {
    voice: 'counter',
    clef: chooseCounterClef(melodyStaff.range, project.position, counterRange),
    range: counterRange,
    bars: buildBars(counterSlots, key, notationValue),
  };
  return {
    key,
    notationValue,
    staves:
      project.position === 'above'
        ? [counterStaff, melodyStaff]
        : [melodyStaff, counterStaff],
    intervals: melodyStaff.bars
      .flat()
      .map(({ note, slotIndex }) =>
        describeInterval(note, counterSlots[slotIndex].note),
      ),
  };
}

/** The staff of `voice`: 'melody' or 'counter'. */
export function getStaff(score, voice) {
  return score.staves.find(staff => staff.voice === voice);
}
