import { solveCounterpoint } from '../../src/counterpoint/solveCounterpoint';
import { createSlots } from '../../src/music/line';
import solverCases from './fixtures/solverCases.json';

function summarizeOption({ key, score }) {
  return { key, score: Number(score.toFixed(6)) };
}

function summarizeResult({ status, reasonCode, solutionCount, options }) {
  return {
    status,
    reasonCode,
    solutionCount,
    optionCount: options.length,
    firstOptions: options.slice(0, 3).map(summarizeOption),
    lastOption: options.map(summarizeOption).at(-1),
  };
}

test.each(solverCases)(
  'reference case $#: $request.mode, counter $request.position, is $expected.status',
  ({ request, expected }) => {
    const project = { ...request, melody: createSlots(request.melody) };

    expect(summarizeResult(solveCounterpoint(project))).toEqual(expected);
  },
);
