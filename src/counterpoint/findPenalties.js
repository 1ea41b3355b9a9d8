import { getSlotIndexes } from './dyad';
import { isLeap, isRepeat } from './motion';

function createPenalty(penaltyId, dyads) {
  return { penaltyId, slotIndexes: getSlotIndexes(dyads) };
}

function areConsecutiveLeaps(firstMotion, secondMotion) {
  return (
    firstMotion.to === secondMotion.from &&
    isLeap(firstMotion.counterDelta) &&
    isLeap(secondMotion.counterDelta)
  );
}

function findClimaxDyads(dyads) {
  const highestPitch = Math.max(...dyads.map(dyad => dyad.counterNote.pitch));
  return dyads.filter(dyad => dyad.counterNote.pitch === highestPitch);
}

/**
 * The soft penalties of a line, with one entry for each deduction from its score.
 * @returns {{ penaltyId: string, slotIndexes: number[] }[]}
 */
export function findPenalties(dyads, motions) {
  const penalties = [];
  let previousMotion = null;
  for (const motion of motions) {
    const { from, to } = motion;
    if (isRepeat(motion.counterDelta)) {
      penalties.push(createPenalty('repeatedNote', [from, to]));
    }
    if (previousMotion && areConsecutiveLeaps(previousMotion, motion)) {
      penalties.push(
        createPenalty('consecutiveLeaps', [previousMotion.from, from, to]),
      );
    }
    previousMotion = motion;
  }
  const climaxDyads = findClimaxDyads(dyads);
  if (climaxDyads.length > 1) {
    penalties.push(createPenalty('repeatedClimax', climaxDyads));
  }
  return penalties;
}
