import { useEffect, useRef, useState } from 'react';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { createKey } from '../../../music/key';
import { createSlots, trimTrailingRests } from '../../../music/line';
import { formatLineText } from '../../../music/lineText';
import { parseCounterText, parseMelodyText } from '../../../music/melodyText';
import { useAnnouncement } from '../state/useAnnouncement';
import { useTokenInsertion } from './useTokenInsertion';

/**
 * The state of the note field. The field shows the user's own text, the draft, while they type and
 * while that text has an error. Otherwise it shows the melody or, in Practice, the student's line.
 */
export function useTypeEntryState({
  editor,
  voices,
  practice,
  isTyping,
  setIsTyping,
}) {
  const { project, lastEdit, dispatchEdit } = editor;
  const voiceName = practice ? 'counterNotes' : 'melodyNotes';
  const inputRef = useRef(null);
  const [draftsByVoice, setDraftsByVoice] = useState({});
  const draft = draftsByVoice[voiceName];
  const setDraft = nextDraft =>
    setDraftsByVoice(drafts => ({ ...drafts, [voiceName]: nextDraft }));
  const storedText = formatLineText(trimTrailingRests(voices[voiceName]));
  const text = draft?.text ?? storedText;

  /** Shows `nextText`, and applies it if it is valid. `keyFields` holds a tonic and mode to switch to. */
  function applyText(nextText, { isComplete, keyFields }) {
    const fictaSlotIndex =
      draft?.fictaSlotIndex ??
      project.melody.findIndex(
        slot => slot.pitch !== voices.melodyPitches[slot.index],
      );
    const { pitches, fields, error } = practice
      ? parseCounterText(nextText, voices.melodyPitches, { isComplete })
      : parseMelodyText(nextText, createKey(keyFields ?? project), {
          isComplete,
          fictaSlotIndex,
        });
    setDraft(
      error || !isComplete ? { text: nextText, error, fictaSlotIndex } : null,
    );
    if (error) {
      return;
    }
    const edit = practice
      ? { type: 'setPracticeNotes', slots: createSlots(pitches) }
      : { type: 'replaceMelody', pitches, fields: { ...fields, ...keyFields } };
    dispatchEdit({ ...edit, source: 'field' });
  }

  const completeDraft = useStableCallback(() => {
    if (draft) {
      applyText(draft.text, { isComplete: true });
    }
  });

  /** An edit from outside the field ends a valid draft. A rejected draft stays, and a new key may accept it. */
  const handleProjectChange = useStableCallback(() => {
    if (lastEdit?.source === 'field') {
      return;
    }
    if (draft?.error) {
      if (lastEdit?.type === 'changeKey') {
        completeDraft();
      }
    } else if (draft) {
      setDraft(null);
    }
    // Closing the keyboard would move the grid under a stroke, so a stroke closes it when it ends.
    if (!lastEdit?.groupId) {
      inputRef.current?.blur();
    }
  });

  useEffect(handleProjectChange, [
    storedText,
    project.melody.length,
    project.tonic,
    project.mode,
    handleProjectChange,
  ]);

  useEffect(() => {
    inputRef.current?.blur();
    setDraftsByVoice(drafts =>
      Object.fromEntries(
        Object.entries(drafts).filter(([, voiceDraft]) => voiceDraft?.error),
      ),
    );
  }, [voiceName]);

  useEffect(() => {
    if (!isTyping) {
      completeDraft();
    }
  }, [isTyping, completeDraft]);

  useAnnouncement(draft?.error?.message ?? null);
  const changeText = nextText => applyText(nextText, { isComplete: false });

  return {
    ...useTokenInsertion(text, changeText),
    inputRef,
    text,
    error: draft?.error ?? null,
    anyVoiceError:
      Object.values(draftsByVoice).find(voiceDraft => voiceDraft?.error)
        ?.error ?? null,
    isTyping,
    setIsTyping,
    changeText,
    discardDraft: () => setDraft(null),
    switchKey: ({ tonic, mode }) =>
      applyText(text, { isComplete: !isTyping, keyFields: { tonic, mode } }),
  };
}
