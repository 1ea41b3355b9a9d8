import {
  formatEditTime,
  formatMelodySummary,
  getCounterPitches,
  getStatusPill,
} from '../../../src/screens/Projects/projectSummary';
import { buildProject } from '../../support/buildProject';

describe('formatEditTime', () => {
  test.each([
    ['2026-03-10T15:00:20', '2026-03-10T15:00', 'Just now'],
    ['2026-03-10T14:59:30', '2026-03-10T15:00', 'Just now'],
    ['2026-03-10T14:58', '2026-03-10T15:00', '2 minutes ago'],
    ['2026-03-10T13:10', '2026-03-10T15:00', '1 hour ago'],
    ['2026-03-09T23:55', '2026-03-10T00:05', '10 minutes ago'],
    ['2026-03-09T20:00', '2026-03-10T15:00', 'Yesterday'],
    ['2026-03-04T20:00', '2026-03-10T15:00', '6 days ago'],
    ['2026-03-03T20:00', '2026-03-10T15:00', '3 Mar 2026'],
  ])('an edit at %s, seen at %s, is "%s"', (editTime, now, expected) => {
    const timestamp = new Date(editTime).toISOString();
    expect(formatEditTime(timestamp, Date.parse(now))).toBe(expected);
  });
});

test('the summary counts sounding notes only', () => {
  expect(formatMelodySummary(buildProject('D4 - E4 D4 -'))).toBe(
    'D dorian · 3 notes',
  );
});

describe('getCounterPitches', () => {
  const selectedOptionKey = '69,-,73,74';

  test('gives the selected line of a solved project', () => {
    expect(
      getCounterPitches({ solveStatus: 'solved', selectedOptionKey }),
    ).toEqual([69, null, 73, 74]);
  });

  test.each(['idle', 'solving', 'noSolution', 'tooShort'])(
    'ignores the stale line of a project that is %s',
    solveStatus => {
      expect(getCounterPitches({ solveStatus, selectedOptionKey })).toBeNull();
    },
  );
});

test.each([
  ['D4 - E4', 'idle', 'Add at least 3 notes'],
  ['D4 E4 G4', 'noSolution', 'No counter-line yet'],
  ['D4 E4 D4', 'solving', undefined],
  ['D4 E4 D4', 'solved', undefined],
])('the pill of "%s" when %s is %s', (noteNames, solveStatus, expected) => {
  const project = buildProject(noteNames, { solveStatus });
  expect(getStatusPill(project, false)?.label).toBe(expected);
});
