import { isLeap, isSimilar, isStep } from '../counterpoint/motion';
import { getIntervalQuality } from '../music/interval';
import { formatNoteName } from '../music/note';
import { formatDyadSlots } from './lineFacts';
import { formatInterval, formatSlots } from './phrases';

/** A 4th: the smallest leap that should be followed by a step back. */
const LARGE_LEAP_STEP_COUNT = 3;
const TRITONE_SEMITONES = 6;

function createStyleNote(styleId, name, dyads, detail) {
  return {
    styleId,
    title: `${name}, ${formatDyadSlots(dyads)}`,
    detail,
    slotIndexes: dyads.map(dyad => dyad.slotIndex),
  };
}

function findOverlaps({ context, motions }) {
  const [upper, lower] = context.isAbove
    ? ['counterNote', 'melodyNote']
    : ['melodyNote', 'counterNote'];
  return motions
    .filter(
      ({ from, to }) =>
        to[lower].step > from[upper].step || to[upper].step < from[lower].step,
    )
    .map(({ from, to }) =>
      createStyleNote(
        'voiceOverlap',
        'Overlap',
        [from, to],
        'One voice moves past the note that the other has just left, which blurs the two lines.',
      ),
    );
}

function findUnrecoveredLeaps({ motions }) {
  return motions.flatMap((leap, index) => {
    const nextMotion = motions[index + 1];
    if (
      Math.abs(leap.counterDelta) < LARGE_LEAP_STEP_COUNT ||
      nextMotion?.from !== leap.to
    ) {
      return [];
    }
    const stepsBack =
      isStep(nextMotion.counterDelta) &&
      nextMotion.counterDelta * leap.counterDelta < 0;
    const detail = `After ${formatInterval(leap.from.counterNote, leap.to.counterNote)}, a step in the other direction would fill the gap.`;
    return stepsBack
      ? []
      : [
          createStyleNote(
            'unrecoveredLeap',
            'No step back',
            [leap.from, leap.to, nextMotion.to],
            detail,
          ),
        ];
  });
}

/** The dyads of each stretch in which the counter-line does not change direction. */
function findMonotonicRuns(motions) {
  const runs = [];
  for (const { from, to, counterDelta } of motions) {
    const run = runs.at(-1);
    if (run?.dyads.at(-1) === from && run.direction * counterDelta >= 0) {
      run.dyads.push(to);
    } else if (counterDelta !== 0) {
      runs.push({ direction: counterDelta, dyads: [from, to] });
    }
  }
  return runs.map(run => run.dyads);
}

function findOutlinedTritones({ motions }) {
  return findMonotonicRuns(motions).flatMap(dyads => {
    const firstNote = dyads[0].counterNote;
    const lastNote = dyads.at(-1).counterNote;
    if (
      dyads.length < 3 ||
      Math.abs(lastNote.pitch - firstNote.pitch) !== TRITONE_SEMITONES
    ) {
      return [];
    }
    const detail = `The line runs from ${formatNoteName(firstNote)} to ${formatNoteName(lastNote)} in one direction, so the ear hears the tense interval between them.`;
    return [
      createStyleNote('outlinedTritone', 'Outlined tritone', dyads, detail),
    ];
  });
}

function findSimilarLeaps({ motions }) {
  return motions
    .filter(
      motion =>
        isSimilar(motion) &&
        isLeap(motion.melodyDelta) &&
        isLeap(motion.counterDelta),
    )
    .map(({ from, to }) =>
      createStyleNote(
        'similarLeaps',
        'Both voices leap',
        [from, to],
        'Leaping the same way at the same time makes the voices less independent.',
      ),
    );
}

function findAugmentedOrDiminishedIntervals({ context: { melodyNotes } }) {
  return melodyNotes.flatMap((note, index) => {
    const nextNote = melodyNotes[index + 1];
    if (
      !note ||
      !nextNote ||
      !['augmented', 'diminished'].includes(getIntervalQuality(note, nextNote))
    ) {
      return [];
    }
    const slotIndexes = [index, index + 1];
    const detail = `${formatNoteName(note)} to ${formatNoteName(nextNote)} in the melody is ${formatInterval(note, nextNote)}, which is hard to sing.`;
    return [
      {
        styleId: 'augmentedOrDiminishedInterval',
        title: `Awkward melody, ${formatSlots(slotIndexes)}`,
        detail,
        slotIndexes,
      },
    ];
  });
}

/**
 * Unscored advice on the line of `collectLineFacts`, ordered by first slot.
 * @returns {{ styleId: string, title: string, detail: string, slotIndexes: number[] }[]}
 */
export function findStyleNotes(facts) {
  return [
    findOverlaps,
    findUnrecoveredLeaps,
    findOutlinedTritones,
    findSimilarLeaps,
    findAugmentedOrDiminishedIntervals,
  ]
    .flatMap(findNotes => findNotes(facts))
    .sort((first, second) => first.slotIndexes[0] - second.slotIndexes[0]);
}
