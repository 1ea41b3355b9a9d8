import { encodeMidi } from './encode/encodeMidi';
import { encodeMusicXml } from './encode/encodeMusicXml';
import { encodeMxl } from './encode/encodeMxl';
import { buildExportScore } from './encode/exportScore';

const ENCODERS = { midi: encodeMidi, musicxml: encodeMusicXml, mxl: encodeMxl };

/**
 * Writes the melody and one counter-line as the parts "Melody" and "Counterpoint".
 * @param {object} request
 * @param {import('../project/createProject').Project} request.project
 * @param {{ pitches: (number | null)[] }} request.option
 * @param {'whole' | 'half'} request.notationValue
 * @param {'midi' | 'musicxml' | 'mxl'} request.format
 * @returns {Uint8Array}
 */
export function encodeMusicFile({ project, option, notationValue, format }) {
  const encodeScore = ENCODERS[format];
  if (!encodeScore) {
    throw new RangeError(
      `format must be one of ${Object.keys(ENCODERS).join(', ')}; received "${format}".`,
    );
  }
  return encodeScore(
    project,
    buildExportScore(project, option.pitches, notationValue),
  );
}
