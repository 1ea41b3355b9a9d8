import { useMemo } from 'react';
import { getMelodyNotes, spellLine } from '../../../music/ficta';
import {
  formatLineKey,
  getPitches,
  parseLineKey,
  createSlots,
} from '../../../music/line';

/**
 * The two voices as they are shown and played.
 * @typedef {object} Voices
 * @property {object} projectFields The fields of the project that decide what is drawn.
 * @property {object[]} melodyNotes
 * @property {object[]} counterNotes All `null` when there is no counter-line.
 * @property {(number | null)[]} melodyPitches
 * @property {(number | null)[] | null} counterPitches
 */

/**
 * The voices of `project` with `counterLine`, which is fitted to the melody because it may belong to
 * the previous edit. The result keeps its identity until a note changes, so that a turning dial
 * does not redraw the grid and the notation.
 * @returns {Voices}
 */
export function useVoices(project, counterLine) {
  const { tonic, mode, musicaFicta, position } = project;
  const melodyKey = formatLineKey(getPitches(project.melody));
  const counterKey = counterLine && formatLineKey(counterLine);

  return useMemo(() => {
    const projectFields = {
      tonic,
      mode,
      musicaFicta,
      position,
      melody: createSlots(parseLineKey(melodyKey)),
    };
    const melodyNotes = getMelodyNotes(projectFields);
    const line = counterKey === null ? [] : parseLineKey(counterKey);
    const fittedLine = melodyNotes.map(
      (note, index) => (note && line[index]) ?? null,
    );
    return {
      projectFields,
      melodyNotes,
      counterNotes: spellLine(projectFields, fittedLine),
      melodyPitches: getPitches(melodyNotes),
      counterPitches: counterKey === null ? null : fittedLine,
    };
  }, [tonic, mode, musicaFicta, position, melodyKey, counterKey]);
}
