import { PENALTY_COST } from '../counterpoint/score';
import { formatNoteName } from '../music/note';
import { formatDyadSlots } from './lineFacts';

const PENALTY_WORDING = {
  repeatedNote: {
    name: 'Repeated note',
    reason: 'Standing still stalls the line.',
  },
  consecutiveLeaps: {
    name: 'Two leaps in a row',
    reason: 'A line sings best when steps follow leaps.',
  },
  repeatedClimax: {
    name: 'Repeated climax',
    reason: 'A single highest note gives the line a goal.',
  },
};

/** The `{ title, detail }` of one soft penalty on `dyads`. */
export function describePenalty(penaltyId, dyads) {
  const { name, reason } = PENALTY_WORDING[penaltyId];
  const noteNames = dyads.map(dyad => formatNoteName(dyad.counterNote));
  const notes =
    penaltyId === 'repeatedClimax' ? noteNames[0] : noteNames.join('–');
  return {
    title: `${name}: ${notes}`,
    detail: `On ${formatDyadSlots(dyads)}. ${reason} Allowed, but it costs ${PENALTY_COST}.`,
  };
}

/** "Repeated note ×2, Repeated climax", or "No penalties". */
export function formatPenaltyNames(penaltyIds) {
  const names = [...new Set(penaltyIds)].map(penaltyId => {
    const count = penaltyIds.filter(id => id === penaltyId).length;
    return PENALTY_WORDING[penaltyId].name + (count > 1 ? ` ×${count}` : '');
  });
  return names.join(', ') || 'No penalties';
}
