/**
 * Usage: npm run test:corpus -- <directory>
 *
 * Runs each *.corpus.js file here on third-party data that the repository does not contain.
 * Such a file exports `async function checkCorpus(directory)`, which returns `CorpusResult[]`.
 */
const fs = require('node:fs');
const path = require('node:path');

/**
 * @typedef {object} CorpusResult
 * @property {string} name
 * @property {number} passedCount
 * @property {number} totalCount
 * @property {number} requiredCount The command fails if `passedCount` is lower.
 * @property {string[]} failures
 */

function reportResult({
  name,
  passedCount,
  totalCount,
  requiredCount,
  failures,
}) {
  const isPassed = passedCount >= requiredCount;
  const requirement = requiredCount > 0 ? ` (${requiredCount} required)` : '';
  console.log(
    `${isPassed ? 'PASS' : 'FAIL'} ${name}: ${passedCount} of ${totalCount}${requirement}`,
  );
  if (!isPassed) {
    failures.forEach(failure => console.log(`     ${failure}`));
    process.exitCode = 1;
  }
}

async function main(directory) {
  if (!directory || !fs.existsSync(directory)) {
    console.error('Usage: npm run test:corpus -- <existing directory>');
    process.exitCode = 1;
    return;
  }
  const fileNames = fs
    .readdirSync(__dirname)
    .filter(fileName => fileName.endsWith('.corpus.js'));
  for (const fileName of fileNames) {
    const { checkCorpus } = require(path.join(__dirname, fileName));
    const results = await checkCorpus(path.resolve(directory));
    results.forEach(reportResult);
  }
}

main(process.argv[2]).catch(error => {
  console.error(error);
  process.exitCode = 1;
});
