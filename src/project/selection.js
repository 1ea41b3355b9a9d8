import { analyzeLine } from '../counterpoint/analyzeLine';
import { createOption } from '../counterpoint/createOption';
import {
  formatLineKey,
  getPitches,
  getSoundingIndexes,
  parseLineKey,
  resizeLine,
} from '../music/line';

/** The selected line, resized to the melody, if it still passes every hard rule and pin. */
function findRetainedLine(project) {
  if (project.selectedOptionKey === null) {
    return null;
  }
  const previousLine = parseLineKey(project.selectedOptionKey);
  if (
    getSoundingIndexes(previousLine).join() !==
    getSoundingIndexes(getPitches(project.melody)).join()
  ) {
    return null;
  }
  const line = resizeLine(previousLine, project.melody.length);
  const meetsPins = line.every(
    (pitch, index) => (project.pinnedPitches?.[index] ?? pitch) === pitch,
  );
  return meetsPins && analyzeLine(project, line).violations.length === 0
    ? line
    : null;
}

/**
 * Keeps the project's selected line while it is valid, and otherwise selects rank 1. A valid line
 * that is no longer among `options` replaces the last of them, marked `isKept`.
 * @returns {{ options: object[], selectedOptionKey: string | null }}
 */
export function resolveSelection(project, options) {
  if (options.length === 0) {
    return { options, selectedOptionKey: project.selectedOptionKey };
  }
  const line = findRetainedLine(project);
  const selectedOptionKey = line ? formatLineKey(line) : options[0].key;
  if (options.some(option => option.key === selectedOptionKey)) {
    return { options, selectedOptionKey };
  }
  const keptOption = {
    ...createOption(project, line, options.length),
    isKept: true,
  };
  return { options: [...options.slice(0, -1), keptOption], selectedOptionKey };
}
