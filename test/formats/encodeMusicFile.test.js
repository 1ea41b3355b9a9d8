import { buildImportResult } from '../../src/formats/buildImportResult';
import { encodeMusicFile } from '../../src/formats/encodeMusicFile';
import { parseMusicFile } from '../../src/formats/parseMusicFile';
import { getMelodyNotes } from '../../src/music/ficta';
import { getPitches } from '../../src/music/line';
import { buildProject, parsePitches } from '../support/buildProject';
import { SPECIAL_TITLES, buildExportCases } from '../support/exportCases';

const exportCases = buildExportCases();
const shortRequest = {
  project: buildProject('D4 E4 D4'),
  option: { pitches: parsePitches('A4 C#5 D5') },
  notationValue: 'whole',
  format: 'midi',
};

/** The import result of each part of the exported file, by part name. */
async function runRoundTrip(request) {
  const musicFile = await parseMusicFile(encodeMusicFile(request));
  return Object.fromEntries(
    musicFile.parts.map(({ name }, chosenPart) => [
      name,
      buildImportResult(musicFile, { fileName: 'export', chosenPart }),
    ]),
  );
}

describe.each(['midi', 'musicxml', 'mxl'])('a %s round trip', format => {
  test.each(['whole', 'half'])(
    'keeps both voices and the key in all 84 keys, in %s notes',
    async notationValue => {
      for (const { name, project, options } of exportCases) {
        const [option] = options;
        const results = await runRoundTrip({
          project,
          option,
          notationValue,
          format,
        });
        expect({ name, ...results }).toMatchObject({
          name,
          Melody: {
            slots: project.melody,
            sourcePitches: getPitches(getMelodyNotes(project)),
            detectedMode: project.mode,
            detectedTonic: project.tonic,
          },
          Counterpoint: { sourcePitches: option.pitches },
        });
      }
    },
  );

  test.each([true, false])(
    'keeps musicaFicta %s on a rising cadence',
    async musicaFicta => {
      const project = buildProject('D4 C4 D4', { musicaFicta });
      const option = { pitches: parsePitches('D5 E5 D5') };
      const results = await runRoundTrip({
        ...shortRequest,
        project,
        option,
        format,
      });
      expect(results.Melody.musicaFicta).toBe(musicaFicta);
    },
  );
});

describe.each(['musicxml', 'mxl'])('the title of a %s round trip', format => {
  test.each(SPECIAL_TITLES)('stays %s', async title => {
    const project = { ...shortRequest.project, title };
    const results = await runRoundTrip({ ...shortRequest, project, format });
    expect(results.Melody.title).toBe(title);
  });
});

test('an unknown format is refused by name', () => {
  expect(() => encodeMusicFile({ ...shortRequest, format: 'pdf' })).toThrow(
    'received "pdf"',
  );
});

test('a line that does not cover the melody is refused', () => {
  const option = { pitches: parsePitches('A4 - D5') };
  expect(() => encodeMusicFile({ ...shortRequest, option })).toThrow(
    'melody note at index 1',
  );
});
