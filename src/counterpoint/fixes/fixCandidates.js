import { createKey, isPitchInScale } from '../../music/key';
import { getPitches } from '../../music/line';
import { MODES, MODE_IDS, TONICS } from '../../music/modes';
import { SEMITONES_PER_OCTAVE } from '../../music/note';
import { createDraft, getDraftChanges, isValidDraft } from './melodyDraft';
import {
  listEndingAdditions,
  listEndingReplacements,
  listNoteAdditions,
  listNoteMoves,
  listRepeatDrops,
} from './melodyEdits';

/** Bounds the number of solves that one type of melody edit can take. */
const MAX_EDIT_CANDIDATE_COUNT = 6;

/** The keys on the last note that contain every note, those nearest the current scale first. */
function listKeyChanges(project) {
  const currentKey = createKey(project);
  const pitches = getPitches(project.melody).filter(pitch => pitch !== null);
  const tonic = pitches.at(-1) % SEMITONES_PER_OCTAVE;
  if (tonic === project.tonic) {
    return [];
  }
  const currentScale = TONICS.filter(pitch =>
    isPitchInScale(currentKey, pitch),
  );
  const countSharedPitches = key =>
    currentScale.filter(pitch => isPitchInScale(key, pitch)).length;
  return MODE_IDS.map(mode => createKey({ tonic, mode }))
    .filter(key => pitches.every(pitch => isPitchInScale(key, pitch)))
    .sort(
      (first, second) => countSharedPitches(second) - countSharedPitches(first),
    )
    .map(({ mode }) => ({ slotIndexes: [], changes: { mode, tonic } }));
}

function listPositionSwitches(project) {
  const position = project.position === 'above' ? 'below' : 'above';
  return [{ slotIndexes: [], changes: { position } }];
}

function listFictaToggles({ mode, musicaFicta }) {
  return MODES[mode].hasFicta
    ? [{ slotIndexes: [], changes: { musicaFicta: !musicaFicta } }]
    : [];
}

function defineMelodyFix(fixType, listEdits) {
  function listCandidates(project, faultSlotIndexes) {
    const key = createKey(project);
    const edits = listEdits({
      key,
      draft: createDraft(project),
      faultSlotIndexes,
    });
    edits.sort((first, second) => first.cost - second.cost);
    const candidates = [];
    for (const { slotIndexes, getDraft } of edits) {
      const draft = getDraft();
      if (isValidDraft(key, draft)) {
        const changes = getDraftChanges(project, key, draft);
        candidates.push({ slotIndexes, changes });
      }
      if (candidates.length === MAX_EDIT_CANDIDATE_COUNT) {
        break;
      }
    }
    return candidates;
  }
  return { fixType, listCandidates };
}

/**
 * The fixes for a melody, least invasive first. `listCandidates(project, faultSlotIndexes)` gives
 * unverified `{ slotIndexes, changes }` in the order in which to try them.
 */
export const FIX_DEFINITIONS = [
  { fixType: 'changeKey', listCandidates: listKeyChanges },
  { fixType: 'switchPosition', listCandidates: listPositionSwitches },
  { fixType: 'toggleFicta', listCandidates: listFictaToggles },
  defineMelodyFix('dropRepeatedFinal', listRepeatDrops),
  defineMelodyFix('addNote', listNoteAdditions),
  defineMelodyFix('moveNote', listNoteMoves),
  defineMelodyFix('addEnding', listEndingAdditions),
  defineMelodyFix('replaceEnding', listEndingReplacements),
];
