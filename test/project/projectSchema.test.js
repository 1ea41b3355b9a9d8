import { ValiError } from 'valibot';
import { createEmptyLine, createSlots } from '../../src/music/line';
import {
  parseProject,
  serializeProject,
} from '../../src/project/projectSchema';
import { buildProject } from '../support/buildProject';

const project = buildProject('D4 E4 D4');

test.each([
  ['no optional fields', {}],
  ['60 characters outside the BMP', { title: '🎵'.repeat(60) }],
  ['quotes and backslashes in the title', { title: '"a" \\n </b>' }],
  ['32 slots', { melody: createSlots(createEmptyLine(32)) }],
  ['the lowest and highest pitch', { melody: createSlots([36, 96]) }],
  [
    'an unfinished solve',
    { solveStatus: 'solving', selectedOptionKey: '69,-' },
  ],
  ['pins', { pinnedPitches: [69, null, null] }],
  ['a practice line', { practicePitches: [null, 73, 74] }],
])('a project with %s survives a round trip', (_, changes) => {
  const expected = { ...project, ...changes };
  expect(parseProject(serializeProject(expected))).toStrictEqual(expected);
});

test.each([
  ['no formatVersion', { formatVersion: undefined }],
  ['a newer formatVersion', { formatVersion: 2 }],
  ['an id that is not a UUID', { id: 'project-1' }],
  ['an empty title', { title: '' }],
  ['a title of 61 characters', { title: 'a'.repeat(61) }],
  ['an invalid timestamp', { updatedAt: 'yesterday' }],
  ['an unknown mode', { mode: 'minor' }],
  ['a melody outside its scale', { melody: createSlots([61]) }],
  ['tonic 12', { tonic: 12 }],
  ['a dial of 101', { consonanceDial: 101 }],
  ['a tempo of 39', { tempoBpm: 39 }],
  ['no slots', { melody: [] }],
  ['33 slots', { melody: createSlots(createEmptyLine(33)) }],
  ['a null slot', { melody: [null] }],
  ['a wrong slot index', { melody: [{ index: 1, pitch: 62 }] }],
  ['pitch 97', { melody: createSlots([97]) }],
  ['a fractional pitch', { melody: createSlots([62.5]) }],
  ['a malformed option key', { selectedOptionKey: '69,x' }],
  ['too few pins', { pinnedPitches: [69] }],
  ['text in the practice line', { practicePitches: ['69', null, null] }],
])('rejects a file with %s', (_, changes) => {
  const text = JSON.stringify({ formatVersion: 1, ...project, ...changes });
  expect(() => parseProject(text)).toThrow(ValiError);
});
