import { selectMostDifferent } from '../../src/explain/compareOptions';
import { formatSolutionCount } from '../../src/explain/describeOptions';

test.each([
  [1, '1 valid line'],
  [34844, '34,844 valid lines'],
  [1234567, '1.2 million valid lines'],
  [999999999, '1 billion valid lines'],
  [4.56e16, '46 quadrillion valid lines'],
])('a count of %d reads "%s"', (solutionCount, expectedText) => {
  expect(formatSolutionCount(solutionCount)).toBe(expectedText);
});

test('the most different options leave out near twins of a better one', () => {
  const lines = ['111', '112', '222', '223', '333', '444', '555'];
  const options = lines.map(line => ({ pitches: [...line] }));
  expect(
    selectMostDifferent(options).map(option => option.pitches.join('')),
  ).toEqual(['111', '222', '333', '444', '555']);
});
