import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** Decodes UTF-8, or UTF-16 with a byte order mark. */
export function decodeText(bytes) {
  return legacyHookDecode(bytes);
}

/** The bytes of a string that has one character for each byte. */
export function encodeByteString(byteString) {
  return Uint8Array.from(byteString, character => character.charCodeAt(0));
}

/** Decodes UTF-8 text that a library has read as one character for each byte. */
export function decodeByteString(byteString) {
  return decodeText(encodeByteString(byteString));
}

/** The four bytes at `offset` as text, such as "MThd". */
export function readSignature(bytes, offset) {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

/** Joins byte arrays into one `Uint8Array`. */
export function concatenateBytes(segments) {
  const bytes = new Uint8Array(
    segments.reduce((byteCount, segment) => byteCount + segment.length, 0),
  );
  let offset = 0;
  for (const segment of segments) {
    bytes.set(segment, offset);
    offset += segment.length;
  }
  return bytes;
}
