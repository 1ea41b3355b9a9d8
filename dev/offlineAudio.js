// Entry point of e2e/audioRender.spec.js: the real player and samples on an OfflineAudioContext.
import { createAudioOutput } from '../src/services/playback/audioOutput';
import { createPlayer } from '../src/services/playback/player';
import { buildSequence } from '../src/services/playback/sequence';
import { BROWSER_AUDIO_PLATFORM } from './standIns/player';

const CHANNEL_COUNT = 2;

/** Rendering pauses at this interval, which is shorter than the scheduler's lookahead. */
const PAUSE_INTERVAL_SECONDS = 0.25;

/** Longer than the scheduler's timer interval, so that it ticks during each pause. */
const PAUSE_MILLISECONDS = 30;

/** Returns a live set of the page's audio nodes that have an outgoing connection. */
function trackConnectedNodes() {
  const nodes = new Set();
  const { connect, disconnect } = AudioNode.prototype;
  AudioNode.prototype.connect = function (destination) {
    nodes.add(this);
    return connect.call(this, destination);
  };
  AudioNode.prototype.disconnect = function () {
    nodes.delete(this);
    disconnect.call(this);
  };
  return nodes;
}

const connectedNodes = trackConnectedNodes();

/**
 * Plays `buildSequence(sequenceOptions)` for `durationSeconds`. At `stopSeconds` it stops, and at
 * `change.seconds` it applies `change.sequenceOptions`. Both times are multiples of 0.25.
 */
async function renderOfflineAudio({
  sequenceOptions,
  sampleRate,
  durationSeconds,
  stopSeconds,
  change,
}) {
  const context = new OfflineAudioContext(
    CHANNEL_COUNT,
    Math.ceil(durationSeconds * sampleRate),
    sampleRate,
  );
  const output = createAudioOutput({
    ...BROWSER_AUDIO_PLATFORM,
    createContext: () => context,
  });
  let noteCount = 0;
  const player = createPlayer({
    ...output,
    // An offline context rejects `resume` before `startRendering`.
    resume: async () => {},
    startNote(note) {
      noteCount += 1;
      return output.startNote(note);
    },
  });

  async function pauseRendering(seconds) {
    await context.suspend(seconds);
    await new Promise(resolve => setTimeout(resolve, PAUSE_MILLISECONDS));
    if (seconds === change?.seconds) {
      player.setSequence(
        buildSequence({ ...sequenceOptions, ...change.sequenceOptions }),
      );
    }
    if (seconds === stopSeconds) {
      player.stop();
    }
    await context.resume();
  }

  await player.play(buildSequence(sequenceOptions));
  for (
    let seconds = PAUSE_INTERVAL_SECONDS;
    seconds < durationSeconds;
    seconds += PAUSE_INTERVAL_SECONDS
  ) {
    pauseRendering(seconds);
  }
  const buffer = await context.startRendering();
  player.stop();
  return {
    left: buffer.getChannelData(0),
    right: buffer.getChannelData(1),
    noteCount,
    connectedNodeCount: connectedNodes.size,
  };
}

window.renderOfflineAudio = renderOfflineAudio;
