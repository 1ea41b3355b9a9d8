import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import { createSeededFileStore } from './storedProjects';

const ROW_LABEL_PATTERN = /^(.*), \S+ \w+ · \d+ notes?, /;

/** Renders the app on `fileStore` and waits until the projects have loaded or failed to. */
export async function launchApp(fileStore) {
  // The tabs and the list update on timers, which would otherwise fire outside `act`.
  jest.useFakeTimers();
  const dependencies = await renderApp({ fileStore });
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Loading projects').length).toBe(0),
  );
  return dependencies;
}

/** Launches the app on a file store that holds `projects` and `otherFiles`. */
export function renderWithProjects(projects, otherFiles) {
  return launchApp(createSeededFileStore(projects, otherFiles));
}

/** Unmounts the app and launches it again on the same files. */
export function restartApp(fileStore) {
  screen.unmount();
  return launchApp(fileStore);
}

/** Presses the control with `role` and the accessible `name`. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** The titles of the rendered project rows, from the top. */
export function getRowTitles() {
  return screen
    .queryAllByLabelText(ROW_LABEL_PATTERN)
    .map(row => ROW_LABEL_PATTERN.exec(row.props.accessibilityLabel)[1]);
}

/** The row of the project with `title`. */
export function getRow(title) {
  return screen.getByLabelText(`${title}, `, { exact: false });
}

/** Chooses `actionLabel` from the menu of the row with `title`. */
export async function chooseRowAction(title, actionLabel) {
  await pressControl('button', `Actions for ${title}`);
  await pressControl('button', actionLabel);
}
