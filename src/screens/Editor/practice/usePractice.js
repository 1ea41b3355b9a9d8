import { useMemo } from 'react';
import { useDependencies } from '../../../context/DependenciesContext';
import { explainLine } from '../../../explain/explainLine';
import { useAsyncQuery } from '../../../hooks/useAsyncQuery';
import { formatCount } from '../../../music/formatCount';
import {
  formatLineKey,
  getPitches,
  getSoundingIndexes,
  resizeLine,
} from '../../../music/line';
import { useAssistance } from './useAssistance';

/**
 * @typedef {object} Practice
 * @property {(number | null)[]} pitches The student's line.
 * @property {object} explanation See `explainLine`.
 * @property {'unsolvable' | 'broken' | 'valid' | 'incompletable' | 'inProgress'} status
 * @property {{ tone: string, label: string }} summary
 * @property {{ type: 'hint' | 'correction', query: object, notice: object | null } | null} assistance Ends at the next edit.
 * @property {string | null} assistanceKey Changes with each request for assistance.
 * @property {{ slotIndex: number, note: object }[]} suggestions The notes of the hint or correction.
 * @property {(slotIndex?: number) => void} requestHint
 * @property {() => void} requestCorrection
 * @property {() => void} acceptCorrection
 * @property {() => void} dismissAssistance
 */

function getStatus({ isSolvable, explanation, canComplete }) {
  if (!isSolvable) {
    return 'unsolvable';
  }
  if (explanation.violations.length > 0) {
    return 'broken';
  }
  if (explanation.isValid) {
    return 'valid';
  }
  return canComplete === false ? 'incompletable' : 'inProgress';
}

function getSummary(status, { project, pitches, explanation }) {
  const noteCount = getSoundingIndexes(getPitches(project.melody)).length;
  const summaries = {
    unsolvable: { tone: 'warning', label: 'Melody not ready' },
    broken: {
      tone: 'error',
      label: `${formatCount(explanation.brokenRuleCount, 'rule')} broken`,
    },
    valid: { tone: 'success', label: 'Every rule met' },
    incompletable: { tone: 'warning', label: 'Dead end ahead' },
    inProgress: {
      tone: 'accent',
      label: `${getSoundingIndexes(pitches).length} of ${noteCount} notes written`,
    },
  };
  return summaries[status];
}

/**
 * Checks the student's own line while `isActive`.
 * @returns {Practice | null}
 */
export function usePractice(editor, isActive) {
  const { solver } = useDependencies();
  const { project, solution, solveKey } = editor;
  const pitches = useMemo(
    () => resizeLine(project.practicePitches ?? [], project.melody.length),
    [project],
  );
  const explanation = useMemo(
    () => (isActive ? explainLine(project, pitches) : null),
    [isActive, project, pitches],
  );
  const lineKey = isActive ? `${solveKey}|${formatLineKey(pitches)}` : null;
  // Pins bind only the generated line.
  const isSolvable =
    solution?.status === 'solved' || solution?.reasonCode === 'conflictingPins';
  const isUnfinished =
    isActive &&
    isSolvable &&
    !explanation.isValid &&
    explanation.violations.length === 0;
  const completionQuery = useAsyncQuery(isUnfinished ? lineKey : null, () =>
    solver.canCompleteLine(project, pitches),
  );
  const assistance = useAssistance({ editor, pitches, lineKey });

  if (!isActive) {
    return null;
  }
  const status = getStatus({
    isSolvable,
    explanation,
    canComplete: completionQuery.value,
  });
  return {
    pitches,
    explanation,
    status,
    summary: getSummary(status, { project, pitches, explanation }),
    ...assistance,
  };
}
