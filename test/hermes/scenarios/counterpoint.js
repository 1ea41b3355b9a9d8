import { generateProjects } from '../../../bench/support/melody';
import { analyzeLine } from '../../../src/counterpoint/analyzeLine';
import { solveCounterpoint } from '../../../src/counterpoint/solveCounterpoint';
import { suggestFixes } from '../../../src/counterpoint/suggestFixes';
import { createInlineSolver } from '../../fakes/solver';
import {
  FUX_MELODY,
  buildProject,
  parsePitches,
} from '../../support/buildProject';

const FAULTY_LINE = parsePitches('A4 C5 B4 C5 G4 F5 F4 B4 B4 C#5 D5');
const PARTIAL_LINE = parsePitches('A4 A4 - - - - C5 - - - -');

export function solveFuxMelody() {
  return solveCounterpoint(buildProject());
}

export function solveGeneratedMelodies() {
  return [5, 16, 32]
    .flatMap(slotCount =>
      generateProjects({ seed: slotCount, projectCount: 12, slotCount }),
    )
    .map(project => solveCounterpoint(project));
}

export function solveWithPins() {
  return solveCounterpoint(
    buildProject(FUX_MELODY, { pinnedPitches: PARTIAL_LINE }),
  );
}

export function analyzeFaultyLine() {
  return analyzeLine(buildProject(), FAULTY_LINE);
}

export function correctFaultyLine() {
  return createInlineSolver().correctLine(buildProject(), FAULTY_LINE);
}

export function findHints() {
  return createInlineSolver().findViablePitches(
    buildProject(),
    PARTIAL_LINE,
    2,
  );
}

export function suggestCadenceFixes() {
  return suggestFixes(buildProject('D4 F4 E4 G4 A4 F4'));
}
