import { encodeScoreDocument } from './musicXmlDocument';
import {
  FINAL_BARLINE,
  createAttributes,
  createBarNotes,
  createDirection,
} from './musicXmlMeasure';
import { createElement, createTextElements } from './xml';

function createTempoDirection(tempoBpm) {
  return createDirection(
    createElement(
      'metronome',
      createTextElements({ 'beat-unit': 'quarter', 'per-minute': tempoBpm }),
    ),
    createElement('sound', [], { tempo: tempoBpm }),
  );
}

function createMeasures(project, score, staff) {
  const openingElements = [
    createAttributes(score.key, staff.clef),
    staff === score.staves[0] && createTempoDirection(project.tempoBpm),
  ];
  return staff.bars.map((bar, barIndex) =>
    createElement(
      'measure',
      [
        ...(barIndex === 0 ? openingElements : []),
        ...createBarNotes(staff, bar, score.notationValue),
        bar === staff.bars.at(-1) && FINAL_BARLINE,
      ],
      { number: barIndex + 1 },
    ),
  );
}

/** Both voices as MusicXML, the higher one first. The reader chooses the page layout. */
export function encodeMusicXml(project, score) {
  return encodeScoreDocument({
    title: project.title,
    parts: score.staves.map(staff => ({
      voice: staff.voice,
      measures: createMeasures(project, score, staff),
    })),
  });
}
