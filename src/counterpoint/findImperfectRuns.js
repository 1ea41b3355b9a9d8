import { extendsImperfectRun } from './rules';

/** Each group of two or more adjacent dyads that hold one imperfect interval class. */
export function findImperfectRuns(motions) {
  const runs = [];
  for (const { from, to } of motions.filter(extendsImperfectRun)) {
    const currentRun = runs.at(-1);
    if (currentRun?.at(-1) === from) {
      currentRun.push(to);
    } else {
      runs.push([from, to]);
    }
  }
  return runs;
}
