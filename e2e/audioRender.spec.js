import {
  SAMPLE_RATE,
  applyLowPass,
  measureCentsError,
  measureMinimumRms,
  measurePeak,
  measureRms,
  measureTimingError,
  sliceSignal,
  trimSilence,
} from './support/audioAnalysis';
import { expect, test } from './support/fixtures';

const ALL_PITCHES = Array.from({ length: 61 }, (_, index) => 36 + index);

/** A slot at this tempo is not a whole number of frames, so rounding errors would accumulate. */
const TEMPO_BPM = 173;
const SLOT_SECONDS = 120 / TEMPO_BPM;

const DEFAULT_SEQUENCE_OPTIONS = {
  counterPitches: null,
  tempoBpm: TEMPO_BPM,
  notationValue: 'half',
  sound: 'organ',
  solo: 'both',
  isLooping: false,
};

function renderAudio(page, sequenceOptions, timeline) {
  return page.evaluate(options => window.renderOfflineAudio(options), {
    sequenceOptions: { ...DEFAULT_SEQUENCE_OPTIONS, ...sequenceOptions },
    sampleRate: SAMPLE_RATE,
    ...timeline,
  });
}

/** The spread, in milliseconds, of the timing errors of the first note's repeats. */
function measureTimingSpread(channel, periodSeconds, repeatCount) {
  // Notes start between frames, so high partials can match best one whole cycle away.
  const signal = applyLowPass(channel, 200);
  // By this time in a slot, the release of the previous note has ended.
  const templateSeconds = 0.35;
  const template = sliceSignal(signal, templateSeconds, 0.1);
  const errors = Array.from({ length: repeatCount }, (_, index) =>
    measureTimingError(
      signal,
      template,
      templateSeconds + index * periodSeconds,
    ),
  );
  return Math.max(...errors) - Math.min(...errors);
}

test.beforeEach(async ({ page }) => {
  // The preview page gives the samples' origin. The app itself is not needed.
  await page.route('**/dev/index.bundle*', route =>
    route.fulfill({ contentType: 'text/javascript', body: '' }),
  );
  await page.goto('/preview');
  await page.addScriptTag({
    url: '/dev/offlineAudio.bundle?platform=web&dev=false&minify=false',
  });
});

for (const sound of ['piano', 'organ']) {
  test.describe(sound, () => {
    test('every pitch from 36 to 96 is within 20 cents', async ({ page }) => {
      const { left } = await renderAudio(
        page,
        { sound, melodyPitches: ALL_PITCHES, tempoBpm: 120 },
        { durationSeconds: ALL_PITCHES.length },
      );

      const errors = ALL_PITCHES.map((pitch, index) =>
        measureCentsError(sliceSignal(left, index + 0.1, 0.9), pitch),
      );
      expect(measurePeak(errors)).toBeLessThanOrEqual(20);
    });

    test('repeats of one pitch are evenly spaced within 5 ms', async ({
      page,
    }) => {
      const { left } = await renderAudio(
        page,
        { sound, melodyPitches: new Array(16).fill(60) },
        { durationSeconds: 12 },
      );

      expect(measureTimingSpread(left, SLOT_SECONDS, 16)).toBeLessThan(5);
    });

    test('20 loops have no drift and no gap', async ({ page }) => {
      const loopSeconds = 3 * SLOT_SECONDS;
      const { left } = await renderAudio(
        page,
        { sound, melodyPitches: [62, 64, 65], isLooping: true },
        { durationSeconds: 44 },
      );

      const loops = sliceSignal(left, 0.1, 20 * loopSeconds);
      expect(measureTimingSpread(left, loopSeconds, 21)).toBeLessThan(1);
      expect(measureMinimumRms(loops, 0.005)).toBeGreaterThan(0.005);
    });

    test('two voices in unison do not clip at any pitch', async ({ page }) => {
      const { left } = await renderAudio(
        page,
        { sound, melodyPitches: ALL_PITCHES, counterPitches: ALL_PITCHES },
        { durationSeconds: 43 },
      );

      expect(measurePeak(left)).toBeGreaterThan(0.3);
      expect(measurePeak(left)).toBeLessThan(1);
    });

    for (const [description, stopSeconds] of [
      ['a complete note', undefined],
      ['a note that Stop shortens', 0.25],
    ]) {
      test(`${description} starts and ends without a click`, async ({
        page,
      }) => {
        const { left } = await renderAudio(
          page,
          { sound, melodyPitches: [48] },
          { durationSeconds: 2, stopSeconds },
        );

        const note = trimSilence(left);
        expect(measurePeak(note)).toBeGreaterThan(0.1);
        expect(measurePeak(note.subarray(0, 8))).toBeLessThan(0.002);
        expect(measurePeak(note.subarray(-240))).toBeLessThan(0.002);
      });
    }
  });
}

test('the organ sustains a 6-second note at the highest playback rate', async ({
  page,
}) => {
  const { left } = await renderAudio(
    page,
    { melodyPitches: [64], tempoBpm: 40, notationValue: 'whole' },
    { durationSeconds: 7 },
  );

  const earlyLevel = measureRms(sliceSignal(left, 1, 1));
  const finalLevel = measureRms(sliceSignal(left, 5.8, 0.2));
  expect(finalLevel / earlyLevel).toBeGreaterThan(0.7);
});

test('Stop silences the sounding note and the queued note', async ({
  page,
}) => {
  const { left } = await renderAudio(
    page,
    { melodyPitches: [62, 64] },
    { durationSeconds: 2, stopSeconds: 0.5 },
  );

  expect(measurePeak(sliceSignal(left, 0.7, 1.3))).toBeLessThan(0.002);
});

test('a queued note that an edit replaces is never heard', async ({ page }) => {
  const change = { seconds: 0.5, sequenceOptions: { melodyPitches: [62, 69] } };
  const edited = await renderAudio(
    page,
    { melodyPitches: [62, 64] },
    { durationSeconds: 2, change },
  );
  const expected = await renderAudio(page, change.sequenceOptions, {
    durationSeconds: 2,
  });

  const difference = edited.left.map(
    (value, index) => value - expected.left[index],
  );
  expect(measurePeak(difference)).toBeLessThan(0.0001);
});

for (const [solo, expectedRatio] of [
  ['melody', 1.5],
  ['counter', 1 / 1.5],
]) {
  test(`the ${solo} is panned slightly to its side`, async ({ page }) => {
    const { left, right } = await renderAudio(
      page,
      { melodyPitches: [62], counterPitches: [69], solo },
      { durationSeconds: 1.5 },
    );

    expect(measureRms(left) / measureRms(right)).toBeCloseTo(expectedRatio, 1);
  });
}

test('no node is left connected after 1,000 notes and Stop', async ({
  page,
}) => {
  const { noteCount, connectedNodeCount } = await renderAudio(
    page,
    {
      melodyPitches: [62, 64],
      counterPitches: [69, 67],
      tempoBpm: 6000,
      isLooping: true,
    },
    { durationSeconds: 11, stopSeconds: 10 },
  );

  expect(noteCount).toBeGreaterThanOrEqual(1000);
  expect(connectedNodeCount).toBe(0);
});
