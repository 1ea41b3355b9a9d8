/** The file types that `encodeMusicFile` writes, by format id. */
export const EXPORT_FORMATS = {
  midi: { extension: '.mid', mimeType: 'audio/midi' },
  musicxml: {
    extension: '.musicxml',
    mimeType: 'application/vnd.recordare.musicxml+xml',
  },
  mxl: { extension: '.mxl', mimeType: 'application/vnd.recordare.musicxml' },
};
