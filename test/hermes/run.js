/**
 * Usage: npm run test:hermes
 *
 * Runs each scenario on Node and on Hermes. It passes if it completes on both with equal
 * results. The Jest tests establish that Node's results are right.
 */
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { buildBundle } = require('./harness/buildBundle');
const { HERMES, NODE } = require('./harness/engines');

function readOutcomes({ command, flags }, bundlePath) {
  const output = execFileSync(command, [...flags, bundlePath], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return JSON.parse(output);
}

function assertEqualOutcomes(nodeOutcome, hermesOutcome) {
  assert(!nodeOutcome.error, `On Node: ${nodeOutcome.error}`);
  assert(!hermesOutcome.error, `On Hermes: ${hermesOutcome.error}`);
  assert('result' in nodeOutcome, 'The scenario returned undefined.');
  assert.deepEqual(hermesOutcome.result, nodeOutcome.result);
}

async function main() {
  const bundlePath = await buildBundle(
    require.resolve('./printOutcomes'),
    'printOutcomes',
  );
  const nodeOutcomes = readOutcomes(NODE, bundlePath);
  const hermesOutcomes = readOutcomes(HERMES, bundlePath);
  const names = Object.keys(nodeOutcomes);
  let failedCount = 0;

  for (const name of names) {
    try {
      assertEqualOutcomes(nodeOutcomes[name], hermesOutcomes[name]);
      console.log(`PASS ${name}`);
    } catch (error) {
      console.log(`FAIL ${name}\n${error.message}\n`);
      failedCount++;
    }
  }
  console.log(`${names.length - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount > 0 ? 1 : 0;
}

main();
