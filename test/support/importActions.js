import { screen } from '@testing-library/react-native';
import { createMemoryFile } from '../fakes/fileSource';
import { pressControl } from './projectsScreen';
import { renderApp } from './renderApp';

/** Renders the app, presses Import and picks a file. Returns the dependencies. */
export async function renderImport(bytes, fileOverrides) {
  const dependencies = await renderApp();
  dependencies.fileSource.queuePickedFile({
    ...createMemoryFile('hymn.mid', bytes),
    ...fileOverrides,
  });
  await pressControl('button', 'Import');
  return dependencies;
}

/** Presses Confirm and returns the text of the Editor's melody field. */
export async function confirmImport() {
  await pressControl('button', 'Confirm');
  return (await screen.findByLabelText('Melody notes')).props.value;
}
