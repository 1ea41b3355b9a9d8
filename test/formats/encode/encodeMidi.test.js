import { parseMidi } from 'midi-file';
import { encodeMusicFile } from '../../../src/formats/encodeMusicFile';
import { buildProject, parsePitches } from '../../support/buildProject';
import { SPECIAL_TITLES } from '../../support/exportCases';

function exportMidi(
  melody,
  counter,
  { notationValue = 'whole', ...overrides } = {},
) {
  return parseMidi(
    encodeMusicFile({
      project: buildProject(melody, overrides),
      option: { pitches: parsePitches(counter) },
      notationValue,
      format: 'midi',
    }),
  );
}

function findEvent(track, type) {
  return track.find(event => event.type === type);
}

/** "noteOn 62 at 0", with the time in beats. */
function listNoteEvents({ header, tracks }, trackIndex) {
  let ticks = 0;
  return tracks[trackIndex].flatMap(({ type, noteNumber, deltaTime }) => {
    ticks += deltaTime;
    return noteNumber
      ? [`${type} ${noteNumber} at ${ticks / header.ticksPerBeat}`]
      : [];
  });
}

test('the voices are named tracks of a format 1 file, on separate channels', () => {
  const { header, tracks } = exportMidi('D4 E4 D4', 'A4 C#5 D5');
  const voices = tracks
    .slice(1)
    .map(track => [
      findEvent(track, 'trackName').text,
      findEvent(track, 'noteOn').channel,
    ]);
  expect(header.format).toBe(1);
  expect(voices).toEqual([
    ['Melody', 0],
    ['Counterpoint', 1],
  ]);
});

test.each(SPECIAL_TITLES)('the conductor track is named %s in UTF-8', title => {
  const [track] = exportMidi('D4', 'A4', { title }).tracks;
  const { text } = findEvent(track, 'trackName');
  expect(Buffer.from(text, 'latin1').toString()).toBe(title);
});

test('the conductor track holds the tempo and the time signature', () => {
  const [track] = exportMidi('D4 E4 D4', 'A4 C#5 D5', { tempoBpm: 96 }).tracks;
  expect(findEvent(track, 'setTempo').microsecondsPerBeat).toBe(625000);
  expect(findEvent(track, 'timeSignature')).toMatchObject({
    numerator: 4,
    denominator: 4,
  });
});

test.each([
  ['C4', 0, 'ionian', { key: 0, scale: 0 }],
  ['E4', 4, 'dorian', { key: 2, scale: 0 }],
  ['Eb4', 3, 'aeolian', { key: -6, scale: 1 }],
])(
  'every track on %s (tonic %i, %s) has the signature %j',
  (final, tonic, mode, expectedEvent) => {
    const { tracks } = exportMidi(final, final, { tonic, mode });
    expect(tracks.map(track => findEvent(track, 'keySignature'))).toMatchObject(
      Array(3).fill(expectedEvent),
    );
  },
);

test.each([
  ['whole', 4],
  ['half', 2],
])('a %s note or rest lasts %i beats', (notationValue, beatCount) => {
  expect(
    listNoteEvents(exportMidi('- D4', '- A4', { notationValue }), 1),
  ).toEqual([`noteOn 62 at ${beatCount}`, `noteOff 62 at ${2 * beatCount}`]);
});

test('a repeated note is released before it is struck again', () => {
  expect(listNoteEvents(exportMidi('D4 F4', 'A4 A4'), 2)).toEqual([
    'noteOn 69 at 0',
    'noteOff 69 at 4',
    'noteOn 69 at 4',
    'noteOff 69 at 8',
  ]);
});
