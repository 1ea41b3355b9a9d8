import { screen } from '@testing-library/react-native';
import { openNewProject, pressNamed } from '../support/editorScreen';

test('a screen that throws is replaced by a way back to the projects', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const solverWithMalformedResult = { solve: async () => ({}) };
  await openNewProject({ solver: solverWithMalformedResult });

  await pressNamed('Back to Projects');

  expect(await screen.findByText('No melodies yet')).toBeVisible();
});
