import fs from 'node:fs';
import path from 'node:path';
import { MAX_PITCH, MIN_PITCH } from '../../../src/music/limits';
import { createSampleLibrary } from '../../../src/services/playback/sampleLibrary';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../../src/assets/samples');

test.each(['piano', 'organ'])(
  'the %s transposes no pitch by more than 2 semitones',
  async sound => {
    const library = createSampleLibrary(async asset => asset);
    await library.loadSound(sound);

    for (let pitch = MIN_PITCH; pitch <= MAX_PITCH; pitch++) {
      const { playbackRate } = library.getSample(sound, pitch);
      const semitones = Math.round(12 * Math.log2(playbackRate));
      expect(Math.abs(semitones)).toBeLessThanOrEqual(2);
    }
  },
);

test('the samples take at most 4 MB', () => {
  const byteCount = fs
    .readdirSync(SAMPLE_DIRECTORY)
    .map(fileName => fs.statSync(path.join(SAMPLE_DIRECTORY, fileName)).size)
    .reduce((sum, size) => sum + size);

  expect(byteCount).toBeLessThanOrEqual(4000000);
});
