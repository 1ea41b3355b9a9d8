import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { createRecordingPlayer } from '../../../../dev/recordingPlayer';
import { usePlayback } from '../../../../src/hooks/usePlayback';
import { TransportBar } from '../../../../src/screens/Editor/transport/TransportBar';
import { TransportCard } from '../../../../src/screens/Editor/transport/TransportCard';
import { PlaybackProviders } from '../../../support/PlaybackProviders';
import {
  TEST_LINES,
  advanceSeconds,
  formatVoice,
} from '../../../support/playback';

jest.useFakeTimers();

function ConnectedTransport({ Transport, lines }) {
  return <Transport playback={usePlayback({ ...TEST_LINES, ...lines })} />;
}

async function renderTransport(Transport, { failures, lines } = {}) {
  const player = createRecordingPlayer(failures);
  await renderAsync(
    <PlaybackProviders player={player}>
      <ConnectedTransport Transport={Transport} lines={lines} />
    </PlaybackProviders>,
  );
  await waitSeconds(1);
  return player;
}

function waitSeconds(seconds) {
  return act(async () => advanceSeconds(seconds));
}

function pressControl(role, name) {
  return fireEventAsync.press(screen.getByRole(role, { name }));
}

describe.each([
  ['TransportCard', TransportCard],
  ['TransportBar', TransportBar],
])('%s', (_, Transport) => {
  test('plays until Stop', async () => {
    const player = await renderTransport(Transport);

    await pressControl('button', 'Play');
    await waitSeconds(1.5);
    await pressControl('button', 'Stop');
    await waitSeconds(3);

    expect(formatVoice(player, 'melody')).toBe('D4 F4');
  });

  test('repeats with Loop on', async () => {
    const player = await renderTransport(Transport);

    await pressControl('switch', 'Loop');
    await pressControl('button', 'Play');
    await waitSeconds(5.5);

    expect(formatVoice(player, 'melody')).toBe('D4 F4 E4 D4 D4 F4');
  });

  test('solos the counter-line', async () => {
    const player = await renderTransport(Transport);

    await pressControl('radio', 'Counter');
    await pressControl('button', 'Play');

    expect(player.notes.map(note => note.voice)).toEqual(['counter']);
  });

  test('disables Play for an empty melody', async () => {
    await renderTransport(Transport, { lines: { melodyPitches: [null] } });

    expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
  });

  test('disables Play and says why if a sample fails to load', async () => {
    await renderTransport(Transport, {
      failures: { loadError: new Error('Decoder failed.') },
    });

    expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
    expect(screen.getByText('Sound unavailable')).toBeOnTheScreen();
  });

  test('enables Play once the sound reloads', async () => {
    const player = await renderTransport(Transport, {
      failures: { loadError: new Error('Decoder failed.') },
    });

    player.failures.loadError = null;
    await pressControl('button', 'Reload sound');

    expect(screen.getByRole('button', { name: 'Play' })).toBeEnabled();
  });
});

test('TransportCard shows the sounding note', async () => {
  await renderTransport(TransportCard);

  await pressControl('button', 'Play');
  await waitSeconds(2.5);

  expect(screen.getByText('Note 3 of 4')).toBeOnTheScreen();
});

test('TransportCard says when the melody plays alone', async () => {
  await renderTransport(TransportCard, { lines: { counterPitches: null } });

  expect(screen.getByText('Piano · melody only')).toBeOnTheScreen();
});
