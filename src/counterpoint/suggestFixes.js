import { FIX_DEFINITIONS } from './fixes/fixCandidates';
import { solveCounterpoint } from './solveCounterpoint';

/**
 * @typedef {object} Fix
 * @property {string} fixType One of `FIX_DEFINITIONS`, or `releasePins`.
 * @property {number[]} slotIndexes The added or moved notes in the new melody, the dropped notes
 *   in the old one, or the released pins.
 * @property {object} changes The Project fields to replace.
 * @property {number[]} [releasedPinIndexes] The pins, in the new melody, that a fix of another
 *   type than `releasePins` also releases.
 */

const MAX_FIX_COUNT = 3;
const INLINE_SOLVER = { solve: solveCounterpoint };

/** Releases one set of conflicting pins after another, until `project` solves. */
async function releaseConflictingPins(project, solve) {
  const slotIndexes = [];
  let { pinnedPitches } = project;
  let result = await solve(project);
  while (result?.reasonCode === 'conflictingPins') {
    slotIndexes.push(...result.faultSlotIndexes);
    pinnedPitches = pinnedPitches.map((pitch, slotIndex) =>
      slotIndexes.includes(slotIndex) ? null : pitch,
    );
    result = await solve({ ...project, pinnedPitches });
  }
  slotIndexes.sort((first, second) => first - second);
  return { fixType: 'releasePins', slotIndexes, changes: { pinnedPitches } };
}

async function addPinRelease(project, fix, solve) {
  const fixedProject = { ...project, ...fix.changes };
  const release = await releaseConflictingPins(fixedProject, solve);
  return {
    ...fix,
    changes: { ...fix.changes, ...release.changes },
    releasedPinIndexes: release.slotIndexes,
  };
}

/** The first candidate of each fix type for whose result `isAccepted` holds. */
async function findFixes(project, faultSlotIndexes, solve, isAccepted) {
  const fixes = [];
  for (const { fixType, listCandidates } of FIX_DEFINITIONS) {
    for (const candidate of listCandidates(project, faultSlotIndexes)) {
      const result = await solve({ ...project, ...candidate.changes });
      if (result === null) {
        return [];
      }
      if (isAccepted(result)) {
        fixes.push({ fixType, ...candidate });
        break;
      }
    }
    if (fixes.length === MAX_FIX_COUNT) {
      break;
    }
  }
  return fixes;
}

/** Prefers fixes that keep every pin. If there are none, the fixes also release pins. */
async function findMelodyFixes(project, faultSlotIndexes, solve) {
  const fixes = await findFixes(
    project,
    faultSlotIndexes,
    solve,
    result => result.status === 'solved',
  );
  const hasPins = project.pinnedPitches?.some(pitch => pitch !== null);
  if (fixes.length > 0 || !hasPins) {
    return fixes;
  }
  const blockedFixes = await findFixes(
    project,
    faultSlotIndexes,
    solve,
    result => result.reasonCode === 'conflictingPins',
  );
  for (const fix of blockedFixes) {
    fixes.push(await addPinRelease(project, fix, solve));
  }
  return fixes;
}

/**
 * Up to three changes that each make a `noSolution` project solve, least invasive first.
 * Candidates are solved one at a time. Once `signal` is aborted or a solve is superseded, no
 * further solve starts and the result is `[]`.
 * @param {{ solve: Function }} [solver] Defaults to solving on the calling thread.
 * @param {{ signal?: AbortSignal }} [options]
 * @returns {Promise<Fix[]>}
 */
export async function suggestFixes(
  project,
  solver = INLINE_SOLVER,
  { signal } = {},
) {
  let isCancelled = false;
  async function solve(candidateProject) {
    const result =
      isCancelled || signal?.aborted
        ? null
        : await solver.solve(candidateProject);
    isCancelled = result === null;
    return result;
  }

  const result = await solve(project);
  if (result?.status !== 'noSolution') {
    return [];
  }
  const fixes =
    result.reasonCode === 'conflictingPins'
      ? [await releaseConflictingPins(project, solve)]
      : await findMelodyFixes(project, result.faultSlotIndexes, solve);
  return isCancelled ? [] : fixes;
}
