import { zipSync } from 'fflate';
import { encodeMusicXml } from './encodeMusicXml';
import { EXPORT_FORMATS } from './exportFormats';
import { createElement, encodeXml } from './xml';

const SCORE_PATH = 'score.musicxml';

const CONTAINER = createElement('container', [
  createElement('rootfiles', [
    createElement('rootfile', [], {
      'full-path': SCORE_PATH,
      'media-type': EXPORT_FORMATS.musicxml.mimeType,
    }),
  ]),
]);

/** Compressed MusicXML. The format requires `mimetype` to be the first entry, uncompressed. */
export function encodeMxl(project, score) {
  const mimeTypeBytes = new TextEncoder().encode(EXPORT_FORMATS.mxl.mimeType);
  return zipSync({
    mimetype: [mimeTypeBytes, { level: 0 }],
    'META-INF/container.xml': encodeXml(CONTAINER),
    [SCORE_PATH]: encodeMusicXml(project, score),
  });
}
