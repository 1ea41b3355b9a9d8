import { render, screen, userEvent } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { OverlayHost } from '../../../../src/components/common/Overlay';
import { AppearanceProvider } from '../../../../src/context/AppearanceContext';
import { DependenciesContext } from '../../../../src/context/DependenciesContext';
import { SettingsProvider } from '../../../../src/context/SettingsContext';
import { solveCounterpoint } from '../../../../src/counterpoint/solveCounterpoint';
import { encodeHandout } from '../../../../src/formats/encode/encodeHandout';
import { encodeMusicFile } from '../../../../src/formats/encodeMusicFile';
import { DEFAULT_SETTINGS } from '../../../../src/project/defaultSettings';
import { serializeSettings } from '../../../../src/project/settingsSchema';
import { ExportSheet } from '../../../../src/screens/Editor/export/ExportSheet';
import { SETTINGS_PATH } from '../../../../src/services/storage/settingsFile';
import { createMemoryExporter } from '../../../fakes/exporter';
import { createMemoryFileStore } from '../../../fakes/fileStore';
import { FUX_MELODY, buildProject } from '../../../support/buildProject';

const project = buildProject(FUX_MELODY, { title: 'Fux: D' });
const { options } = solveCounterpoint(project);
const showToast = jest.spyOn(Toast, 'show');

async function renderSheet({
  exporter = createMemoryExporter(),
  notationValue = 'whole',
  ...props
} = {}) {
  const onClose = jest.fn();
  const fileStore = createMemoryFileStore({
    [SETTINGS_PATH]: serializeSettings({ ...DEFAULT_SETTINGS, notationValue }),
  });
  render(
    <DependenciesContext value={{ exporter, fileStore }}>
      <SettingsProvider>
        <AppearanceProvider>
          <OverlayHost>
            <ExportSheet
              project={project}
              option={options[2]}
              options={options}
              onClose={onClose}
              {...props}
            />
          </OverlayHost>
        </AppearanceProvider>
      </SettingsProvider>
    </DependenciesContext>,
  );
  await screen.findByText('Worksheet', {}, { timeout: 30000 });
  return { files: exporter.files, onClose };
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

function pressButton(name) {
  return userEvent.press(getButton(name));
}

function getCheckbox(rank) {
  return screen.getByRole('checkbox', { name: `Option ${rank}` });
}

beforeEach(() => showToast.mockClear());

describe('choices', () => {
  test.each([
    ['MIDI (.mid)', 'Fux D.mid', 'audio/midi'],
    [
      'MusicXML (.musicxml)',
      'Fux D.musicxml',
      'application/vnd.recordare.musicxml+xml',
    ],
    [
      'Compressed MusicXML (.mxl)',
      'Fux D.mxl',
      'application/vnd.recordare.musicxml',
    ],
    [
      'Worksheet',
      'Fux D worksheet.musicxml',
      'application/vnd.recordare.musicxml+xml',
    ],
  ])('%s shares %s', async (choice, fileName, mimeType) => {
    const { files } = await renderSheet();
    await pressButton(choice);
    expect(files).toMatchObject([{ fileName, mimeType }]);
  });

  test('the file holds the selected option in the note value of the settings', async () => {
    const { files } = await renderSheet({ notationValue: 'half' });
    await pressButton('MIDI (.mid)');
    expect(files[0].bytes).toEqual(
      encodeMusicFile({
        project,
        option: options[2],
        notationValue: 'half',
        format: 'midi',
      }),
    );
  });

  test("a student's line is offered without the handout", async () => {
    await renderSheet({ option: { ...options[0], rank: 0 }, options: [] });
    expect(
      screen.getByText('Fux: D · Your line · Whole notes'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Handout')).toBeNull();
  });
});

describe('outcomes', () => {
  test('a share closes the sheet', async () => {
    const { onClose } = await renderSheet();
    await pressButton('MIDI (.mid)');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('a cancelled share is silent and leaves the sheet open', async () => {
    const { onClose } = await renderSheet({
      exporter: { shareFile: async () => false },
    });
    await pressButton('MIDI (.mid)');
    expect(showToast).not.toHaveBeenCalled();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('a failure shows a toast and can be retried', async () => {
    const shareFile = jest.fn().mockRejectedValue(new Error('ENOSPC'));
    await renderSheet({ exporter: { shareFile } });
    await pressButton('MIDI (.mid)');
    expect(showToast).toHaveBeenCalledWith(
      expect.objectContaining({ text1: 'The file could not be exported' }),
    );
    expect(getButton('MIDI (.mid)')).toBeEnabled();
  });

  test('a pending export disables the other choices', async () => {
    await renderSheet({ exporter: { shareFile: () => new Promise(() => {}) } });
    await pressButton('MIDI (.mid)');
    expect(getButton('MIDI (.mid)')).toBeBusy();
    expect(getButton('Worksheet')).toBeDisabled();
  });
});

describe('handout', () => {
  test('starts with the selected option ticked, even beyond the first page', async () => {
    await renderSheet({ option: options[13] });
    await pressButton('Handout');
    expect(getCheckbox(14)).toBeChecked();
  });

  test('exports the ticked options in rank order', async () => {
    const { files } = await renderSheet();
    await pressButton('Handout');
    await userEvent.press(getCheckbox(1));
    await pressButton('Export 2 options');
    expect(files[0].fileName).toBe('Fux D handout.musicxml');
    expect(files[0].bytes).toEqual(
      encodeHandout({
        project,
        options: [options[0], options[2]],
        notationValue: 'whole',
      }),
    );
  });

  test('cannot be exported with nothing ticked', async () => {
    await renderSheet();
    await pressButton('Handout');
    await userEvent.press(getCheckbox(3));
    expect(getButton('Tick an option')).toBeDisabled();
  });

  test('lists further options on request', async () => {
    await renderSheet({ options: options.slice(0, 12) });
    await pressButton('Handout');
    await pressButton('Show more options');
    expect(screen.getAllByRole('checkbox')).toHaveLength(12);
    expect(screen.queryByText('Show more options')).toBeNull();
  });

  test('keeps its ticks after Back', async () => {
    await renderSheet();
    await pressButton('Handout');
    await userEvent.press(getCheckbox(1));
    await pressButton('Back');
    await pressButton('Handout');
    expect(getCheckbox(1)).toBeChecked();
  });
});
