import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { FUX_MELODY, buildProject } from '../../support/buildProject';
import {
  chooseRowAction,
  getRow,
  getRowTitles,
  launchApp,
  pressControl,
  renderWithProjects,
} from '../../support/projectsScreen';
import { renderApp } from '../../support/renderApp';
import {
  createSeededFileStore,
  failCalls,
  readStoredProjects,
} from '../../support/storedProjects';

const hymn = buildProject(FUX_MELODY, { title: 'Hymn' });

async function typeMelodyWhileWritesFail() {
  const { fileStore } = await renderWithProjects([]);
  const write = failCalls(fileStore, 'write');
  await pressControl('button', 'New');
  fireEvent.changeText(
    await screen.findByLabelText('Melody notes'),
    FUX_MELODY,
  );
  await screen.findByText(/^Option 1 of/);
  return { fileStore, write };
}

beforeEach(() => AppState.addEventListener.mockClear());

test('the list shows a loading state, not the empty one, until the files are read', async () => {
  const fileStore = createSeededFileStore([hymn]);
  jest.spyOn(fileStore, 'list').mockReturnValue(new Promise(() => {}));
  await renderApp({ fileStore });
  expect(screen.getByLabelText('Loading projects')).toBeVisible();
  expect(screen.queryByText('No melodies yet')).toBeNull();
});

test.each([
  ['beside other projects', [hymn]],
  ['when no project is readable', []],
])('unreadable files are counted %s', async (_, projects) => {
  await renderWithProjects(projects, {
    'projects/a.json': '{',
    'projects/b.json': '{"formatVersion":2}',
  });
  expect(screen.getByText('2 projects could not be read')).toBeVisible();
});

test('a failure to list the directory can be retried', async () => {
  const fileStore = createSeededFileStore([hymn]);
  const list = failCalls(fileStore, 'list');
  await launchApp(fileStore);
  expect(screen.getByText('Your projects could not be loaded')).toBeVisible();

  list.mockRestore();
  await pressControl('button', 'Try again');
  expect(getRowTitles()).toEqual(['Hymn']);
});

test('a failed deletion keeps the row and shows a toast', async () => {
  const { fileStore } = await renderWithProjects([hymn]);
  failCalls(fileStore, 'remove');
  await chooseRowAction('Hymn', 'Delete');
  await pressControl('button', 'Delete');
  expect(
    await screen.findByText('“Hymn” could not be deleted'),
  ).toBeOnTheScreen();
  expect(getRowTitles()).toEqual(['Hymn']);
});

test('a failed write shows a toast', async () => {
  await typeMelodyWhileWritesFail();
  expect(
    await screen.findByText('“Untitled melody” could not be saved'),
  ).toBeOnTheScreen();
});

test('an unsaved project outlives the Editor and is marked in the list', async () => {
  await typeMelodyWhileWritesFail();
  await pressControl('button', 'Back');
  expect(getRow('Untitled melody')).toHaveTextContent(
    /11 notes.*Not saved yet/,
  );
});

test('going to the background writes an unsaved project', async () => {
  const { fileStore, write } = await typeMelodyWhileWritesFail();
  write.mockRestore();
  await act(async () => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('background'),
    );
  });
  expect(await readStoredProjects(fileStore)).toMatchObject([
    { melody: hymn.melody },
  ]);
});
