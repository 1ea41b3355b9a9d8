import { createRequiredContext } from '../../../context/createRequiredContext';
import { useTypeEntryState } from './useTypeEntryState';

const [TypeEntryContext, useTypeEntry] =
  createRequiredContext('TypeEntryProvider');

export { useTypeEntry };

/** Holds the note field's text below the Editor, so that a keystroke re-renders only the field. */
export function TypeEntryProvider({ model, children }) {
  return (
    <TypeEntryContext value={useTypeEntryState(model)}>
      {children}
    </TypeEntryContext>
  );
}
