import { screen } from '@testing-library/react-native';
import { FUX_MELODY, buildProject } from '../support/buildProject';
import {
  chooseRowAction,
  pressControl,
  renderWithProjects,
  restartApp,
} from '../support/projectsScreen';

// A swipe needs measured views, so e2e/projects.spec.js repeats this check with the gesture.
test('check 12: a deleted project is gone after a restart', async () => {
  const { fileStore } = await renderWithProjects([
    buildProject(FUX_MELODY, { title: 'Hymn' }),
  ]);

  await chooseRowAction('Hymn', 'Delete');
  expect(await screen.findByText('Delete this project?')).toBeVisible();
  await pressControl('button', 'Delete');
  await restartApp(fileStore);

  expect(await screen.findByText('No melodies yet')).toBeVisible();
  expect(fileStore.files.size).toBe(0);
});
