import { SAMPLE_ASSETS } from '../../assets/samples';
import { SEMITONES_PER_OCTAVE } from '../../music/note';

/**
 * Decodes and caches the bundled samples.
 * @param {(asset: number) => Promise<AudioBuffer>} decodeAsset
 */
export function createSampleLibrary(decodeAsset) {
  const loadPromises = new Map();
  const samplesBySound = new Map();

  async function decodeSound(sound) {
    const samples = await Promise.all(
      SAMPLE_ASSETS[sound].map(async ({ pitch, asset }) => ({
        pitch,
        buffer: await decodeAsset(asset),
      })),
    );
    samplesBySound.set(sound, samples);
  }

  /** Decodes the samples of `sound` once. A failure is not cached, so a later call retries. */
  function loadSound(sound) {
    if (!loadPromises.has(sound)) {
      const loadPromise = decodeSound(sound);
      loadPromise.catch(() => loadPromises.delete(sound));
      loadPromises.set(sound, loadPromise);
    }
    return loadPromises.get(sound);
  }

  /** The loaded sample nearest to `pitch`, and the playback rate that transposes it to `pitch`. */
  function getSample(sound, pitch) {
    const nearestSample = samplesBySound
      .get(sound)
      .reduce((nearest, sample) =>
        Math.abs(sample.pitch - pitch) < Math.abs(nearest.pitch - pitch)
          ? sample
          : nearest,
      );
    return {
      buffer: nearestSample.buffer,
      playbackRate: 2 ** ((pitch - nearestSample.pitch) / SEMITONES_PER_OCTAVE),
    };
  }

  return { loadSound, isLoaded: sound => samplesBySound.has(sound), getSample };
}
