import { runSearch } from './search/runSearch';

/**
 * A computation split around its search, so that the search can run on another thread.
 * @typedef {object} Query
 * @property {object | null} request The argument of `runSearch`, or `null` if no search is needed.
 * @property {(response?: any) => any} getResult Converts what `runSearch` returned.
 */

/** A query whose result is known without a search. @returns {Query} */
export function createResolvedQuery(result) {
  return { request: null, getResult: () => result };
}

/** Runs a query on the calling thread. `getTime` is the clock of the time budget. */
export function runQuery({ request, getResult }, getTime) {
  return getResult(request && runSearch(request, getTime));
}
