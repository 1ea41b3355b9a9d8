import { solveCounterpoint } from '../../src/counterpoint/solveCounterpoint';
import { FUX_MELODY, buildProject } from '../../test/support/buildProject';

const MINUTE_MS = 60000;
const DAY_MINUTES = 24 * 60;

function buildSample(title, ageMinutes, noteNames, overrides) {
  const updatedAt = new Date(Date.now() - ageMinutes * MINUTE_MS).toISOString();
  return buildProject(noteNames, { title, updatedAt, ...overrides });
}

function selectBestOption(project) {
  const { status, options } = solveCounterpoint(project);
  return {
    ...project,
    solveStatus: status,
    selectedOptionKey: options[0]?.key ?? null,
  };
}

/** Projects of varied key, length, age and status, newest first. */
export function buildSampleProjects() {
  return [
    buildSample('Fux in D', 2, FUX_MELODY),
    buildSample('Week 3, exercise 2', 70, 'E4 C4 D4 C4 A3 A4 G4 E4 F4 E4', {
      mode: 'phrygian',
      tonic: 4,
      position: 'below',
    }),
    buildSample(
      'Chorus idea',
      DAY_MINUTES,
      'C4 E4 G4 A4 G4 - F4 E4 F4 A4 G4 E4 D4 C4',
      { mode: 'ionian', tonic: 0 },
    ),
    buildSample(
      'Lydian study',
      3 * DAY_MINUTES,
      'F3 G3 A3 F3 D3 E3 F3 C4 A3 F3 G3 F3',
      { mode: 'lydian', tonic: 5 },
    ),
    buildSample('Untitled melody', 5 * DAY_MINUTES, 'A4 C5 - - - - - -', {
      mode: 'aeolian',
      tonic: 9,
    }),
    buildSample(
      'Evening hymn for the spring concert, with the longer ending',
      20 * DAY_MINUTES,
      `${FUX_MELODY} - A4 G4 F4 G4 A4 C5 B4 A4 - ${FUX_MELODY}`,
    ),
    buildSample('Étude', 40 * DAY_MINUTES, 'D4 F4 G4 A4 F4 G4'),
    buildSample('Колыбельная', 90 * DAY_MINUTES, 'Eb4 G4 F4 Ab4 G4 F4 Eb4', {
      mode: 'ionian',
      tonic: 3,
    }),
  ].map(selectBestOption);
}
