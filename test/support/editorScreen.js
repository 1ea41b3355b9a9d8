import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { FUX_MELODY } from './buildProject';
import { renderApp } from './renderApp';

/** Fires an event and waits for the promises that it starts, such as an inline solve. */
export async function fireAndSettle(element, eventName, ...eventArguments) {
  fireEvent(element, eventName, ...eventArguments);
  await act(async () => {});
}

/** Presses the control with this accessible label or visible text. */
export function pressNamed(name) {
  return fireAndSettle(
    screen.queryByLabelText(name) ?? screen.getByText(name),
    'press',
  );
}

/** Replaces the text of a note field. */
export function typeNotes(noteNames, fieldLabel = 'Melody notes') {
  return fireAndSettle(
    screen.getByLabelText(fieldLabel),
    'changeText',
    noteNames,
  );
}

/** Renders the app in a tablet window, presses New and returns the dependencies. */
export async function openNewProject(
  overrides,
  windowSize = { width: 1194, height: 834 },
) {
  Dimensions.set({ window: { ...windowSize, scale: 2, fontScale: 1 } });
  const dependencies = await renderApp(overrides);
  await fireAndSettle(await screen.findByText('New'), 'press');
  return dependencies;
}

/** Opens a new project and types `noteNames`. */
export async function openMelody(noteNames = FUX_MELODY, overrides = {}) {
  const dependencies = await openNewProject(overrides);
  await typeNotes(noteNames);
  return dependencies;
}

/** The grid column with the one-based `slotNumber`. */
export function getColumn(slotNumber) {
  return screen.getByLabelText(new RegExp(`^Note ${slotNumber},`));
}

/** What each grid column tells a screen reader, as `{ melody, counter, interval }`. */
export function readColumns() {
  return screen.getAllByLabelText(/^Note \d+,/).map(column => {
    const [, melody, counter, interval] =
      column.props['aria-label'].split(', ');
    return { melody, counter: counter?.replace('counter ', ''), interval };
  });
}

/** Performs a screen reader's action on an element. */
export function performAction(element, actionName) {
  return fireAndSettle(element, 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
