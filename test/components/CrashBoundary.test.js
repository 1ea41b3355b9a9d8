import { screen } from '@testing-library/react-native';
import { createRecordingPlayer } from '../../dev/recordingPlayer';
import { openNewProject, pressNamed } from '../support/editorScreen';

test('a screen that throws is replaced by a way back to the projects', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getState = () => {
    throw new Error('Simulated render failure.');
  };
  await openNewProject({ player: { ...createRecordingPlayer(), getState } });

  await pressNamed('Back to Projects');

  expect(await screen.findByText('No melodies yet')).toBeVisible();
});
