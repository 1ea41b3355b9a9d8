import { createRequiredContext } from './createRequiredContext';

/**
 * The adapters that the entry point passes to `App`:
 * `{ fileStore, solver, player, exporter, fileSource, haptics }`, and on a device `systemAppearance`.
 */
export const [DependenciesContext, useDependencies] = createRequiredContext(
  'DependenciesContext',
);
