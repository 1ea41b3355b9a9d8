import { solveCounterpoint } from '../../../src/counterpoint/solveCounterpoint';
import { suggestFixes } from '../../../src/counterpoint/suggestFixes';
import { selectMostDifferent } from '../../../src/explain/compareOptions';
import { describeFailure } from '../../../src/explain/describeFailure';
import { describeFix } from '../../../src/explain/describeFix';
import { formatSolutionCount } from '../../../src/explain/describeOptions';
import { explainLine } from '../../../src/explain/explainLine';
import { buildProject, parsePitches } from '../../support/buildProject';

const PROJECT = buildProject();
const UNSOLVABLE_PROJECT = buildProject('D4 F4 E4 G4 A4 D4');

export function explainMostDifferentOptions() {
  return selectMostDifferent(solveCounterpoint(PROJECT).options).map(option =>
    explainLine(PROJECT, option.pitches),
  );
}

export function explainFaultyLine() {
  return explainLine(
    PROJECT,
    parsePitches('A4 C5 B4 C5 G4 F5 F4 B4 B4 C#5 D5'),
  );
}

export function describeUnsolvableMelody() {
  return describeFailure(
    UNSOLVABLE_PROJECT,
    solveCounterpoint(UNSOLVABLE_PROJECT),
  );
}

export async function describeFixes() {
  const fixes = await suggestFixes(UNSOLVABLE_PROJECT);
  return fixes.map(fix => describeFix(UNSOLVABLE_PROJECT, fix));
}

export function formatSolutionCounts() {
  return [1, 34844, 999950000, 1.25e15].map(formatSolutionCount);
}
