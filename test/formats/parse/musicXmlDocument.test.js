import { strToU8 } from 'fflate';
import { parseMusicFile } from '../../../src/formats/parseMusicFile';
import { getPitches } from '../../../src/music/line';
import {
  buildLineXml,
  buildMxl,
  buildScoreXml,
} from '../../support/buildMusicXml';
import { parsePitches } from '../../support/buildProject';
import { importBytes } from '../../support/importBytes';

const PARTS = [
  { name: 'Flûte', measures: [buildLineXml('D4 F4'), buildLineXml('E4 D4')] },
];
const XML = buildScoreXml(PARTS);

test.each([
  ['a UTF-8 byte order mark', strToU8(`\uFEFF${XML}`)],
  ['UTF-16LE', Buffer.from(`\uFEFF${XML}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${XML}`, 'utf16le').swap16()],
  ['CRLF line ends', strToU8(XML.replaceAll('\n', '\r\n'))],
  ['blank lines around the document', strToU8(`\n\n${XML}\n\n`)],
  [
    'character references',
    strToU8(XML.replace('û', '&#251;').replace('>F<', '>&#x46;<')),
  ],
  ['a CDATA section', strToU8(XML.replace('Flûte', '<![CDATA[Flûte]]>'))],
  [
    'a commented-out measure',
    strToU8(
      XML.replace(
        '</part>',
        `<!-- <measure>${buildLineXml('A4')}</measure></part> --></part>`,
      ),
    ),
  ],
  ['an archive', buildMxl(strToU8(XML))],
  [
    'an archive with other XML before the score',
    buildMxl(strToU8(XML), {
      scorePath: 'scores/小星星.xml',
      otherEntries: { 'a.xml': strToU8('<a/>') },
    }),
  ],
])('%s gives the same result as the plain file', async (_, bytes) => {
  expect(await parseMusicFile(bytes)).toEqual(
    await parseMusicFile(strToU8(XML)),
  );
});

describe('a score of 300 measures keeps every note of each part', () => {
  const repeatMeasure = content => new Array(300).fill(content);
  const upperXml = buildLineXml('A4 - G4');
  const lowerXml = buildLineXml('D3 E3 F3');
  const timewiseMeasure = `<measure><part id="A">${upperXml}</part><part id="B">${lowerXml}</part></measure>`;

  test.each([
    [
      'partwise',
      buildScoreXml([
        { measures: repeatMeasure(upperXml) },
        { measures: repeatMeasure(lowerXml) },
      ]),
    ],
    [
      'timewise',
      `<score-timewise>${repeatMeasure(timewiseMeasure).join('')}</score-timewise>`,
    ],
  ])('%s', async (_, xml) => {
    const { parts } = await parseMusicFile(strToU8(xml));
    expect(parts.map(part => getPitches(part.melody))).toEqual([
      parsePitches(repeatMeasure('A4 - G4').join(' ')),
      parsePitches(repeatMeasure('D3 E3 F3').join(' ')),
    ]);
  });
});

test.each([
  ['Tom &amp; Jerry &lt;2&gt;', 'Tom & Jerry <2>'],
  ['007', '007'],
  ['小星星', '小星星'],
  ['Untitled score', 'tune'],
  ['Untitled Score', 'tune'],
  ['Flow 1', 'tune'],
  ['', 'tune'],
])(
  'the work title "%s" gives the title "%s"',
  async (titleXml, expectedTitle) => {
    const xml = buildScoreXml(
      PARTS,
      `<work><work-title>${titleXml}</work-title></work>`,
    );
    expect((await importBytes(strToU8(xml))).title).toBe(expectedTitle);
  },
);
