import {
  MAX_FILE_MEGABYTES,
  MAX_SCORE_MEGABYTES,
} from '../../formats/importError';

const TITLES = {
  unreadable: 'This file could not be read',
  noNotes: 'No notes found',
  tooLarge: 'This file is too large',
};

const CAUSES = {
  accessFailed:
    'Discant could not open it. Save a copy on this device, then import the copy.',
  emptyFile: 'It is empty. Download or export it again.',
  unknownFormat:
    'It is not MIDI or MusicXML. Export the music as a .mid, .musicxml or .mxl file.',
  truncated: 'The file is incomplete. Download or export it again.',
  malformed:
    'Its contents are damaged. Export it again from the program that made it.',
  missingScore:
    'It is an archive without a MusicXML score. Export the music as a .mid, .musicxml or .mxl file.',
  noPitchedNotes: 'Its parts are empty, or hold only rests or chord symbols.',
  percussionOnly:
    'It has only drums. Choose a file that has a voice or a pitched instrument.',
  fileTooLarge: `Discant imports files of up to ${MAX_FILE_MEGABYTES} MB. Export only the part or the bars that you need.`,
  scoreTooLarge: `Its score unpacks to more than ${MAX_SCORE_MEGABYTES} MB. Export only the part or the bars that you need.`,
};

/** The `title` and `cause` that the user reads for a failed import. */
export function describeImportError({ code, reason }) {
  return {
    title: TITLES[code] ?? TITLES.unreadable,
    cause: CAUSES[reason] ?? CAUSES.malformed,
  };
}
