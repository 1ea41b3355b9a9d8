import { AudioContext, AudioManager } from 'react-native-audio-api';
import { createAudioOutput } from '../services/playback/audioOutput';
import { createPlayer } from '../services/playback/player';

/** @type {import('../services/playback/audioOutput').AudioPlatform} */
const DEVICE_AUDIO_PLATFORM = {
  createContext: () => new AudioContext(),
  // The context's method resamples to the context's rate, which the standalone function does not.
  decodeAsset: (context, asset) => context.decodeAudioData(asset),
  setEndedHandler(source, handler) {
    source.onEnded = handler;
  },
};

/** Reports calls, other apps' audio and, on iOS, unplugged headphones. Holds Android's audio focus. */
function observeInterruptions(onInterruption) {
  const subscriptions = [
    AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') {
        onInterruption();
      }
    }),
    AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') {
        onInterruption();
      }
    }),
  ];
  AudioManager.observeAudioInterruptions(true);
  return () => {
    AudioManager.observeAudioInterruptions(false);
    subscriptions.forEach(subscription => subscription.remove());
  };
}

/** The player on react-native-audio-api. */
export function createDevicePlayer() {
  return createPlayer(
    createAudioOutput(DEVICE_AUDIO_PLATFORM),
    observeInterruptions,
  );
}
