import { createRecordingPlayer } from '../../../dev/recordingPlayer';
import { solveCounterpoint } from '../../../src/counterpoint/solveCounterpoint';
import { getMelodyNotes } from '../../../src/music/ficta';
import { getPitches } from '../../../src/music/line';
import { SAMPLE_LOAD_FAILED } from '../../../src/services/playback/player';
import { buildProject, parsePitches } from '../../support/buildProject';
import {
  advanceSeconds,
  buildTestSequence,
  formatVoice,
  getStartTimes,
  startPlayer,
} from '../../support/playback';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function playToEnd(sequenceOptions, fromSlotIndex) {
  const player = await startPlayer(sequenceOptions, fromSlotIndex);
  jest.runAllTimers();
  return player;
}

describe('notes', () => {
  test('starts both voices of each slot together', async () => {
    const player = await playToEnd();

    expect(getStartTimes(player, 'melody')).toEqual([0, 1, 2, 3]);
    expect(getStartTimes(player, 'counter')).toEqual([0, 1, 2, 3]);
  });

  test('gives a whole note four beats', async () => {
    const player = await playToEnd({ notationValue: 'whole', tempoBpm: 40 });

    expect(getStartTimes(player, 'melody')).toEqual([0, 6, 12, 18]);
  });

  test('silences both voices for the slot of a melody rest', async () => {
    const player = await playToEnd({
      melodyPitches: parsePitches('D4 - E4 D4'),
    });

    expect(getStartTimes(player, 'melody')).toEqual([0, 2, 3]);
    expect(getStartTimes(player, 'counter')).toEqual([0, 2, 3]);
  });

  test.each([
    ['melody', true, 'D4 E4 C4 D4', /C♯4 D4$/],
    ['melody', false, 'D4 E4 C4 D4', /C4 D4$/],
    ['counter', true, 'D4 F4 E4 D4', /C♯5 D5$/],
    ['counter', false, 'D4 F4 E4 D4', /C5 D5$/],
  ])(
    'plays the leading note of the %s with ficta %s',
    async (voice, musicaFicta, noteNames, expectedEnding) => {
      const project = buildProject(noteNames, { musicaFicta });

      const player = await playToEnd({
        melodyPitches: getPitches(getMelodyNotes(project)),
        counterPitches: solveCounterpoint(project).options[0].pitches,
      });

      expect(formatVoice(player, voice)).toMatch(expectedEnding);
    },
  );

  test.each([
    ['shorter', 'A4 A4', 'A4 A4'],
    ['longer', 'A4 A4 G4 A4 C#5 D5', 'A4 A4 G4 A4'],
  ])(
    'plays the whole melody with a %s counter-line',
    async (_, noteNames, expectedNotes) => {
      const player = await playToEnd({
        counterPitches: parsePitches(noteNames),
      });

      expect(formatVoice(player, 'melody')).toBe('D4 F4 E4 D4');
      expect(formatVoice(player, 'counter')).toBe(expectedNotes);
    },
  );
});

describe('solo', () => {
  test.each([
    ['melody', 'D4 F4 E4 D4', ''],
    ['both', 'D4 F4 E4 D4', 'A4 A4 C♯5 D5'],
    ['counter', '', 'A4 A4 C♯5 D5'],
  ])(
    'plays the voices of "%s"',
    async (solo, expectedMelody, expectedCounter) => {
      const player = await playToEnd({ solo });

      expect(formatVoice(player, 'melody')).toBe(expectedMelody);
      expect(formatVoice(player, 'counter')).toBe(expectedCounter);
    },
  );

  test.each([[null], [[null, null, null, null]]])(
    'plays the melody if the counter-line is %j',
    async counterPitches => {
      const player = await playToEnd({ solo: 'counter', counterPitches });

      expect(formatVoice(player, 'melody')).toBe('D4 F4 E4 D4');
    },
  );
});

describe('transport', () => {
  test('reports each slot, rests included, and ends after the last note', async () => {
    const player = await startPlayer({
      melodyPitches: parsePitches('D4 - E4 - -'),
    });
    const slotIndexes = [];
    player.subscribe(() => slotIndexes.push(player.getState().slotIndex));

    advanceSeconds(3.1);

    expect(slotIndexes).toEqual([0, 1, 2, null]);
    expect(player.getState().isPlaying).toBe(false);
  });

  test.each([
    [2, 'E4 D4'],
    [7, 'D4 F4 E4 D4'],
  ])('from slot %i plays %s', async (fromSlotIndex, expectedNotes) => {
    const player = await playToEnd({}, fromSlotIndex);

    expect(formatVoice(player, 'melody')).toBe(expectedNotes);
  });

  test('stop releases the sounding slot and cancels the queued slot', async () => {
    const player = await startPlayer();
    advanceSeconds(0.9);

    player.stop();
    jest.runAllTimers();

    expect(player.notes.map(note => note.endTime)).toEqual([0.9, 0.9]);
  });

  test('stop while the samples load plays nothing', async () => {
    const player = createRecordingPlayer();

    const pendingPlay = player.play(buildTestSequence());
    player.stop();
    await pendingPlay;

    expect(player.notes).toEqual([]);
  });

  test('a second play replaces the first', async () => {
    const player = await startPlayer();
    advanceSeconds(0.9);

    await player.play(buildTestSequence(), 2);
    jest.runAllTimers();

    expect(formatVoice(player, 'melody')).toBe('D4 E4 D4');
  });

  test('rejects with a code and stops if a sample fails to load', async () => {
    const loadError = new Error('Failed to decode audio data.');
    const player = createRecordingPlayer({ loadError });

    await expect(player.play(buildTestSequence())).rejects.toMatchObject({
      code: SAMPLE_LOAD_FAILED,
      cause: loadError,
    });
    expect(player.getState().isPlaying).toBe(false);
  });
});

test('a preview releases the previous preview', async () => {
  const player = createRecordingPlayer();
  await player.preview('piano', [62]);
  advanceSeconds(0.1);

  await player.preview('piano', [64]);

  expect(player.notes).toMatchObject([
    { pitch: 62, endTime: 0.1 },
    { pitch: 64, startTime: 0.1 },
  ]);
});
