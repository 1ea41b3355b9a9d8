import { getAssetByID } from '@react-native/assets-registry/registry';
import { createAudioOutput } from '../../src/services/playback/audioOutput';
import { createPlayer } from '../../src/services/playback/player';

async function decodeAsset(context, asset) {
  const { httpServerLocation, name, type } = getAssetByID(asset);
  const url = `${httpServerLocation}/${name}.${type}`;
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}.`);
  }
  return context.decodeAudioData(await response.arrayBuffer());
}

/** @type {import('../../src/services/playback/audioOutput').AudioPlatform} */
export const BROWSER_AUDIO_PLATFORM = {
  createContext: () => new AudioContext(),
  decodeAsset,
  setEndedHandler(source, handler) {
    source.onended = handler;
  },
};

/** The player on the browser's Web Audio, with samples that Metro serves. */
export function createBrowserPlayer() {
  return createPlayer(createAudioOutput(BROWSER_AUDIO_PLATFORM));
}
