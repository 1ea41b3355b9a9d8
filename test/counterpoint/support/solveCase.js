import { solveCounterpoint } from '../../../src/counterpoint/solveCounterpoint';
import { createSlots } from '../../../src/music/line';

function summarizeOption({ key, score }) {
  return { key, score: Number(score.toFixed(6)) };
}

/** Solves the `request` of a reference case, and returns the result in the shape of `expected`. */
export function solveCase(request) {
  const project = { ...request, melody: createSlots(request.melody) };
  const { status, reasonCode, solutionCount, options } =
    solveCounterpoint(project);
  return {
    status,
    ...(reasonCode && { reasonCode }),
    solutionCount,
    optionCount: options.length,
    firstOptions: options.slice(0, 3).map(summarizeOption),
    ...(options.length > 0 && { lastOption: summarizeOption(options.at(-1)) }),
  };
}
