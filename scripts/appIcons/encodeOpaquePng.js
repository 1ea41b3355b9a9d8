import { crc32, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
const BIT_DEPTH = 8;
const COLOR_TYPE_RGB = 2;
const FILTER_NONE = 0;
const RGBA_CHANNEL_COUNT = 4;
const ALPHA_CHANNEL_INDEX = 3;

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type, data) {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([
    encodeUint32(data.length),
    body,
    encodeUint32(crc32(body)),
  ]);
}

/** Encodes RGBA pixels as an RGB PNG. The App Store refuses an icon with an alpha channel, and resvg always writes one. */
export function encodeOpaquePng({ width, height, pixels }) {
  const rowByteCount = width * RGBA_CHANNEL_COUNT;
  const scanlines = Array.from({ length: height }, (_, rowIndex) => {
    const rgbBytes = pixels
      .subarray(rowIndex * rowByteCount, (rowIndex + 1) * rowByteCount)
      .filter(
        (byte, index) => index % RGBA_CHANNEL_COUNT !== ALPHA_CHANNEL_INDEX,
      );
    return Buffer.concat([Buffer.of(FILTER_NONE), rgbBytes]);
  });
  const header = Buffer.concat([
    encodeUint32(width),
    encodeUint32(height),
    Buffer.of(BIT_DEPTH, COLOR_TYPE_RGB, 0, 0, 0),
  ]);
  return Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(Buffer.concat(scanlines))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
