import { ImportError } from '../../importError';
import { TIME_TOLERANCE } from './notatedTiming';
import {
  NO_TRANSPOSITION,
  readKeySignature,
  readPitch,
  readTransposition,
} from './readPitch';
import {
  findElements,
  getChildren,
  getNumber,
  getText,
  hasElement,
} from './xml';

/** The length in beats given to a note without `<duration>` and to a measure without content. */
const DEFAULT_BEAT_COUNT = 1;

/** Programs write a tie as `<tie>`, as `<tied>` or as both. */
function hasTieStop(noteNodes) {
  const ties = [
    ...findElements(noteNodes, 'tie'),
    ...findElements(getChildren(noteNodes, 'notations'), 'tied'),
  ];
  return ties.some(tie => tie.attributes.type === 'stop');
}

/** Collects one part. Call `readMeasure` with the children of each measure in order, then read `part`. */
export function createPartReader() {
  const part = {
    notes: [],
    keySignatures: [],
    conversions: new Set(),
    hasPercussion: false,
  };
  const lastEndingNotesByPitch = new Map();
  const clefSignsByStaff = new Map();
  let transposition = NO_TRANSPOSITION;
  let keyNodes = null;
  let divisionsPerBeat = 1;
  let measureStart = 0;
  let measureEnd = 0;
  let measureNotes = [];
  let time = 0;
  let chordStart = 0;

  function readDuration(nodes) {
    const divisionCount = getNumber(
      nodes,
      'duration',
      DEFAULT_BEAT_COUNT * divisionsPerBeat,
    );
    if (divisionCount < 0 || divisionsPerBeat <= 0) {
      throw new ImportError(
        'malformed',
        `<duration> ${divisionCount} with <divisions> ${divisionsPerBeat} is invalid.`,
      );
    }
    return divisionCount / divisionsPerBeat;
  }

  function advanceTime(beatCount) {
    time = Math.max(measureStart, time + beatCount);
    measureEnd = Math.max(measureEnd, time);
  }

  /** The sounding key depends on `<key>` and `<transpose>`, which may be in separate `<attributes>`. */
  function updateKeySignature() {
    if (!keyNodes) {
      return;
    }
    if (part.keySignatures.at(-1)?.start === time) {
      part.keySignatures.pop();
    }
    const signature = readKeySignature(keyNodes, transposition);
    part.keySignatures.push({ start: time, ...signature });
  }

  function readAttributes(nodes) {
    divisionsPerBeat = getNumber(nodes, 'divisions', divisionsPerBeat);
    if (hasElement(nodes, 'key')) {
      keyNodes = getChildren(nodes, 'key');
      updateKeySignature();
    }
    if (hasElement(nodes, 'transpose')) {
      transposition = readTransposition(getChildren(nodes, 'transpose'));
      updateKeySignature();
    }
    for (const { attributes, children } of findElements(nodes, 'clef')) {
      clefSignsByStaff.set(attributes.number ?? '1', getText(children, 'sign'));
    }
  }

  function isPercussion(noteNodes) {
    const clefSign = clefSignsByStaff.get(getText(noteNodes, 'staff') || '1');
    return clefSign === 'percussion' || hasElement(noteNodes, 'unpitched');
  }

  function readNote(nodes) {
    if (hasElement(nodes, 'grace')) {
      part.conversions.add('graceNotes');
      return;
    }
    const duration = readDuration(nodes);
    if (!hasElement(nodes, 'chord')) {
      chordStart = time;
      advanceTime(duration);
    }
    if (hasElement(nodes, 'rest')) {
      return;
    }
    if (hasElement(nodes, 'cue')) {
      part.conversions.add('cueNotes');
    } else if (isPercussion(nodes)) {
      part.hasPercussion = true;
    } else {
      addNote(nodes, chordStart, chordStart + duration);
    }
  }

  function addNote(nodes, start, end) {
    const { step, pitch, isMicrotonal } = readPitch(
      getChildren(nodes, 'pitch'),
      transposition,
    );
    if (isMicrotonal) {
      part.conversions.add('microtones');
    }
    if (transposition.semitoneCount !== 0) {
      part.conversions.add('transposition');
    }
    measureNotes.push({ note: { start, end, pitch, step }, nodes });
  }

  /** Appends the measure's notes in time order, and merges each tied note into its predecessor. */
  function flushMeasureNotes() {
    measureNotes.sort((first, second) => first.note.start - second.note.start);
    for (const { note, nodes } of measureNotes) {
      const previous = lastEndingNotesByPitch.get(note.pitch);
      const isAdjacent =
        previous && note.start - previous.end <= TIME_TOLERANCE;
      if (isAdjacent && hasTieStop(nodes)) {
        previous.end = Math.max(previous.end, note.end);
      } else {
        part.notes.push(note);
        if (!previous || note.end >= previous.end) {
          lastEndingNotesByPitch.set(note.pitch, note);
        }
      }
    }
    measureNotes = [];
  }

  function readMeasure(nodes) {
    measureStart = measureEnd;
    time = measureStart;
    chordStart = measureStart;
    for (const node of nodes) {
      if (node.note) {
        readNote(node.note);
      } else if (node.backup) {
        advanceTime(-readDuration(node.backup));
      } else if (node.forward) {
        advanceTime(readDuration(node.forward));
      } else if (node.attributes) {
        readAttributes(node.attributes);
      } else if (node.barline && hasElement(node.barline, 'repeat')) {
        part.conversions.add('repeats');
      }
    }
    if (!hasElement(nodes, 'note')) {
      advanceTime(DEFAULT_BEAT_COUNT);
    }
    flushMeasureNotes();
  }

  return { part, readMeasure };
}
