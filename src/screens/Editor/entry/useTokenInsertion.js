import { useEffect, useRef, useState } from 'react';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { insertToken } from '../../../music/lineText';

/**
 * Lets the note keys type into the field. Pass `selection` and `handleSelectionChange` to the
 * TextInput. `selection` is set for one render after `insertAtCursor`, and is otherwise uncontrolled.
 */
export function useTokenInsertion(text, changeText) {
  const selectionRef = useRef(null);
  const [selection, setSelection] = useState(undefined);

  useEffect(() => setSelection(undefined), [selection]);

  const insertAtCursor = useStableCallback(tokenText => {
    const insertion = insertToken(
      text,
      selectionRef.current ?? { start: text.length, end: text.length },
      tokenText,
    );
    selectionRef.current = {
      start: insertion.cursorOffset,
      end: insertion.cursorOffset,
    };
    setSelection(selectionRef.current);
    changeText(insertion.text);
  });

  function handleSelectionChange(event) {
    selectionRef.current = event.nativeEvent.selection;
  }

  return { selection, handleSelectionChange, insertAtCursor };
}
