import { fireEvent, screen } from '@testing-library/react-native';
import { COLOR_SCHEMES } from '../../../src/theme/colorSchemes';
import { buildProject } from '../../support/buildProject';
import {
  pressControl,
  renderWithProjects,
  restartApp,
} from '../../support/projectsScreen';
import { failCalls, readStoredProjects } from '../../support/storedProjects';

async function openSettings(projects = [], otherFiles = {}) {
  const dependencies = await renderWithProjects(projects, otherFiles);
  await pressControl('tab', 'Settings');
  return dependencies;
}

test('corrupt settings give the defaults', async () => {
  await openSettings([], { 'settings.json': '{' });
  for (const label of [
    'Tonic: D',
    'Mode: Dorian',
    'Tempo: 180 beats per minute',
  ]) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
  for (const name of ['Above', 'Piano', 'Whole', 'System']) {
    expect(screen.getByRole('radio', { name })).toBeChecked();
  }
});

test('a new project starts with the chosen defaults', async () => {
  const { fileStore } = await openSettings();
  await pressControl('button', 'Mode: Dorian');
  await pressControl('radio', 'Aeolian');
  await pressControl('button', 'Tonic: D');
  await pressControl('radio', 'A');
  await pressControl('radio', 'Below');
  await pressControl('button', 'Slower');

  await pressControl('tab', 'Projects');
  await pressControl('button', 'New');
  fireEvent.changeText(
    await screen.findByLabelText('Melody notes'),
    'A4 C5 B4 A4',
  );
  await screen.findByText(/^Option 1 of/);

  expect(await readStoredProjects(fileStore)).toMatchObject([
    { mode: 'aeolian', tonic: 9, position: 'below', tempoBpm: 175 },
  ]);
});

test.each(['Below', 'Organ', 'Half', 'Dark'])(
  'the choice %s survives a restart',
  async name => {
    const { fileStore } = await openSettings();
    await pressControl('radio', name);
    await restartApp(fileStore);
    await pressControl('tab', 'Settings');
    expect(screen.getByRole('radio', { name })).toBeChecked();
  },
);

test('the appearance changes at once', async () => {
  await openSettings();
  await pressControl('radio', 'Dark');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: COLOR_SCHEMES.dark.text,
  });
});

test('a setting that cannot be written still applies, with a toast', async () => {
  const { fileStore } = await openSettings();
  failCalls(fileStore, 'write');
  await pressControl('radio', 'Half');
  expect(
    await screen.findByText('Settings could not be saved'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Half' })).toBeChecked();
});

test.each(['No data is collected', 'Projects are not backed up'])(
  'states "%s"',
  async statement => {
    await openSettings();
    expect(screen.getByText(statement)).toBeVisible();
  },
);

describe('Delete all projects', () => {
  const name = /^Delete all projects/;

  test('is disabled when there is nothing to delete', async () => {
    await openSettings();
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('asks first, and counts the unreadable files', async () => {
    const { fileStore } = await openSettings([buildProject()], {
      'projects/a.json': '{',
    });
    await pressControl('button', name);
    expect(
      screen.getByText(/^1 project and 1 unreadable project will be removed/),
    ).toBeVisible();
    expect(fileStore.files.size).toBe(2);
  });

  test('empties the list and the directory once confirmed', async () => {
    const { fileStore } = await openSettings([buildProject(), buildProject()]);
    await pressControl('button', name);
    await pressControl('button', 'Delete all');
    await pressControl('tab', 'Projects');
    expect(screen.getByText('No melodies yet')).toBeVisible();
    expect(fileStore.files.size).toBe(0);
  });

  test('says how many could not be deleted', async () => {
    const { fileStore } = await openSettings([buildProject(), buildProject()]);
    failCalls(fileStore, 'remove');
    await pressControl('button', name);
    await pressControl('button', 'Delete all');
    expect(
      await screen.findByText('2 projects could not be deleted'),
    ).toBeOnTheScreen();
  });
});
