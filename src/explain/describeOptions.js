import { formatCount } from '../music/formatCount';

const LARGE_NUMBER_NAMES = [
  'million',
  'billion',
  'trillion',
  'quadrillion',
  'quintillion',
  'sextillion',
  'septillion',
  'octillion',
];

/** "34,844 valid lines", or from a million upward, rounded: "1.2 trillion valid lines". */
export function formatSolutionCount(solutionCount) {
  if (solutionCount < 1e6) {
    return formatCount(solutionCount, 'valid line');
  }
  const [mantissa, exponent] = solutionCount.toExponential(1).split('e');
  const roundedCount = Number(`${mantissa}e${exponent % 3}`);
  return `${roundedCount} ${LARGE_NUMBER_NAMES[Math.floor(exponent / 3) - 2]} valid lines`;
}

/** "No penalties", "2 penalties". */
export function formatPenaltyCount(penaltyCount) {
  return penaltyCount === 0
    ? 'No penalties'
    : formatCount(penaltyCount, 'penalty', 'penalties');
}

/** "Option 3 of 50". */
export function formatOptionPosition(option, options) {
  return `Option ${option.rank} of ${options.length}`;
}
