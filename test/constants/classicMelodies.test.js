import { CLASSIC_MELODIES } from '../../src/constants/classicMelodies';
import { solveCounterpoint } from '../../src/counterpoint/solveCounterpoint';
import { createProject } from '../../src/project/createProject';
import { DEFAULT_SETTINGS } from '../../src/project/defaultSettings';

describe.each(CLASSIC_MELODIES)('$title', classicMelody => {
  test.each(['above', 'below'])('has a counter-line %s', position => {
    const project = createProject(DEFAULT_SETTINGS, {
      ...classicMelody,
      position,
    });
    expect(solveCounterpoint(project).status).toBe('solved');
  });
});
