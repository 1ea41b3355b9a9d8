import { NativeModules } from 'react-native';

function createParam(value) {
  return {
    value,
    checkCurveExclusion: () => ({ status: 'success' }),
    setValueAtTime() {},
    setTargetAtTime() {},
    cancelScheduledValues() {},
  };
}

/**
 * Installs a model of react-native-audio-api's C++ half, so that its real JavaScript half runs in
 * Jest. Call it before the library is imported. The clock follows Jest's fake timers.
 */
export function installNativeAudio() {
  const listeners = new Map();
  let nextListenerId = 1;
  const nativeAudio = {
    context: null,
    connectedNodes: new Set(),
    sources: [],
    listeners,
    hasAudioFocus: false,
    decodeFile: jest.fn(async () => ({ getChannelData() {} })),
    emitEvent(eventName, event) {
      [...listeners.values()]
        .filter(({ name }) => name === eventName)
        .forEach(({ callback }) => callback(event));
    },
  };

  function createNode(properties) {
    const node = {
      ...properties,
      connect: () => nativeAudio.connectedNodes.add(node),
      disconnect: () => nativeAudio.connectedNodes.delete(node),
    };
    return node;
  }

  function createBufferSource() {
    let endTimer = null;
    let endedListenerId = null;

    // A source that was disconnected early is not rendered, and so never ends.
    function endSource() {
      if (nativeAudio.connectedNodes.has(source)) {
        source.hasEnded = true;
        listeners.get(endedListenerId)?.callback({});
      }
    }

    const source = createNode({
      hasEnded: false,
      detune: createParam(0),
      playbackRate: createParam(1),
      setBuffer(buffer) {
        source.buffer = buffer;
      },
      start: () => nativeAudio.sources.push(source),
      stop(time) {
        clearTimeout(endTimer);
        endTimer = setTimeout(
          endSource,
          (time - nativeAudio.context.currentTime) * 1000,
        );
      },
    });
    return Object.defineProperty(source, 'onEnded', {
      set(listenerId) {
        listeners.delete(endedListenerId);
        endedListenerId = listenerId;
      },
    });
  }

  global.createAudioContext = sampleRate => {
    const creationTime = Date.now();
    nativeAudio.context = {
      sampleRate,
      state: 'suspended',
      destination: createNode(),
      get currentTime() {
        return (Date.now() - creationTime) / 1000;
      },
      async resume() {
        this.state = 'running';
      },
      async suspend() {
        this.state = 'suspended';
      },
      createBufferSource,
      createGain: () => createNode({ gain: createParam(1) }),
      createStereoPanner: () => createNode({ pan: createParam(0) }),
    };
    return nativeAudio.context;
  };
  global.createAudioDecoder = () => ({
    decodeWithFilePath: nativeAudio.decodeFile,
  });
  global.AudioEventEmitter = {
    addAudioEventListener(name, callback) {
      const listenerId = String(nextListenerId++);
      listeners.set(listenerId, { name, callback });
      return listenerId;
    },
    removeAudioEventListener: (_, listenerId) => listeners.delete(listenerId),
  };
  NativeModules.AudioAPIModule = {
    install() {},
    getDevicePreferredSampleRate: () => 48000,
    observeAudioInterruptions(_, isEnabled) {
      nativeAudio.hasAudioFocus = isEnabled;
    },
  };
  return nativeAudio;
}
