import { useState } from 'react';
import { usePlayback } from '../../../hooks/usePlayback';
import { getAnnouncement } from '../options/getAnnouncement';
import { usePractice } from '../practice/usePractice';
import { useAnnouncement } from './useAnnouncement';
import { useEditor } from './useEditor';
import { useFindings } from './useFindings';
import { useVoices } from './useVoices';

/**
 * Everything that the parts of the Editor share.
 * @typedef {object} EditorModel
 * @property {import('./useEditor').Editor} editor
 * @property {import('../practice/usePractice').Practice | null} practice `null` in Compose.
 * @property {(isPractice: boolean) => void} setIsPractice
 * @property {import('./useVoices').Voices} voices
 * @property {import('../../../hooks/usePlayback').Playback} playback
 * @property {boolean} isTyping Whether the note field has the focus.
 * @property {(isTyping: boolean) => void} setIsTyping
 * @property {object} findings See `useFindings`.
 * @property {'explain' | 'browse' | 'dials' | 'fixes' | 'practice' | null} panel
 * @property {(panel: string | null) => void} setPanel
 */

/** @returns {EditorModel} */
export function useEditorModel(initialProject) {
  const editor = useEditor(initialProject);
  const [isPractice, setIsPractice] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const [panel, setPanel] = useState(null);
  const practice = usePractice(editor, isPractice);
  const voices = useVoices(editor.project, getCounterLine(editor, practice));
  const playback = usePlayback({
    melodyPitches: voices.melodyPitches,
    counterPitches: voices.counterPitches,
    tempoBpm: editor.project.tempoBpm,
  });
  const findings = useFindings({
    editor,
    practice,
    isExplainOpen: panel === 'explain',
  });
  useAnnouncement(practice ? practice.summary.label : getAnnouncement(editor));

  if (panel !== null && !isPanelAvailable(panel, editor, isPractice)) {
    setPanel(null);
  }

  return {
    editor,
    practice,
    setIsPractice,
    voices,
    playback,
    isTyping,
    setIsTyping,
    findings,
    panel,
    setPanel,
  };
}

function getCounterLine(editor, practice) {
  if (practice) {
    return practice.pitches;
  }
  return editor.displayStatus === 'failed'
    ? null
    : (editor.option?.pitches ?? null);
}

function isPanelAvailable(panel, { option, solution }, isPractice) {
  if (isPractice) {
    return panel === 'practice';
  }
  const availability = {
    explain: option !== null,
    browse: option !== null,
    dials: true,
    fixes: solution?.status === 'noSolution',
    practice: false,
  };
  return availability[panel];
}
