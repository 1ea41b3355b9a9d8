/**
 * hermes-engine-cli is an older, bare Hermes. This module adds what a device has and it lacks.
 * Add nothing that a device lacks, such as `TextDecoder`, `crypto` or `structuredClone`.
 */

// React Native installs this polyfill, whose signal has no `reason` or `throwIfAborted`.
import {
  AbortController,
  AbortSignal,
} from 'abort-controller/dist/abort-controller';
import { fromByteArray, toByteArray } from 'base64-js';

const LONE_SURROGATE = /[\ud800-\udfff]/gu;

function convertLatin1ToBytes(text) {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) {
    bytes[index] = text.charCodeAt(index);
  }
  return bytes;
}

function convertBytesToLatin1(bytes) {
  return Array.from(bytes, byte => String.fromCharCode(byte)).join('');
}

class TextEncoder {
  encoding = 'utf-8';

  encode(text = '') {
    const wellFormedText = text.replace(LONE_SURROGATE, '\ufffd');
    return convertLatin1ToBytes(unescape(encodeURIComponent(wellFormedText)));
  }
}

function at(index) {
  return this[index < 0 ? this.length + index : index];
}

/** The CLI is built without `Intl`. This covers the app's one use: an integer in English. */
function toLocaleString() {
  return String(this).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** The CLI's own `setTimeout` ignores its delay, so each timer requeues itself until it is due. */
function createTimers(enqueueTask) {
  const activeTimerIds = new Set();
  let nextTimerId = 1;

  function setTimeout(callback, delay = 0, ...callbackArguments) {
    const timerId = nextTimerId++;
    const dueTime = Date.now() + delay;
    activeTimerIds.add(timerId);
    enqueueTask(function pollTimer() {
      if (activeTimerIds.has(timerId) && Date.now() < dueTime) {
        enqueueTask(pollTimer);
      } else if (activeTimerIds.delete(timerId)) {
        callback(...callbackArguments);
      }
    });
    return timerId;
  }

  function clearTimeout(timerId) {
    activeTimerIds.delete(timerId);
  }

  return { setTimeout, clearTimeout };
}

if (global.HermesInternal) {
  const { print, setImmediate } = global;
  Object.assign(global, {
    ...createTimers(setImmediate),
    AbortController,
    AbortSignal,
    TextEncoder,
    atob: base64 => convertBytesToLatin1(toByteArray(base64)),
    btoa: text => fromByteArray(convertLatin1ToBytes(text)),
    console: { log: print, warn: print, error: print },
    global,
    performance: { now: Date.now },
    queueMicrotask: callback => Promise.resolve().then(callback),
  });

  const TypedArray = Object.getPrototypeOf(Uint8Array);
  for (const { prototype } of [Array, String, TypedArray]) {
    Object.defineProperty(prototype, 'at', { value: at, writable: true });
  }
  Object.assign(Number.prototype, { toLocaleString });
}
