import { describeFailure } from '../../../explain/describeFailure';
import { formatOptionPosition } from '../../../explain/describeOptions';
import { formatScore } from '../../../explain/phrases';

/** What a screen reader says about the solver's result, or `null` until it has settled. */
export function getAnnouncement({
  solution,
  option,
  displayStatus,
  isSolving,
  isEndingUnfinished,
}) {
  if (displayStatus === 'failed') {
    return 'Composing failed';
  }
  if (isSolving || isEndingUnfinished) {
    return null;
  }
  return option
    ? `${formatOptionPosition(option, solution.options)}, score ${formatScore(option.score)}`
    : describeFailure(solution.project, solution).reason;
}
