import { useMemo, useState } from 'react';
import { buildImportResult } from '../../formats/buildImportResult';

/**
 * The `ImportResult` for the user's choices, or `undefined` without a `musicFile`, and the
 * functions that change those choices. A new file or part starts again from what is detected.
 */
export function useImportResult({ musicFile, fileName }) {
  const [selection, setSelection] = useState({ musicFile, choices: {} });
  if (selection.musicFile !== musicFile) {
    setSelection({ musicFile, choices: {} });
  }

  const result = useMemo(
    () =>
      selection.musicFile &&
      buildImportResult(selection.musicFile, {
        fileName,
        ...selection.choices,
      }),
    [selection, fileName],
  );

  function updateChoices(changes) {
    setSelection(previous => ({
      ...previous,
      choices: { ...previous.choices, ...changes },
    }));
  }

  return {
    result,
    selectPart: chosenPart =>
      setSelection({ musicFile, choices: { chosenPart } }),
    selectKey: ({ tonic, mode }) => updateChoices({ tonic, mode }),
    selectStart: startIndex => updateChoices({ startIndex }),
  };
}
