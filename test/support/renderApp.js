import { act, configure, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createRecordingPlayer } from '../../dev/recordingPlayer';
import { createMemoryExporter } from '../fakes/exporter';
import { createMemoryFileSource } from '../fakes/fileSource';
import { createMemoryFileStore } from '../fakes/fileStore';
import { createInlineSolver } from '../fakes/solver';

// A first render loads React Native's components lazily, which outlasts the default timeout.
configure({ asyncUtilTimeout: 30000 });

/** Renders the app on fakes, waits for its projects to load and returns the dependencies. */
export async function renderApp(overrides) {
  const dependencies = {
    fileStore: createMemoryFileStore(),
    solver: createInlineSolver(),
    player: createRecordingPlayer(),
    exporter: createMemoryExporter(),
    fileSource: createMemoryFileSource(),
    haptics: { playTick: jest.fn() },
    ...overrides,
  };
  render(<App dependencies={dependencies} />);
  // A file that launches the app opens its review over the tabs, which hides them.
  await screen.findAllByRole('tab', { includeHiddenElements: true });
  await act(async () => {});
  return dependencies;
}
