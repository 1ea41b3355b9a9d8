import { engraveMelody } from '../../../src/notation/engraveMelody';
import { engraveScore } from '../../../src/notation/engraveScore';
import { getScoreGutterWidth } from '../../../src/notation/gutter';
import { mergePathData } from '../../../src/notation/shapes';
import { buildProject, parsePitches } from '../../support/buildProject';

const SCORE_HEIGHT = 200;
const PROJECT = buildProject('C4 Eb4 - F4 G4 Eb4 D4 C4', { tonic: 0 });
const COUNTER_PITCHES = parsePitches('C5 Bb4 - A4 Bb4 C5 B4 C5');

function getPathData({ layers }) {
  return layers.map(({ shapes }) => mergePathData(shapes));
}

export function engraveBothVoices() {
  return ['whole', 'half'].map(notationValue => {
    const { gutter, tiles } = engraveScore({
      project: PROJECT,
      counterPitches: COUNTER_PITCHES,
      notationValue,
      height: SCORE_HEIGHT,
      gutterWidth: getScoreGutterWidth(PROJECT, SCORE_HEIGHT),
      columnWidth: 61.5,
      pixelRatio: 2,
    });
    return [gutter, ...tiles].map(getPathData);
  });
}

export function engraveMelodyPreview() {
  return engraveMelody({ project: PROJECT, width: 220, pixelRatio: 3 }).map(
    getPathData,
  );
}
