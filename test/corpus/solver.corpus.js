import fs from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { solveCase } from '../counterpoint/support/solveCase';

/** Compares the solver with the results in `directory`/solver-cases.json. */
export async function checkCorpus(directory) {
  const casesPath = path.join(directory, 'solver-cases.json');
  const cases = JSON.parse(fs.readFileSync(casesPath, 'utf8'));
  const failures = cases
    .filter(
      ({ request, expected }) =>
        !isDeepStrictEqual(solveCase(request), expected),
    )
    .map(({ request }) => JSON.stringify(request));
  return [
    {
      name: 'Solver reference cases',
      passedCount: cases.length - failures.length,
      totalCount: cases.length,
      requiredCount: cases.length,
      failures,
    },
  ];
}
