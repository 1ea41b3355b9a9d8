import { formatKeyName } from '../../music/key';
import { getStepRange } from '../../notation/clefs';
import { chooseCounterClef } from '../../notation/counterClef';
import { getStaff } from '../../notation/writtenScore';
import { buildExportScore } from './exportScore';
import { createPageElements, layOutPage } from './handoutPage';
import { encodeScoreDocument } from './musicXmlDocument';
import {
  FINAL_BARLINE,
  createAttributes,
  createBarNotes,
  createDirection,
} from './musicXmlMeasure';
import { createElement } from './xml';

/**
 * One labelled statement of the melody, which starts on a new system.
 * @typedef {{ label: string, score: import('../../notation/writtenScore').WrittenScore }} Section
 */

// In millimeters. A worksheet's staff is large enough to write on by hand.
const HANDOUT_STAFF_SIZE = { minStaffSpace: 1.28, maxStaffSpace: 1.5 };
const WORKSHEET_STAFF_SIZE = { minStaffSpace: 1.95, maxStaffSpace: 2 };

/** A section has one, two or three systems, so each page holds whole sections. */
const SYSTEMS_PER_PAGE = 6;

/** One clef for all sections, because a change prints a cautionary clef after a final barline. */
function choosePartClef(project, sections, voice) {
  const melodyStaff = getStaff(sections[0].score, 'melody');
  if (voice === 'melody') {
    return melodyStaff.clef;
  }
  const slots = sections.flatMap(({ score }) =>
    getStaff(score, voice).bars.flat(),
  );
  const range = getStepRange(slots.map(slot => slot.note));
  return chooseCounterClef(melodyStaff.range, project.position, range);
}

function createBreak({ barsPerSystem, systemCount }, sectionIndex, barIndex) {
  if (barIndex % barsPerSystem !== 0) {
    return null;
  }
  const systemIndex = sectionIndex * systemCount + barIndex / barsPerSystem;
  const breakType =
    systemIndex % SYSTEMS_PER_PAGE === 0 ? 'new-page' : 'new-system';
  return createElement('print', [], { [breakType]: 'yes' });
}

function createLabel(label) {
  return createDirection(
    createElement('words', label, {
      'default-y': 35,
      'font-size': 11,
      'font-weight': 'bold',
    }),
  );
}

function createMeasures(sections, layout, voice, clef) {
  return sections.flatMap(({ label, score }, sectionIndex) => {
    const staff = getStaff(score, voice);
    const isTopStaff = staff === score.staves[0];
    // Lyrics of the top staff stand between the staves, centered on their notes.
    const lyrics = isTopStaff
      ? score.intervals.map(interval => interval?.number)
      : [];
    return staff.bars.map((bar, barIndex) => {
      const number = sectionIndex * staff.bars.length + barIndex + 1;
      const content = [
        number === 1
          ? createAttributes(score.key, clef)
          : createBreak(layout, sectionIndex, barIndex),
        isTopStaff && barIndex === 0 && createLabel(label),
        ...createBarNotes(staff, bar, score.notationValue, lyrics),
        bar === staff.bars.at(-1) && FINAL_BARLINE,
      ];
      // `implicit` hides the measure numbers, which run on across sections.
      return createElement('measure', content, { number, implicit: 'yes' });
    });
  });
}

function encodeSections(project, sections, staffSize) {
  const [{ score }] = sections;
  const layout = layOutPage(score, staffSize);
  const subtitle = `First-species counterpoint in ${formatKeyName(score.key)}`;
  return encodeScoreDocument({
    title: project.title,
    pageElements: createPageElements(layout, {
      title: project.title,
      subtitle,
    }),
    parts: score.staves.map(({ voice }) => {
      const clef = choosePartClef(project, sections, voice);
      return { voice, measures: createMeasures(sections, layout, voice, clef) };
    }),
  });
}

/** MusicXML bytes that show each of `options`, at least one, with its interval numbers. */
export function encodeHandout({ project, options, notationValue }) {
  const sections = options.map(option => ({
    label: `Option ${option.rank}`,
    score: buildExportScore(project, option.pitches, notationValue),
  }));
  return encodeSections(project, sections, HANDOUT_STAFF_SIZE);
}

/** MusicXML bytes that show the melody with an empty staff for the counter-line. */
export function encodeWorksheet({ project, notationValue }) {
  const section = {
    label: `Write a counter-line ${project.position} the melody.`,
    score: buildExportScore(project, null, notationValue),
  };
  return encodeSections(project, [section], WORKSHEET_STAFF_SIZE);
}
