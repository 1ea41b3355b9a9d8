import { fireEvent, screen } from '@testing-library/react-native';
import { FUX_MELODY, buildProject } from '../../support/buildProject';
import {
  chooseRowAction,
  getRow,
  getRowTitles,
  pressControl,
  renderWithProjects,
  restartApp,
} from '../../support/projectsScreen';
import { buildStudies, readStoredProjects } from '../../support/storedProjects';

const hymn = buildProject(FUX_MELODY, {
  title: 'Hymn',
  updatedAt: new Date(2024, 2, 4).toISOString(),
});
const chorus = buildProject('C4 D4 C4', {
  title: 'Chorus',
  mode: 'ionian',
  tonic: 0,
});

test('a row gives the title, key, note count and edit time', async () => {
  await renderWithProjects([hymn]);
  expect(getRow('Hymn')).toHaveTextContent(
    'HymnD dorian · 11 notes · 4 Mar 2024',
  );
});

test('a renamed project moves to the top and keeps its title after a restart', async () => {
  const { fileStore } = await renderWithProjects([hymn, chorus]);
  await chooseRowAction('Hymn', 'Rename');
  fireEvent.changeText(screen.getByLabelText('Title'), ' 讃美歌 🎵 ');
  await pressControl('button', 'Save');
  await restartApp(fileStore);
  expect(getRowTitles()).toEqual(['讃美歌 🎵', 'Chorus']);
});

test.each([' ', 'a'.repeat(61)])('the title "%s" is refused', async title => {
  const { fileStore } = await renderWithProjects([hymn]);
  await chooseRowAction('Hymn', 'Rename');
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  await pressControl('button', 'Save');
  expect(screen.getByText('A title needs 1 to 60 characters')).toBeVisible();
  expect(await readStoredProjects(fileStore)).toEqual([hymn]);
});

test('a duplicate is stored and listed first', async () => {
  const { fileStore } = await renderWithProjects([hymn, chorus]);
  await chooseRowAction('Hymn', 'Duplicate');
  await restartApp(fileStore);
  expect(getRowTitles()).toEqual(['Hymn copy', 'Chorus', 'Hymn']);
});

test('cancelling a deletion keeps the project', async () => {
  const { fileStore } = await renderWithProjects([hymn]);
  await chooseRowAction('Hymn', 'Delete');
  await pressControl('button', 'Cancel');
  expect(await readStoredProjects(fileStore)).toEqual([hymn]);
});

test('a short list has no search field', async () => {
  await renderWithProjects(buildStudies(7));
  expect(screen.queryByLabelText('Search projects')).toBeNull();
});

test('search filters a long list', async () => {
  await renderWithProjects(buildStudies(20));
  fireEvent.changeText(screen.getByLabelText('Search projects'), 'study 7');
  expect(getRowTitles()).toEqual(['Study 7', 'Study 17']);
});

test('of 1,000 projects, only the first screen of rows renders', async () => {
  await renderWithProjects(buildStudies(1000));
  expect(screen.getByText('1,000 melodies on this device')).toBeVisible();
  expect(getRowTitles()).toEqual(buildStudies(10).map(({ title }) => title));
});

test('a classic melody is saved and opened in the Editor', async () => {
  const { fileStore } = await renderWithProjects([]);
  await pressControl('button', 'Start from a classic melody');
  await pressControl('button', 'E phrygian, 10 notes');
  expect(await screen.findByText(/^Option 1 of/)).toBeVisible();
  expect(await readStoredProjects(fileStore)).toMatchObject([
    { title: 'Fux in E', mode: 'phrygian', tonic: 4 },
  ]);
});

test('a new project that is left untouched leaves no file', async () => {
  const { fileStore } = await renderWithProjects([]);
  await pressControl('button', 'New');
  await pressControl('button', 'Back');
  expect(await screen.findByText('No melodies yet')).toBeVisible();
  expect(fileStore.files.size).toBe(0);
});

test('opening a project does not change updatedAt', async () => {
  const { fileStore } = await renderWithProjects([hymn]);
  await pressControl('button', /^Hymn, /);
  await screen.findByText(/^Option 1 of/);
  await pressControl('button', 'Back');
  expect(await readStoredProjects(fileStore)).toMatchObject([
    { updatedAt: hymn.updatedAt },
  ]);
});
