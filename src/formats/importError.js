const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FILE_MEGABYTES = 5;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;

/** The limit on the unpacked score of an .mxl archive. */
export const MAX_SCORE_MEGABYTES = 25;
export const MAX_SCORE_BYTE_COUNT = MAX_SCORE_MEGABYTES * BYTES_PER_MEGABYTE;

/** The error `code` of each `reason`. */
const ERROR_CODES = {
  accessFailed: 'unreadable',
  emptyFile: 'unreadable',
  unknownFormat: 'unreadable',
  truncated: 'unreadable',
  malformed: 'unreadable',
  missingScore: 'unreadable',
  noPitchedNotes: 'noNotes',
  percussionOnly: 'noNotes',
  fileTooLarge: 'tooLarge',
  scoreTooLarge: 'tooLarge',
};

/** A file that cannot be imported. `reason` is a key of `ERROR_CODES`, and refines `code`. */
export class ImportError extends Error {
  constructor(reason, message) {
    super(message);
    this.name = 'ImportError';
    this.code = ERROR_CODES[reason];
    this.reason = reason;
  }
}

/** Throws if `byteCount` exceeds `MAX_FILE_BYTE_COUNT`. */
export function assertFileSize(byteCount) {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new ImportError(
      'fileTooLarge',
      `byteCount ${byteCount} exceeds ${MAX_FILE_BYTE_COUNT}.`,
    );
  }
}

/** Returns `decode()`, a library call on the file's data, and rethrows its failure as `malformed`. */
export function callDecoder(decode) {
  try {
    return decode();
  } catch (error) {
    throw error instanceof ImportError
      ? error
      : new ImportError('malformed', String(error));
  }
}
