import { parsePitches } from '../../support/buildProject';
import {
  advanceSeconds,
  buildTestSequence,
  formatVoice,
  getStartTimes,
  startPlayer,
} from '../../support/playback';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** Advances the audio clock without running a timer, as a blocked JavaScript thread does. */
function stallSeconds(seconds) {
  jest.setSystemTime(Date.now() + seconds * 1000);
}

describe('timing', () => {
  test('queues only the slots that are due soon', async () => {
    const player = await startPlayer();

    advanceSeconds(0.9);

    expect(formatVoice(player, 'melody')).toBe('D4 F4');
  });

  test('reports a slot when it sounds, not when it is queued', async () => {
    const player = await startPlayer();

    advanceSeconds(1);
    expect(player.getState().slotIndex).toBe(0);
    advanceSeconds(0.05);
    expect(player.getState().slotIndex).toBe(1);
  });

  test('keeps time through a 300 ms stall', async () => {
    const player = await startPlayer();
    advanceSeconds(0.8);

    stallSeconds(0.3);
    jest.runAllTimers();

    expect(getStartTimes(player, 'melody')).toEqual([0, 1, 2, 3]);
  });

  test('continues at the tempo after a stall of several slots', async () => {
    const player = await startPlayer();

    stallSeconds(5);
    jest.runAllTimers();

    expect(getStartTimes(player, 'melody').map(Math.round)).toEqual([
      0, 5, 6, 7,
    ]);
  });
});

describe('loop', () => {
  test('skips the empty columns after the last note', async () => {
    const player = await startPlayer({
      melodyPitches: parsePitches('D4 E4 - -'),
      isLooping: true,
    });

    advanceSeconds(4.5);

    expect(formatVoice(player, 'melody')).toBe('D4 E4 D4 E4 D4');
  });

  test('has no gap or drift after 100 passes', async () => {
    const player = await startPlayer({ isLooping: true });

    advanceSeconds(399.5);

    expect(getStartTimes(player, 'melody')).toEqual(
      Array.from({ length: 400 }, (_, index) => index),
    );
  });

  test.each([
    [true, 'D4 F4 E4 D4 D4'],
    [false, 'D4 F4 E4 D4'],
  ])(
    'honours a change to %s at the end of the last slot',
    async (isLooping, expectedNotes) => {
      const player = await startPlayer({ isLooping: !isLooping });
      advanceSeconds(3.9);

      player.setSequence(buildTestSequence({ isLooping }));
      advanceSeconds(0.5);

      expect(formatVoice(player, 'melody')).toBe(expectedNotes);
      expect(player.getState().isPlaying).toBe(isLooping);
    },
  );

  test('wraps when the melody is cut short behind the playhead', async () => {
    const player = await startPlayer({ isLooping: true });
    advanceSeconds(2.9);

    player.setSequence(
      buildTestSequence({
        melodyPitches: parsePitches('G4 A4'),
        isLooping: true,
      }),
    );
    advanceSeconds(1.5);

    expect(formatVoice(player, 'melody')).toBe('D4 F4 E4 G4 A4');
  });
});

describe.each([
  ['before', 1.2],
  ['after', 1.9],
])('a change in slot 1, %s slot 2 is queued', (_, changeSeconds) => {
  async function playWithChange(changes) {
    const player = await startPlayer();
    advanceSeconds(changeSeconds);
    player.setSequence(buildTestSequence(changes));
    jest.runAllTimers();
    return player;
  }

  test('of option is heard from slot 2, with no restart', async () => {
    const player = await playWithChange({
      counterPitches: parsePitches('D5 D5 G4 F4'),
    });

    expect(formatVoice(player, 'counter')).toBe('A4 A4 G4 F4');
    expect(getStartTimes(player, 'melody')).toEqual([0, 1, 2, 3]);
  });

  test('of solo is heard from slot 2', async () => {
    const player = await playWithChange({ solo: 'counter' });

    expect(formatVoice(player, 'melody')).toBe('D4 F4');
  });

  test('of tempo is heard from slot 2', async () => {
    const player = await playWithChange({ tempoBpm: 60 });

    expect(getStartTimes(player, 'melody')).toEqual([0, 1, 2, 4]);
  });

  test('of melody is heard from slot 2', async () => {
    const player = await playWithChange({
      melodyPitches: parsePitches('A4 G4 F4 E4 D4'),
    });

    expect(formatVoice(player, 'melody')).toBe('D4 F4 F4 E4 D4');
  });

  test('to an empty melody ends a loop', async () => {
    const player = await playWithChange({
      melodyPitches: [null],
      isLooping: true,
    });

    expect(formatVoice(player, 'melody')).toBe('D4 F4');
    expect(player.getState().isPlaying).toBe(false);
  });
});
