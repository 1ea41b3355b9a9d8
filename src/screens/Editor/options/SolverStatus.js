import { QueryStatus } from '../panels/QueryStatus';

/** The spinner of a slow solve, or the message and retry of a failed one. */
export function SolverStatus({ editor }) {
  const query = {
    value: null,
    hasFailed: editor.displayStatus === 'failed',
    retry: editor.retrySolve,
  };
  return <QueryStatus query={query} pendingLabel="Composing…" />;
}
