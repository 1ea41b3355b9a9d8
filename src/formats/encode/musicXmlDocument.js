import { PARTS } from './exportScore';
import { createElement, createTextElements, encodeXml } from './xml';

const DOCTYPE =
  '<!DOCTYPE score-partwise PUBLIC "-//Recordare//DTD MusicXML 4.0 Partwise//EN" "http://www.musicxml.org/dtds/partwise.dtd">';

const BRACKET_START = createElement(
  'part-group',
  createTextElements({ 'group-symbol': 'bracket', 'group-barline': 'no' }),
  { type: 'start', number: 1 },
);
const BRACKET_STOP = createElement('part-group', [], {
  type: 'stop',
  number: 1,
});

function getPartId(partIndex) {
  return `P${partIndex + 1}`;
}

/** Names an instrument, so that a reader does not guess a transposing one from the part's name. */
function createScorePart({ voice }, partIndex) {
  const { name, channel } = PARTS[voice];
  const instrumentAttributes = { id: `${getPartId(partIndex)}-I1` };
  return createElement(
    'score-part',
    [
      createElement('part-name', name),
      createElement('part-abbreviation', name),
      createElement(
        'score-instrument',
        createTextElements({
          'instrument-name': 'Piano',
          'instrument-sound': 'keyboard.piano',
        }),
        instrumentAttributes,
      ),
      createElement(
        'midi-instrument',
        createTextElements({ 'midi-channel': channel + 1, 'midi-program': 1 }),
        instrumentAttributes,
      ),
    ],
    { id: getPartId(partIndex) },
  );
}

/**
 * The bytes of a partwise MusicXML 4.0 score whose parts share a bracket.
 * @param {object} content
 * @param {string} content.title
 * @param {{ voice: string, measures: import('./xml').XmlElement[] }[]} content.parts Top staff first.
 * @param {import('./xml').XmlElement[]} [content.pageElements] `defaults`, then each `credit`.
 */
export function encodeScoreDocument({ title, parts, pageElements = [] }) {
  const root = createElement(
    'score-partwise',
    [
      createElement('work', [createElement('work-title', title)]),
      createElement('identification', [
        createElement('encoding', [createElement('software', 'Discant')]),
      ]),
      ...pageElements,
      createElement('part-list', [
        BRACKET_START,
        ...parts.map(createScorePart),
        BRACKET_STOP,
      ]),
      ...parts.map(({ measures }, partIndex) =>
        createElement('part', measures, { id: getPartId(partIndex) }),
      ),
    ],
    { version: '4.0' },
  );
  return encodeXml(root, DOCTYPE);
}
