import * as counterpoint from './scenarios/counterpoint';
import * as explain from './scenarios/explain';
import * as formats from './scenarios/formats';
import * as music from './scenarios/music';
import * as notation from './scenarios/notation';
import * as project from './scenarios/project';

/** Each export of these modules is a scenario: a function whose result is JSON data. */
const SCENARIOS_BY_AREA = {
  music,
  counterpoint,
  explain,
  notation,
  project,
  formats,
};

async function getOutcome(scenario) {
  try {
    return { result: await scenario() };
  } catch (error) {
    // An import error wraps its cause, which is where a missing global is named.
    return { error: [error.stack ?? error, error.cause?.stack].join('\n') };
  }
}

/** Prints the outcome of every scenario as one JSON object. */
export async function printOutcomes() {
  const outcomes = {};
  for (const [area, scenarios] of Object.entries(SCENARIOS_BY_AREA)) {
    for (const [name, scenario] of Object.entries(scenarios)) {
      outcomes[`${area}: ${name}`] = await getOutcome(scenario);
    }
  }
  console.log(JSON.stringify(outcomes));
}
