'worklet';

import { findBestPaths } from './bestPaths';
import { buildLattice } from './lattice';
import {
  findConflictingColumns,
  findImpassableColumns,
  findViablePitches,
  hasPath,
} from './reachability';
import { buildSuffixTables, countPaths } from './suffixTables';

/**
 * @typedef {object} Graph
 * @property {Candidate[][]} columns For each sounding slot, its candidates by ascending pitch.
 * @property {number} maxRunLength Most columns that `extendsRun` transitions may join.
 * @property {number} maxStepSpan Greatest difference between two steps of a path.
 * @property {number} penaltyWeight Deducted for each two adjacent leaps, and once if the highest
 *   step repeats.
 */

/**
 * @typedef {object} Candidate
 * @property {number} step
 * @property {number} pitch
 * @property {number} weight
 * @property {{ targetIndex: number, weight: number, isLeap: boolean, extendsRun: boolean }[]}
 *   transitions To the candidates of the next column.
 */

/**
 * One digit for each column: the index of its candidate, of which there are at most 7.
 * Paths therefore sort in the same order as option keys.
 * @typedef {string} Path
 */

function findFault(lattice, fixedPitches) {
  const freePitches = fixedPitches.map(() => null);
  const impassableIndexes = findImpassableColumns(lattice, freePitches);
  const isFixedPitchConflict = impassableIndexes.length === 0;
  const columnIndexes = isFixedPitchConflict
    ? findConflictingColumns(lattice, fixedPitches)
    : impassableIndexes;
  return { isFixedPitchConflict, columnIndexes };
}

function searchBestPaths(lattice, request, getTime) {
  const { graph, fixedPitches, maxPathCount, budgetMs } = request;
  const deadline = getTime() + budgetMs;
  const tables = buildSuffixTables(graph, lattice, fixedPitches);
  const pathCount = countPaths(lattice, tables);
  const { paths, isBudgetExhausted } = findBestPaths(
    lattice,
    tables,
    maxPathCount,
    () => getTime() >= deadline,
  );
  const fault = pathCount === 0 ? findFault(lattice, fixedPitches) : null;
  return { paths, pathCount, isBudgetExhausted, fault };
}

/**
 * The entry point of the worker. The request and the response are plain data.
 * @param {object} request
 * @param {'bestPaths' | 'viablePitches' | 'hasPath'} request.type
 * @param {Graph} request.graph
 * @param {(number | null)[]} request.fixedPitches The required pitch of each column, or `null`.
 * @param {number} [request.maxPathCount] For `bestPaths`.
 * @param {number} [request.budgetMs] For `bestPaths`.
 * @param {number[]} [request.columnIndexes] For `viablePitches`.
 * @param {() => number} [getTime] The clock of `budgetMs`.
 */
export function runSearch(request, getTime = Date.now) {
  const { type, graph, fixedPitches, columnIndexes } = request;
  const lattice = buildLattice(graph);
  switch (type) {
    case 'bestPaths':
      return searchBestPaths(lattice, request, getTime);
    case 'viablePitches':
      return findViablePitches(lattice, fixedPitches, columnIndexes);
    case 'hasPath':
      return hasPath(lattice, fixedPitches);
    default:
      throw new Error(`Unknown search request type: ${type}`);
  }
}
