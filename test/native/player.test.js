import { Image } from 'react-native';
import { installNativeAudio } from '../fakes/nativeAudio';
import { advanceSeconds, buildTestSequence } from '../support/playback';

// An AudioContext creates a worklet runtime, which exists only on a device.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createWorkletRuntime: () => null,
}));
// Metro's asset modules are numbers, and Jest's are objects, which the decoder rejects.
jest.mock('../../src/assets/samples', () => ({
  SAMPLE_ASSETS: {
    piano: [
      { pitch: 62, asset: 1 },
      { pitch: 70, asset: 2 },
    ],
  },
}));
jest.useFakeTimers();

const nativeAudio = installNativeAudio();
const { createDevicePlayer } = require('../../src/native/player');

let player;

beforeEach(() => {
  jest
    .spyOn(Image, 'resolveAssetSource')
    .mockReturnValue({ uri: 'file:///sample.flac' });
  nativeAudio.context = null;
  nativeAudio.sources = [];
  nativeAudio.decodeFile.mockClear();
  player = createDevicePlayer();
});

afterEach(() => {
  player.stop();
  jest.runAllTimers();
});

test('creates no audio context before a sound is needed', () => {
  player.suspend();

  expect(nativeAudio.context).toBeNull();
});

test("decodes each sample once, at the context's sample rate", async () => {
  await Promise.all([
    player.loadSound('piano'),
    player.play(buildTestSequence()),
  ]);

  const sampleRates = nativeAudio.decodeFile.mock.calls.map(
    ([, sampleRate]) => sampleRate,
  );
  expect(sampleRates).toEqual([48000, 48000]);
});

test('loads a sound again after a failure', async () => {
  nativeAudio.decodeFile.mockRejectedValueOnce(new Error('Decoder failed.'));

  await expect(player.loadSound('piano')).rejects.toThrow('piano samples');
  await expect(player.loadSound('piano')).resolves.toBeUndefined();
});

test('frees every node, buffer and listener after 1,000 notes and stop', async () => {
  const sequence = buildTestSequence({ isLooping: true });
  await player.play(sequence);
  advanceSeconds(499.9);
  player.setSequence(sequence);

  player.stop();
  advanceSeconds(1);

  expect(nativeAudio.sources.length).toBeGreaterThanOrEqual(1000);
  expect(
    nativeAudio.sources.filter(source => !source.hasEnded || source.buffer),
  ).toHaveLength(0);
  expect(nativeAudio.connectedNodes.size).toBe(0);
  expect(nativeAudio.listeners.size).toBe(0);
});

test('holds the audio focus only while playing', async () => {
  await player.play(buildTestSequence());
  expect(nativeAudio.hasAudioFocus).toBe(true);

  jest.runAllTimers();
  expect(nativeAudio.hasAudioFocus).toBe(false);
});

test.each([
  ['interruption', { type: 'began' }, false],
  ['interruption', { type: 'ended' }, true],
  ['routeChange', { reason: 'OldDeviceUnavailable' }, false],
  ['routeChange', { reason: 'NewDeviceAvailable' }, true],
])('after %s %j, isPlaying is %s', async (eventName, event, isPlaying) => {
  await player.play(buildTestSequence());

  nativeAudio.emitEvent(eventName, event);

  expect(player.getState().isPlaying).toBe(isPlaying);
});

test('suspends the context once the last release has ended', async () => {
  await player.play(buildTestSequence());
  advanceSeconds(0.5);

  player.suspend();
  expect(nativeAudio.context.state).toBe('running');
  advanceSeconds(0.5);
  expect(nativeAudio.context.state).toBe('suspended');
});

test('play cancels a pending suspension', async () => {
  await player.play(buildTestSequence());
  player.suspend();

  await player.play(buildTestSequence({ melodyPitches: [null, null, 62] }));
  advanceSeconds(1);

  expect(nativeAudio.context.state).toBe('running');
});

test('starts a preview synchronously on a running context', async () => {
  await player.preview('piano', [62]);

  player.preview('piano', [64]);

  expect(nativeAudio.sources).toHaveLength(2);
});

test('a preview cancels a pending suspension', async () => {
  await player.preview('piano', [62]);
  player.suspend();

  await player.preview('piano', [64]);
  jest.runAllTimers();

  expect(nativeAudio.context.state).toBe('running');
});
