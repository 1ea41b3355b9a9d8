import { COMMAND_LATENCY_SECONDS } from './scheduler';

const PAN_BY_VOICE = { melody: -0.25, counter: 0.25, preview: 0 };
const RELEASE_TIME_CONSTANT = 0.035;

/** The release has decayed by about 70 dB when the source stops. */
const RELEASE_SECONDS = 8 * RELEASE_TIME_CONSTANT;

/**
 * Plays one note through its own source, gain and panner, and frees them when the source ends.
 * @param {object} options
 * @param {BaseAudioContext} options.context
 * @param {import('./audioOutput').NoteEvent} options.note
 * @param {{ buffer: AudioBuffer, playbackRate: number }} options.sample
 * @param {import('./audioOutput').AudioPlatform['setEndedHandler']} options.setEndedHandler
 * @param {() => void} options.onEnded
 * @returns {{ stop: () => void }}
 */
export function startSampledNote({
  context,
  note,
  sample,
  setEndedHandler,
  onEnded,
}) {
  const source = context.createBufferSource();
  const envelope = context.createGain();
  const panner = context.createStereoPanner();
  let releaseTime = note.endTime;

  function scheduleRelease() {
    envelope.gain.setTargetAtTime(0, releaseTime, RELEASE_TIME_CONSTANT);
    source.stop(releaseTime + RELEASE_SECONDS);
  }

  // A device frees a started source only after rendering it to its end, so this must not run earlier.
  function freeNodes() {
    setEndedHandler(source, null);
    source.disconnect();
    envelope.disconnect();
    panner.disconnect();
    // On a device, each source holds its own copy of the buffer.
    source.buffer = null;
    onEnded();
  }

  function stop() {
    const stopTime = context.currentTime + COMMAND_LATENCY_SECONDS;
    if (stopTime >= releaseTime) {
      return;
    }
    releaseTime = stopTime;
    if (stopTime < note.startTime) {
      source.stop(stopTime);
      return;
    }
    // On a device, the original release would otherwise restart from full gain.
    envelope.gain.cancelScheduledValues(stopTime);
    scheduleRelease();
  }

  source.buffer = sample.buffer;
  source.playbackRate.value = sample.playbackRate;
  panner.pan.value = PAN_BY_VOICE[note.voice];
  source.connect(envelope).connect(panner).connect(context.destination);
  setEndedHandler(source, freeNodes);
  source.start(note.startTime);
  scheduleRelease();
  return { stop };
}
