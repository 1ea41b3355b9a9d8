import { runSearch } from '../../src/counterpoint/search/runSearch';
import { createSolver } from '../../src/services/solver';

/** The real solver, with its search on the calling thread. */
export function createInlineSolver() {
  return createSolver(async request => runSearch(request));
}
