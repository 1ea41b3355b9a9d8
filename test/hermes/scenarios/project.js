import { solveCounterpoint } from '../../../src/counterpoint/solveCounterpoint';
import { DEFAULT_SETTINGS } from '../../../src/project/defaultSettings';
import {
  createEditorState,
  getSolveKey,
  reduceEditorState,
} from '../../../src/project/editorReducer';
import {
  parseProject,
  serializeProject,
} from '../../../src/project/projectSchema';
import {
  parseSettings,
  serializeSettings,
} from '../../../src/project/settingsSchema';
import { coerceTitle } from '../../../src/project/title';
import {
  FUX_MELODY,
  buildProject,
  parsePitches,
} from '../../support/buildProject';

const TIMESTAMP = '2026-03-21T09:30:00.000Z';
const PROJECT = buildProject(FUX_MELODY, {
  id: '3b241101-e2bb-4255-8caf-4136c566a962',
  title: 'Übung 🎵',
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
});

const EDITS = [
  { type: 'setPins', slots: [{ index: 1, pitch: 69 }] },
  { type: 'insertSlot', slotIndex: 3 },
  { type: 'changeKey', fields: { tonic: 7, mode: 'mixolydian' } },
  { type: 'undo' },
  { type: 'deleteSlot', slotIndex: 3 },
  { type: 'replaceMelody', pitches: parsePitches('D4 F4 G4 F4 E4 D4') },
  { type: 'setFields', fields: { position: 'below', consonanceDial: 90 } },
  { type: 'undo' },
  { type: 'redo' },
];

function editAndSolve(state, edit) {
  const editedState = reduceEditorState(state, {
    ...edit,
    timestamp: TIMESTAMP,
  });
  const { project } = editedState.history.present;
  return reduceEditorState(editedState, {
    type: 'receiveResult',
    solveKey: getSolveKey(project),
    result: solveCounterpoint(project),
  });
}

export function applyEdits() {
  return EDITS.reduce(editAndSolve, createEditorState(PROJECT));
}

export function storeProject() {
  return parseProject(serializeProject(PROJECT));
}

export function storeSettings() {
  return parseSettings(serializeSettings(DEFAULT_SETTINGS));
}

export function coerceTitles() {
  return [' Kyrie\u0000\n eleison ', '𠮷'.repeat(70), ''].map(coerceTitle);
}
