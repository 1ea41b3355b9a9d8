import { XMLParser } from 'fast-xml-parser';

const REPEATED_ELEMENTS = ['score-part', 'part', 'measure', 'note'];

const parser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  parseTagValue: false,
  isArray: name => REPEATED_ELEMENTS.includes(name),
});

/** The `score-partwise` element as plain objects, read without the app's importer. */
export function parseExportedXml(bytes) {
  return parser.parse(Buffer.from(bytes).toString(), true)['score-partwise'];
}

/** The part names, top staff first. */
export function getPartNames(score) {
  return score['part-list']['score-part'].map(part => part['part-name']);
}

/** The `measure` elements of the part called `partName`. */
export function getMeasures(score, partName) {
  return score.part[getPartNames(score).indexOf(partName)].measure;
}

/** The `note` elements of the part called `partName`. */
export function getNotes(score, partName) {
  return getMeasures(score, partName).flatMap(measure => measure.note);
}
