import { searchProjects } from '../../../src/screens/Projects/searchProjects';

const projects = [
  { title: 'Étude no. 2', mode: 'dorian', tonic: 2 },
  { title: 'Anna’s song', mode: 'aeolian', tonic: 6 },
  { title: '練習曲', mode: 'lydian', tonic: 10 },
  { title: 'Песня', mode: 'mixolydian', tonic: 7 },
];

test.each([
  ['ETUDE', ['Étude no. 2']],
  [' 2  étude ', ['Étude no. 2']],
  ["anna's", ['Anna’s song']],
  ['練習', ['練習曲']],
  ['песня', ['Песня']],
  ['d dor', ['Étude no. 2']],
  ['F#', ['Anna’s song']],
  ['Bb lydian', ['練習曲']],
  ['lydian', ['練習曲']],
  ['.*', []],
])('"%s" finds %j', (query, expectedTitles) => {
  const titles = searchProjects(projects, query).map(({ title }) => title);
  expect(titles).toEqual(expectedTitles);
});

test('a blank query keeps every project', () => {
  expect(searchProjects(projects, '  ')).toEqual(projects);
});
