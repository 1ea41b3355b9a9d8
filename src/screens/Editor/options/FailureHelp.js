import { FixList } from './FixList';
import { MelodyChecklist } from './MelodyChecklist';

/** What to do about a melody with no counter-line: a checklist while it is unfinished, then the fixes. */
export function FailureHelp({ editor }) {
  const { solution, isEndingUnfinished } = editor;
  return solution.status === 'tooShort' || isEndingUnfinished ? (
    <MelodyChecklist project={solution.project} />
  ) : (
    <FixList editor={editor} />
  );
}
