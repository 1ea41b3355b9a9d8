import { useEffect, useMemo, useState } from 'react';
import { explainLine } from '../../../explain/explainLine';
import { formatLineKey } from '../../../music/line';

const NO_HIGHLIGHT = { tone: 'accent', slotIndexes: [] };

function listFindings({ violations, satisfiedRules, penalties, styleNotes }) {
  return [...violations, ...satisfiedRules, ...penalties, ...styleNotes];
}

function getHighlight({ editor, practice, selectedFinding }) {
  if (selectedFinding) {
    return {
      tone: selectedFinding.tone,
      slotIndexes: selectedFinding.slotIndexes,
    };
  }
  if (practice) {
    const slotIndexes = practice.explanation.violations.flatMap(
      violation => violation.slotIndexes,
    );
    return { tone: 'error', slotIndexes: [...new Set(slotIndexes)] };
  }
  const hasFault =
    editor.project.solveStatus === 'noSolution' && !editor.isEndingUnfinished;
  return hasFault
    ? { tone: 'error', slotIndexes: editor.solution.faultSlotIndexes }
    : NO_HIGHLIGHT;
}

/**
 * The explanation on screen, the entry that the user selected in it, and the columns to highlight.
 * With no entry selected, the columns at fault are highlighted.
 */
export function useFindings({ editor, practice, isExplainOpen }) {
  const [selectedId, setSelectedId] = useState(null);
  const practiceLineKey = practice && formatLineKey(practice.pitches);
  // A selection would hide the columns of the rules that the student breaks next.
  useEffect(() => setSelectedId(null), [practiceLineKey]);

  const solvedProject = editor.solution?.project;
  const explainedOption = isExplainOpen ? editor.option : null;
  const optionExplanation = useMemo(
    () =>
      explainedOption && explainLine(solvedProject, explainedOption.pitches),
    [solvedProject, explainedOption],
  );
  const explanation = practice?.explanation ?? optionExplanation;
  const selectedFinding =
    explanation &&
    listFindings(explanation).find(finding => finding.id === selectedId);
  return {
    explanation,
    selectedId,
    toggleFinding: id => setSelectedId(id === selectedId ? null : id),
    highlight: getHighlight({ editor, practice, selectedFinding }),
    focusSlotIndex: selectedFinding?.slotIndexes[0] ?? null,
  };
}
