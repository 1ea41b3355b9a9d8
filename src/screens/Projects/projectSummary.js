import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { formatCount } from '../../music/formatCount';
import { createKey, formatKeyName } from '../../music/key';
import { MIN_NOTE_COUNT } from '../../music/limits';
import { getPitches, getSoundingIndexes, parseLineKey } from '../../music/line';

const DAYS_PER_WEEK = 7;

/** An edit this recent is given in minutes or hours even if it was before midnight. */
const RECENT_EDIT_MINUTES = 6 * 60;

function countNotes(project) {
  return getSoundingIndexes(getPitches(project.melody)).length;
}

/** "Just now", "2 minutes ago", "Yesterday", "3 days ago" or "4 Mar 2026". */
export function formatEditTime(timestamp, now) {
  const minuteCount = differenceInMinutes(now, timestamp);
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (minuteCount < 1) {
    return 'Just now';
  }
  if (dayCount === 0 || minuteCount < RECENT_EDIT_MINUTES) {
    return formatDistanceStrict(timestamp, now, {
      addSuffix: true,
      roundingMethod: 'floor',
    });
  }
  if (dayCount < DAYS_PER_WEEK) {
    return dayCount === 1 ? 'Yesterday' : `${dayCount} days ago`;
  }
  return format(timestamp, 'd MMM yyyy');
}

/** "D dorian · 11 notes". */
export function formatMelodySummary(project) {
  const keyName = formatKeyName(createKey(project));
  return `${keyName} · ${formatCount(countNotes(project), 'note')}`;
}

/** The selected counter-line, or `null` unless it was solved for the stored melody. */
export function getCounterPitches({ solveStatus, selectedOptionKey }) {
  return solveStatus === 'solved' && selectedOptionKey !== null
    ? parseLineKey(selectedOptionKey)
    : null;
}

/** The `{ label, tone }` of the pill on a project that needs attention, or `null`. */
export function getStatusPill(project, isUnsaved) {
  if (isUnsaved) {
    return { label: 'Not saved yet', tone: 'error' };
  }
  if (countNotes(project) < MIN_NOTE_COUNT) {
    return { label: `Add at least ${MIN_NOTE_COUNT} notes`, tone: 'warning' };
  }
  if (project.solveStatus === 'noSolution') {
    return { label: 'No counter-line yet', tone: 'warning' };
  }
  return null;
}
