import solverCases from './fixtures/solverCases.json';
import { solveCase } from './support/solveCase';

test.each(solverCases)(
  'reference case $#: $request.mode, counter $request.position, is $expected.status',
  ({ request, expected }) => {
    expect(solveCase(request)).toEqual(expected);
  },
);
