import { createRequiredContext } from '../../../context/createRequiredContext';
import { UnappliedTextGuard } from './UnappliedTextGuard';
import { useTypeEntryState } from './useTypeEntryState';

const [TypeEntryContext, useTypeEntry] =
  createRequiredContext('TypeEntryProvider');

export { useTypeEntry };

/** Holds the note field's text below the Editor, so that a keystroke re-renders only the field. */
export function TypeEntryProvider({ model, children }) {
  const entry = useTypeEntryState(model);
  return (
    <TypeEntryContext value={entry}>
      {children}
      <UnappliedTextGuard error={entry.anyVoiceError} />
    </TypeEntryContext>
  );
}
