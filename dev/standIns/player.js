import { getAssetByID } from '@react-native/assets-registry/registry';
import { SAMPLE_ASSETS } from '../../src/assets/samples';
import { createAudioOutput } from '../../src/services/playback/audioOutput';
import { createPlayer } from '../../src/services/playback/player';

const downloadsByAsset = new Map();

async function downloadAsset(asset) {
  const { httpServerLocation, name, type } = getAssetByID(asset);
  const url = `${httpServerLocation}/${name}.${type}`;
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}.`);
  }
  return response.arrayBuffer();
}

/** Starts a download for `decodeAsset` to use. If it fails, `decodeAsset` downloads again. */
function preloadAsset({ asset }) {
  const download = downloadAsset(asset);
  downloadsByAsset.set(asset, download);
  download.catch(() => downloadsByAsset.delete(asset));
}

async function decodeAsset(context, asset) {
  const download = downloadsByAsset.get(asset) ?? downloadAsset(asset);
  // Decoding detaches the buffer, so a download serves once.
  downloadsByAsset.delete(asset);
  return context.decodeAudioData(await download);
}

/** @type {import('../../src/services/playback/audioOutput').AudioPlatform} */
export const BROWSER_AUDIO_PLATFORM = {
  createContext: () => new AudioContext(),
  decodeAsset,
  setEndedHandler(source, handler) {
    source.onended = handler;
  },
};

/** The player on the browser's Web Audio, whose samples download with the page, so that it plays offline. */
export function createBrowserPlayer() {
  Object.values(SAMPLE_ASSETS).flat().forEach(preloadAsset);
  return createPlayer(createAudioOutput(BROWSER_AUDIO_PLATFORM));
}
