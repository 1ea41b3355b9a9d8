export const SAMPLE_RATE = 48000;

function getFrameIndex(seconds) {
  return Math.round(seconds * SAMPLE_RATE);
}

/** The integer from `-radius` to `radius` for which `getScore` is highest. */
function findBestOffset(radius, getScore) {
  const scores = Array.from({ length: 2 * radius + 1 }, (_, index) =>
    getScore(index - radius),
  );
  return scores.indexOf(Math.max(...scores)) - radius;
}

/** The frames of `signal` from `startSeconds`, for `durationSeconds`. */
export function sliceSignal(signal, startSeconds, durationSeconds) {
  const startIndex = getFrameIndex(startSeconds);
  return signal.subarray(
    startIndex,
    startIndex + getFrameIndex(durationSeconds),
  );
}

/** `signal` without its leading and trailing zeros. */
export function trimSilence(signal) {
  return signal.subarray(
    signal.findIndex(Boolean),
    signal.findLastIndex(Boolean) + 1,
  );
}

/** A one-pole low-pass filter with its cutoff at `cutoffFrequency`. */
export function applyLowPass(signal, cutoffFrequency) {
  const coefficient = (2 * Math.PI * cutoffFrequency) / SAMPLE_RATE;
  let output = 0;
  return signal.map(value => (output += coefficient * (value - output)));
}

/** The largest absolute value. */
export function measurePeak(signal) {
  return signal.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

/** The root mean square. */
export function measureRms(signal) {
  return Math.sqrt(
    signal.reduce((sum, value) => sum + value * value, 0) / signal.length,
  );
}

/** The lowest root mean square among consecutive windows of `windowSeconds`. */
export function measureMinimumRms(signal, windowSeconds) {
  const windowCount = Math.floor(signal.length / getFrameIndex(windowSeconds));
  const levels = Array.from({ length: windowCount }, (_, index) =>
    measureRms(sliceSignal(signal, index * windowSeconds, windowSeconds)),
  );
  return Math.min(...levels);
}

/** The power of `signal` at `frequency`, by the Goertzel algorithm. */
function measurePower(signal, frequency) {
  const coefficient = 2 * Math.cos((2 * Math.PI * frequency) / SAMPLE_RATE);
  let current = 0;
  let previous = 0;
  for (let index = 0; index < signal.length; index++) {
    const next = signal[index] + coefficient * current - previous;
    previous = current;
    current = next;
  }
  return current ** 2 + previous ** 2 - coefficient * current * previous;
}

/** Cents from the fundamental of `pitch` to the strongest spectral peak within a semitone of it. */
export function measureCentsError(signal, pitch) {
  const fundamental = 440 * 2 ** ((pitch - 69) / 12);
  const windowedSignal = signal.map(
    (value, index) => value * Math.sin((Math.PI * index) / signal.length) ** 2,
  );
  return findBestOffset(100, cents =>
    measurePower(windowedSignal, fundamental * 2 ** (cents / 1200)),
  );
}

/** Milliseconds, up to 25, from `expectedSeconds` to the least-squares match of `template` in `signal`. */
export function measureTimingError(signal, template, expectedSeconds) {
  const expectedIndex = getFrameIndex(expectedSeconds);
  const frameOffset = findBestOffset(getFrameIndex(0.025), offset => {
    let squaredError = 0;
    for (let index = 0; index < template.length; index++) {
      squaredError +=
        (signal[expectedIndex + offset + index] - template[index]) ** 2;
    }
    return -squaredError;
  });
  return (1000 * frameOffset) / SAMPLE_RATE;
}
