import { useDependencies } from '../../../context/DependenciesContext';
import { suggestFixes } from '../../../counterpoint/suggestFixes';
import { useAsyncQuery } from '../../../hooks/useAsyncQuery';

/** The query for the fixes of the current melody. The next edit discards it. */
export function useFixes({ project, solveKey, isSolving }) {
  const { solver } = useDependencies();
  return useAsyncQuery(isSolving ? null : solveKey, signal =>
    suggestFixes(project, solver, { signal }),
  );
}
