import { useEffect, useRef, useState } from 'react';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { createKey } from '../../../music/key';
import { createSlots, trimTrailingRests } from '../../../music/line';
import { formatLineText } from '../../../music/lineText';
import { parseCounterText, parseMelodyText } from '../../../music/melodyText';
import { useTokenInsertion } from './useTokenInsertion';

/**
 * The state of the note field. The field shows the user's own text, the draft, while they type and
 * while that text has an error. Otherwise it shows the melody, or the student's line if `isPractice`.
 */
export function useTypeEntryState({
  editor,
  voices,
  practice,
  isTyping,
  setIsTyping,
}) {
  const isPractice = practice !== null;
  const { project, lastEdit, dispatchEdit } = editor;
  const inputRef = useRef(null);
  const [draft, setDraft] = useState(null);
  const storedText = formatLineText(
    trimTrailingRests(isPractice ? voices.counterNotes : voices.melodyNotes),
  );
  const text = draft?.text ?? storedText;

  /** Shows `nextText`, and applies it if it is valid. `keyFields` holds a tonic and mode to switch to. */
  function applyText(nextText, { isComplete, keyFields }) {
    const { pitches, fields, error } = isPractice
      ? parseCounterText(nextText, voices.melodyPitches, { isComplete })
      : parseMelodyText(nextText, createKey(keyFields ?? project), {
          isComplete,
        });
    setDraft(error || !isComplete ? { text: nextText, error } : null);
    if (error) {
      return;
    }
    const edit = isPractice
      ? { type: 'setPracticeNotes', slots: createSlots(pitches) }
      : { type: 'replaceMelody', pitches, fields: { ...fields, ...keyFields } };
    dispatchEdit({ ...edit, source: 'field' });
  }

  const discardDraft = useStableCallback(() => {
    inputRef.current?.blur();
    setDraft(null);
  });

  const completeDraft = useStableCallback(() => {
    if (draft) {
      applyText(draft.text, { isComplete: true });
    }
  });

  /** An edit from outside the field ends the draft, but a new key may accept a rejected one. */
  const handleProjectChange = useStableCallback(() => {
    if (draft?.error && lastEdit?.type === 'changeKey') {
      completeDraft();
    } else if (lastEdit?.source !== 'field') {
      discardDraft();
    }
  });

  useEffect(handleProjectChange, [
    storedText,
    project.melody.length,
    project.tonic,
    project.mode,
    handleProjectChange,
  ]);
  useEffect(discardDraft, [isPractice, discardDraft]);
  useEffect(() => {
    if (!isTyping) {
      completeDraft();
    }
  }, [isTyping, completeDraft]);

  const changeText = nextText => applyText(nextText, { isComplete: false });
  const cursor = useTokenInsertion(text, changeText);

  return {
    ...cursor,
    inputRef,
    text,
    error: draft?.error ?? null,
    isTyping,
    setIsTyping,
    changeText,
    switchKey: ({ tonic, mode }) =>
      applyText(text, { isComplete: !isTyping, keyFields: { tonic, mode } }),
  };
}
