import { duplicateProject } from '../../../src/screens/Projects/duplicateProject';
import { FUX_MELODY, buildProject } from '../../support/buildProject';

test('the copy has the same music under a new id', () => {
  const project = buildProject('D4 E4 D4', { pinnedPitches: [69, null, null] });
  const copy = duplicateProject(project, [project]);
  expect(copy.id).not.toBe(project.id);
  expect(copy).toMatchObject({
    melody: project.melody,
    pinnedPitches: project.pinnedPitches,
  });
});

test.each([
  [['Hymn'], 'Hymn copy'],
  [['Hymn', 'Hymn copy'], 'Hymn copy 2'],
  [['Hymn copy 2', 'Hymn copy'], 'Hymn copy 3'],
  [['🎵'.repeat(60)], `${'🎵'.repeat(55)} copy`],
])('a copy of the first of %j is titled "%s"', (titles, expected) => {
  const projects = titles.map(title => buildProject(FUX_MELODY, { title }));
  expect(duplicateProject(projects[0], projects).title).toBe(expected);
});
