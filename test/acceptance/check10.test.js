import { screen } from '@testing-library/react-native';
import { createMemoryFile } from '../fakes/fileSource';
import { FUX_MELODY } from '../support/buildProject';
import { typeNotes } from '../support/editorScreen';
import { pressControl } from '../support/projectsScreen';
import { renderApp } from '../support/renderApp';

async function exportMelody(noteNames) {
  const { exporter } = await renderApp();
  await pressControl('button', 'New');
  await typeNotes(noteNames);
  await pressControl('button', 'Export');
  await pressControl('button', 'MusicXML (.musicxml)');
  screen.unmount();
  return exporter.files[0];
}

test('check 10: a MusicXML export imports as two parts, with the original melody', async () => {
  const { fileName, bytes } = await exportMelody(FUX_MELODY);
  const { fileSource } = await renderApp();

  fileSource.queuePickedFile(createMemoryFile(fileName, bytes));
  await pressControl('button', 'Import');
  await pressControl('radio', 'Melody');
  expect(screen.getAllByRole('radio')).toHaveLength(2);
  await pressControl('button', 'Confirm');

  expect(await screen.findByLabelText('Melody notes')).toHaveDisplayValue(
    FUX_MELODY,
  );
});
