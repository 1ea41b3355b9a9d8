import { act, renderHookAsync } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createRecordingPlayer } from '../../dev/recordingPlayer';
import { showToast } from '../../src/context/toast';
import { usePlayback } from '../../src/hooks/usePlayback';
import { useSoundPreview } from '../../src/hooks/useSoundPreview';
import { PlaybackProviders } from '../support/PlaybackProviders';
import { parsePitches } from '../support/buildProject';
import {
  TEST_LINES,
  advanceSeconds,
  formatVoice,
  getStartTimes,
} from '../support/playback';

jest.mock('../../src/context/toast');
jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

async function renderPlayerHook(useHook, { failures, settings } = {}) {
  const player = createRecordingPlayer(failures);
  const view = await renderHookAsync(useHook, {
    initialProps: TEST_LINES,
    wrapper: props => (
      <PlaybackProviders player={player} settings={settings} {...props} />
    ),
  });
  return { ...view, player };
}

async function renderPlaying(options) {
  const view = await renderPlayerHook(usePlayback, options);
  await act(async () => view.result.current.play());
  await waitSeconds(0.5);
  return view;
}

function waitSeconds(seconds) {
  return act(async () => advanceSeconds(seconds));
}

function getToastTitles() {
  return showToast.mock.calls.map(([toast]) => toast.title);
}

test('plays with the sound and note value of the settings', async () => {
  const { player } = await renderPlaying({
    settings: { sound: 'organ', notationValue: 'whole' },
  });

  await waitSeconds(8);

  expect(player.notes[0].sound).toBe('organ');
  expect(getStartTimes(player, 'melody')).toEqual([0, 2, 4, 6]);
});

test('plays a new counter-line from the next slot', async () => {
  const { player, rerenderAsync } = await renderPlaying();

  await rerenderAsync({
    ...TEST_LINES,
    counterPitches: parsePitches('D5 D5 G4 F4'),
  });
  await waitSeconds(4);

  expect(formatVoice(player, 'counter')).toBe('A4 D5 G4 F4');
});

test('does not re-render its caller as the playhead moves', async () => {
  const useCountedPlayback = jest.fn(usePlayback);
  const { result } = await renderPlayerHook(useCountedPlayback);
  await act(async () => result.current.play());
  useCountedPlayback.mockClear();

  await waitSeconds(3.5);

  expect(result.current.playhead.getSlotIndex()).toBe(3);
  expect(useCountedPlayback).not.toHaveBeenCalled();
});

test('previews a drawn pitch', async () => {
  const { player, result } = await renderPlayerHook(usePlayback);

  await act(async () => result.current.previewPitch(67));

  expect(formatVoice(player, 'preview')).toBe('G4');
});

test('useSoundPreview plays the given sound, not the stored one', async () => {
  const { player, result } = await renderPlayerHook(useSoundPreview);

  await act(async () => result.current('organ'));

  expect(player.notes[0].sound).toBe('organ');
});

describe('stops', () => {
  test('on unmount', async () => {
    const { player, unmountAsync } = await renderPlaying();

    await unmountAsync();

    expect(player.getState().isPlaying).toBe(false);
  });

  test('in the background', async () => {
    const { result } = await renderPlaying();

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener('background'),
      ),
    );

    expect(result.current.isPlaying).toBe(false);
  });

  test('on an audio interruption', async () => {
    const { player, result } = await renderPlaying();

    act(() => player.interrupt());

    expect(result.current.isPlaying).toBe(false);
  });
});

describe('a sample that fails to load', () => {
  const failures = { loadError: new Error('Failed to decode audio data.') };

  test('disables playback', async () => {
    const { result } = await renderPlayerHook(usePlayback, { failures });

    await waitSeconds(1);

    expect(result.current.isAvailable).toBe(false);
  });

  test('shows one toast, and none for later drawn notes', async () => {
    const { result } = await renderPlayerHook(usePlayback, { failures });

    await waitSeconds(1);
    await act(async () => result.current.previewPitch(67));

    expect(getToastTitles()).toEqual(['The sound could not be loaded']);
  });
});

describe('an output that cannot resume', () => {
  const failures = {
    resumeError: new Error('Failed to resume audio context.'),
  };

  test('reports Play with a toast and leaves it available', async () => {
    const { result } = await renderPlaying({ failures });

    expect(getToastTitles()).toEqual(['Playback could not start']);
    expect(result.current).toMatchObject({
      isAvailable: true,
      isPlaying: false,
    });
  });

  test('shows no toast for a drawn note', async () => {
    const { result } = await renderPlayerHook(usePlayback, { failures });

    await act(async () => result.current.previewPitch(67));

    expect(getToastTitles()).toEqual([]);
  });
});
