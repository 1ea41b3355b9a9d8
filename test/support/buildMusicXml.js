import { strToU8, zipSync } from 'fflate';
import { getSpelling } from '../../src/music/note';
import { parseNoteName } from '../../src/music/parseNoteName';

function buildPitchXml(noteName) {
  const { letter, alteration, octave } = getSpelling(parseNoteName(noteName));
  return `<pitch><step>${letter}</step><alter>${alteration}</alter><octave>${octave}</octave></pitch>`;
}

/** A `<note>` for "C#4" or the rest "-". `prefix` precedes its pitch, and `suffix` follows its duration. */
export function buildNoteXml(
  noteName,
  { duration = 1, prefix = '', suffix = '' } = {},
) {
  const content = noteName === '-' ? '<rest/>' : buildPitchXml(noteName);
  return `<note>${prefix}${content}<duration>${duration}</duration>${suffix}</note>`;
}

/** A quarter `<note>` for each token of "D4 - E4". */
export function buildLineXml(noteNames) {
  return noteNames
    .split(' ')
    .map(noteName => buildNoteXml(noteName))
    .join('');
}

/** The `<attributes>` of a key signature. */
export function buildKeyXml(fifths, mode) {
  const modeXml = mode ? `<mode>${mode}</mode>` : '';
  return `<attributes><key><fifths>${fifths}</fifths>${modeXml}</key></attributes>`;
}

/**
 * The text of a partwise score. `header` and all other strings are inserted as XML.
 * @param {{ name?: string, measures: string[] }[]} parts
 */
export function buildScoreXml(parts, header = '') {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<!DOCTYPE score-partwise PUBLIC "-//Recordare//DTD MusicXML 4.0 Partwise//EN" "partwise.dtd">',
    `<score-partwise version="4.0">${header}<part-list>`,
    ...parts.map(
      ({ name = '' }, index) =>
        `<score-part id="P${index}"><part-name>${name}</part-name></score-part>`,
    ),
    '</part-list>',
    ...parts.flatMap(({ measures }, partIndex) => [
      `<part id="P${partIndex}">`,
      ...measures.map(
        (content, index) =>
          `<measure number="${index + 1}">${content}</measure>`,
      ),
      '</part>',
    ]),
    '</score-partwise>',
  ].join('\n');
}

/** The bytes of a score with one part, from the content of each measure. */
export function buildMusicXml(...measures) {
  return strToU8(buildScoreXml([{ measures }]));
}

/** An .mxl archive with `scoreBytes` at `scorePath`, after `otherEntries`. */
export function buildMxl(
  scoreBytes,
  { scorePath = 'score.musicxml', otherEntries } = {},
) {
  const container = `<container><rootfiles><rootfile full-path="${scorePath}"/></rootfiles></container>`;
  return zipSync(
    {
      ...otherEntries,
      'META-INF/container.xml': strToU8(container),
      [scorePath]: scoreBytes,
    },
    { mtime: '2020-01-01T12:00:00' },
  );
}
