import fc from 'fast-check';
import { createKey, getScaleNote } from '../../../src/music/key';
import { isPitchInRange } from '../../../src/music/limits';
import { createSlots } from '../../../src/music/line';
import { MODE_IDS, TONICS } from '../../../src/music/modes';
import { STEPS_PER_OCTAVE } from '../../../src/music/note';
import { listSlotPitches } from './enumerateLines';

const dialArbitrary = fc.oneof(
  fc.constantFrom(0, 50, 100),
  fc.integer({ min: 0, max: 100 }),
);

/** Builds the melody backwards from its last note. A `null` interval inserts a rest. */
function buildMelody(key, { octave, lastOffset, intervals }) {
  let step = octave * STEPS_PER_OCTAVE + key.tonicLetterIndex + lastOffset;
  const pitches = intervals.map(interval => {
    step += interval ?? 0;
    return interval === null ? null : getScaleNote(key, step).pitch;
  });
  return createSlots(pitches.reverse());
}

/**
 * Projects in any key, position and dial setting, with rests, some near the pitch limits.
 * @param {object} options
 * @param {number} options.maxBodyLength Most slots before the last two notes.
 * @param {number} [options.maxInterval] Widest melodic interval, in scale steps.
 * @param {boolean} [options.hasValidEnding] Whether the melody always steps onto its final.
 */
export function createProjectArbitrary({
  maxBodyLength,
  maxInterval = 4,
  hasValidEnding = true,
}) {
  const interval = fc.integer({ min: -maxInterval, max: maxInterval });
  const rests = fc.constantFrom([], [], [], [null]);
  const intervals = fc
    .tuple(
      rests,
      fc.constant(0),
      rests,
      hasValidEnding ? fc.constantFrom(1, -1) : interval,
      interval,
      fc.array(fc.option(interval), {
        maxLength: maxBodyLength - 1,
        size: 'max',
      }),
    )
    .map(parts => parts.flat());
  return fc
    .record({
      mode: fc.constantFrom(...MODE_IDS),
      tonic: fc.constantFrom(...TONICS),
      position: fc.constantFrom('above', 'below'),
      musicaFicta: fc.boolean(),
      consonanceDial: dialArbitrary,
      independenceDial: dialArbitrary,
      melody: fc.record({
        octave: fc.integer({ min: 2, max: 6 }),
        lastOffset: hasValidEnding ? fc.constant(0) : interval,
        intervals,
      }),
    })
    .map(fields => ({
      ...fields,
      melody: buildMelody(createKey(fields), fields.melody),
    }))
    .filter(({ melody }) =>
      melody.every(({ pitch }) => pitch === null || isPitchInRange(pitch)),
    );
}

/**
 * `{ project, pitches }`. Half the slots of `pitches` are unwritten, and most of the others hold a
 * pitch that is valid on its own.
 */
export function createPartialLineArbitrary(projectArbitrary) {
  return projectArbitrary.chain(project => {
    const pitchArbitraries = project.melody.map(({ index, pitch }) => {
      const anyPitch = fc
        .integer({ min: -12, max: 12 })
        .map(offset => (pitch ?? 60) + offset);
      return fc.oneof(
        { weight: 8, arbitrary: fc.constant(null) },
        {
          weight: 9,
          arbitrary: fc.constantFrom(null, ...listSlotPitches(project, index)),
        },
        { weight: 1, arbitrary: anyPitch },
      );
    });
    return fc.tuple(...pitchArbitraries).map(pitches => ({ project, pitches }));
  });
}

/** Short enough for exhaustive enumeration. */
export const shortProjectArbitrary = createProjectArbitrary({
  maxBodyLength: 5,
});

/** Up to the maximum length. */
export const longProjectArbitrary = createProjectArbitrary({
  maxBodyLength: 28,
  maxInterval: 3,
});
