import { solveCounterpoint } from '../../../src/counterpoint/solveCounterpoint';
import {
  encodeHandout,
  encodeWorksheet,
} from '../../../src/formats/encode/encodeHandout';
import {
  FUX_MELODY,
  buildProject,
  parsePitches,
} from '../../support/buildProject';
import {
  getMeasures,
  getNotes,
  parseExportedXml,
} from '../../support/parseExportedXml';

const LONGEST_MELODY = `${FUX_MELODY} ${FUX_MELODY} F4 E4 D4 G4 F4 A4 G4 F4 E4 D4`;

function getLabel(measure) {
  return measure.direction?.['direction-type'].words['#text'];
}

function getBreakNumbers(score, breakType) {
  return score.part[0].measure
    .filter(measure => measure.print?.[breakType])
    .map(measure => Number(measure.number));
}

function exportBestOptions(melody, optionCount, notationValue) {
  const project = buildProject(melody);
  const options = solveCounterpoint(project).options.slice(0, optionCount);
  return parseExportedXml(encodeHandout({ project, options, notationValue }));
}

describe('handout', () => {
  const score = parseExportedXml(
    encodeHandout({
      project: buildProject('D4 - E4 D4'),
      options: [
        { rank: 2, pitches: parsePitches('A4 - C#5 D5') },
        { rank: 7, pitches: parsePitches('D5 - C#5 D5') },
      ],
      notationValue: 'half',
    }),
  );

  test('holds the notes of each option in turn', () => {
    const letters = getNotes(score, 'Counterpoint').map(
      note => note.pitch?.step ?? '-',
    );
    expect(letters.join(' ')).toBe('A - C D D - C D');
  });

  test('labels each option with its rank', () => {
    expect(score.part[0].measure.map(getLabel)).toEqual([
      'Option 2',
      undefined,
      'Option 7',
      undefined,
    ]);
  });

  test('prints the interval numbers under the top staff', () => {
    const numbers = getNotes(score, 'Counterpoint').map(
      note => note.lyric?.text ?? '-',
    );
    expect(numbers.join(' ')).toBe('5 - 6 8 8 - 6 8');
  });

  test('starts each option on a new system', () => {
    expect(
      getBreakNumbers(exportBestOptions(FUX_MELODY, 3, 'whole'), 'new-system'),
    ).toEqual([12, 23]);
  });

  test.each([
    ['whole', [12, 23]],
    ['half', [9]],
  ])(
    'wraps 32 %s notes evenly, before bars %j',
    (notationValue, expectedNumbers) => {
      expect(
        getBreakNumbers(
          exportBestOptions(LONGEST_MELODY, 1, notationValue),
          'new-system',
        ),
      ).toEqual(expectedNumbers);
    },
  );

  test('breaks pages only between options', () => {
    expect(
      getBreakNumbers(
        exportBestOptions(LONGEST_MELODY, 5, 'whole'),
        'new-page',
      ),
    ).toEqual([65, 129]);
  });
});

describe('worksheet', () => {
  const score = parseExportedXml(
    encodeWorksheet({
      project: buildProject('D4 E4 D4', {
        position: 'below',
        selectedOptionKey: '62,61,62',
      }),
      notationValue: 'half',
    }),
  );

  test('holds the melody', () => {
    expect(
      getNotes(score, 'Melody').map(note => note.pitch?.step ?? '-'),
    ).toEqual(['D', 'E', 'D', '-']);
  });

  test('fills the counter staff with hidden rests', () => {
    expect(getNotes(score, 'Counterpoint')).toMatchObject(
      Array(4).fill({ rest: '', 'print-object': 'no' }),
    );
  });

  test('says on which side to write', () => {
    expect(getLabel(getMeasures(score, 'Melody')[0])).toBe(
      'Write a counter-line below the melody.',
    );
  });
});
