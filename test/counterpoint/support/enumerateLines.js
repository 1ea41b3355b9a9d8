import { analyzeLine } from '../../../src/counterpoint/analyzeLine';
import { MAX_PITCH, MIN_PITCH } from '../../../src/music/limits';
import { createEmptyLine, formatLineKey } from '../../../src/music/line';

/** Includes an octave beyond each limit, so that only `analyzeLine` excludes a pitch. */
const ALL_PITCHES = Array.from(
  { length: MAX_PITCH - MIN_PITCH + 25 },
  (_, index) => MIN_PITCH - 12 + index,
);

function breaksNoRule(project, pitches) {
  return analyzeLine(project, pitches).violations.length === 0;
}

/** The pitches that break no rule when they are the only written note, or `[null]` for a rest. */
export function listSlotPitches(project, slotIndex) {
  return project.melody[slotIndex].pitch === null
    ? [null]
    : ALL_PITCHES.filter(pitch =>
        breaksNoRule(project, [...createEmptyLine(slotIndex), pitch]),
      );
}

/** Every way to write the slots from `startIndex` to `endIndex`, inclusive, that breaks no rule. */
export function enumeratePassages(project, startIndex, endIndex) {
  let lines = [createEmptyLine(startIndex)];
  for (let slotIndex = startIndex; slotIndex <= endIndex; slotIndex++) {
    const slotPitches = listSlotPitches(project, slotIndex);
    lines = lines
      .flatMap(line => slotPitches.map(pitch => [...line, pitch]))
      .filter(line => breaksNoRule(project, line));
  }
  return lines;
}

/** The unclamped score from the documented formula, rounded so that equal scores compare equal. */
function computeScore(project, pitches) {
  const { ratios, penalties } = analyzeLine(project, pitches);
  const consonance = project.consonanceDial / 100;
  const independence = project.independenceDial / 100;
  const score =
    0.5 * (consonance * ratios.imperfectRatio + (1 - consonance) * 0.5) +
    0.5 *
      (independence * ratios.contraryObliqueRatio +
        (1 - independence) * ratios.stepRatio) -
    0.02 * penalties.length;
  return Number(score.toFixed(9));
}

/**
 * Every valid line in rank order, found with `analyzeLine` and without the search.
 * @returns {{ key: string, pitches: (number | null)[], score: number }[]}
 */
export function enumerateLines(project) {
  return enumeratePassages(project, 0, project.melody.length - 1)
    .map(pitches => ({
      key: formatLineKey(pitches),
      pitches,
      score: computeScore(project, pitches),
    }))
    .sort(
      (first, second) =>
        second.score - first.score || (first.key < second.key ? -1 : 1),
    );
}

/** The `lines` that have each non-null entry of `fixedPitches`, except under a rest. */
export function filterLines(lines, fixedPitches) {
  return lines.filter(({ pitches }) =>
    pitches.every(
      (pitch, index) =>
        pitch === null || pitch === (fixedPitches[index] ?? pitch),
    ),
  );
}

/** The key of each line or option. */
export function getKeys(lines) {
  return lines.map(line => line.key);
}
