import { createSlots } from '../music/line';
import { parseNoteName } from '../music/parseNoteName';

function createClassicMelody(title, mode, tonic, noteNames) {
  const pitches = noteNames.split(' ').map(name => parseNoteName(name).pitch);
  return {
    title,
    mode,
    tonic,
    musicaFicta: true,
    melody: createSlots(pitches),
  };
}

/**
 * The cantus firmi of the first-species exercises in Fux's Gradus ad Parnassum (1725), each as
 * the fields to pass to `createProject`.
 */
export const CLASSIC_MELODIES = [
  ['Fux in D', 'dorian', 2, 'D4 F4 E4 D4 G4 F4 A4 G4 F4 E4 D4'],
  ['Fux in E', 'phrygian', 4, 'E4 C4 D4 C4 A3 A4 G4 E4 F4 E4'],
  ['Fux in F', 'lydian', 5, 'F3 G3 A3 F3 D3 E3 F3 C4 A3 F3 G3 F3'],
  ['Fux in G', 'mixolydian', 7, 'G3 C4 B3 G3 C4 E4 D4 G4 E4 C4 D4 B3 A3 G3'],
  ['Fux in A', 'aeolian', 9, 'A3 C4 B3 D4 C4 E4 F4 E4 D4 C4 B3 A3'],
].map(row => createClassicMelody(...row));
