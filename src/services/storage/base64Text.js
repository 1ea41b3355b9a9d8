import { utf8toString } from '@exodus/bytes/utf8.js';
import { fromByteArray, toByteArray } from 'base64-js';

// Files cross the native boundary as base64. The 'utf8' option of react-native-fs makes the same
// conversion in JavaScript, several times more slowly, which would dominate the launch.

/** The UTF-8 bytes of `text`, in base64. */
export function encodeBase64Text(text) {
  return fromByteArray(new TextEncoder().encode(text));
}

/** The inverse of `encodeBase64Text`. Throws on malformed UTF-8. */
export function decodeBase64Text(base64) {
  return utf8toString(toByteArray(base64));
}
