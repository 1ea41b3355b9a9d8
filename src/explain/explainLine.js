import { getSlotIndexes } from '../counterpoint/dyad';
import { findMelodyFault } from '../counterpoint/melodyFault';
import { PENALTY_COST } from '../counterpoint/score';
import { describePenalty } from './describePenalty';
import { findStyleNotes } from './findStyleNotes';
import { collectLineFacts } from './lineFacts';
import { formatPercentage, formatScore } from './phrases';
import { RULE_DESCRIBERS } from './ruleDescribers';
import { VIOLATION_DESCRIBERS } from './violationDescribers';

/**
 * One entry of Explain or Practice.
 * @typedef {object} Finding
 * @property {string} id Unique within one explanation.
 * @property {'success' | 'error' | 'warning' | 'accent'} tone
 * @property {string} title
 * @property {string} detail
 * @property {number[]} slotIndexes The columns that it refers to.
 */

function selectDyads({ dyads }, slotIndexes) {
  return dyads.filter(dyad => slotIndexes.includes(dyad.slotIndex));
}

function createFinding(name, tone, slotIndexes, { title, detail }) {
  return {
    id: `${tone}:${name}:${slotIndexes.join()}`,
    tone,
    title,
    detail,
    slotIndexes,
  };
}

function listSatisfiedRules(facts) {
  return Object.entries(RULE_DESCRIBERS).map(([ruleId, describeRule]) => {
    const { title, detail, dyads } = describeRule(facts);
    // The id omits the slots, so that a selected rule stays selected from one option to the next.
    return {
      id: ruleId,
      tone: 'success',
      title,
      detail,
      slotIndexes: getSlotIndexes(dyads.length > 0 ? dyads : facts.dyads),
    };
  });
}

function listScoreTerms({
  project,
  analysis: { ratios, scoreTerms, penalties },
}) {
  return [
    {
      title: 'Consonance',
      detail: `${formatPercentage(ratios.imperfectRatio)} 3rds and 6ths. The higher the dial (${project.consonanceDial}), the more they count.`,
      amount: formatScore(scoreTerms.consonance),
    },
    {
      title: 'Independence',
      detail: `${formatPercentage(ratios.contraryObliqueRatio)} contrary or oblique motion and ${formatPercentage(ratios.stepRatio)} steps. The dial (${project.independenceDial}) weighs one against the other.`,
      amount: `+ ${formatScore(scoreTerms.independence)}`,
    },
    {
      title: 'Penalties',
      detail: `${penalties.length} × ${PENALTY_COST}`,
      amount: `− ${formatScore(scoreTerms.penalty)}`,
    },
  ];
}

/**
 * Explains a counter-line, which may be partial or break rules, in a first-year student's words.
 * `violations`, `satisfiedRules`, `penalties` and `styleNotes` are arrays of `Finding`.
 * `satisfiedRules` is empty unless the line `isValid`: complete, with no violation.
 */
export function explainLine(project, pitches) {
  const facts = collectLineFacts(project, pitches);
  const { violations, penalties, isComplete, score } = facts.analysis;
  const isValid =
    isComplete &&
    violations.length === 0 &&
    findMelodyFault(facts.context) === null;
  return {
    isValid,
    brokenRuleCount: new Set(violations.map(({ ruleId }) => ruleId)).size,
    score,
    scoreTerms: listScoreTerms(facts),
    satisfiedRules: isValid ? listSatisfiedRules(facts) : [],
    violations: violations.map(({ ruleId, slotIndexes }) =>
      createFinding(
        ruleId,
        'error',
        slotIndexes,
        VIOLATION_DESCRIBERS[ruleId](
          selectDyads(facts, slotIndexes),
          facts.context,
        ),
      ),
    ),
    penalties: penalties.map(({ penaltyId, slotIndexes }) =>
      createFinding(
        penaltyId,
        'warning',
        slotIndexes,
        describePenalty(penaltyId, selectDyads(facts, slotIndexes)),
      ),
    ),
    styleNotes: findStyleNotes(facts).map(note =>
      createFinding(note.styleId, 'accent', note.slotIndexes, note),
    ),
  };
}
