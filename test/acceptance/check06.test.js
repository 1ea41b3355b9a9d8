import {
  openNewProject,
  pressNamed,
  readColumns,
  typeNotes,
} from '../support/editorScreen';

test('check 6: the penultimate counter note is G♯5 with ficta and G5 without', async () => {
  await openNewProject();
  await pressNamed('Tonic: D');
  await pressNamed('A');
  await pressNamed('Mode: Dorian');
  await pressNamed('Aeolian');
  await typeNotes('A4 C5 B4 D5 C5 B4 A4');
  expect(readColumns().at(-2).counter).toBe('G♯5');

  await pressNamed('Musica ficta');

  expect(readColumns().at(-2).counter).toBe('G5');
});
