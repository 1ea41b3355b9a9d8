// Times are in beats. A note's interval runs from its start to the start of the next note, and
// its gate is the share of that interval for which it sounds.

const SIXTEENTH = 0.25;
const GRID_TOLERANCE = 0.008;
const MAX_CHORD_SPREAD = 0.12;
const MAX_LEGATO_OVERLAP = 0.2;
const MIN_PLAYED_REST = 0.45;

/** Notation programs sound a plain note for at least this share of its written length. */
const MIN_FULL_GATE = 0.89;

/** A played rest needs an interval this much longer, and a gate this much lower, than is typical. */
const REST_INTERVAL_FACTOR = 1.25;
const REST_GATE_FACTOR = 0.7;

const STYLE_SAMPLE_SIZE = 512;

function getDuration(note) {
  return note.end - note.start;
}

/** An overlap is legato while it is brief, or covers less than half of either note. */
function isHeld(first, second) {
  const overlap = first.end - second.start;
  if (overlap <= 0) {
    return false;
  }
  const shorterDuration = Math.min(getDuration(first), getDuration(second));
  return (
    first.end >= second.end ||
    (overlap > MAX_LEGATO_OVERLAP && overlap >= shorterDuration / 2)
  );
}

/** The notes of a fast run also start close together, but overlap less than they are spread. */
function isChord(first, second) {
  const spread = second.start - first.start;
  return spread <= MAX_CHORD_SPREAD && first.end - second.start >= spread;
}

/**
 * The median interval and gate at the start of `line`, where a tie counts as faster and more
 * legato. `hasExactLengths` holds if most notes last a written value, as no player manages.
 */
function measureStyle(line) {
  const notes = line.slice(0, Math.min(line.length - 1, STYLE_SAMPLE_SIZE));
  const intervals = notes.map(
    (note, index) => line[index + 1].start - note.start,
  );
  const gates = notes.map((note, index) =>
    Math.min(1, getDuration(note) / intervals[index]),
  );
  const medianIndex = Math.floor((notes.length - 1) / 2);
  const interval = intervals.sort((first, second) => first - second)[
    medianIndex
  ];
  const gate = gates.sort((first, second) => second - first)[medianIndex];
  const exactNotes = notes.filter(note => isOnGrid(getDuration(note) / gate));
  const hasExactLengths =
    gate >= MIN_FULL_GATE && exactNotes.length > notes.length / 2;
  return { interval, gate, hasExactLengths };
}

function isOnGrid(beats) {
  return (
    Math.abs(beats - Math.round(beats / SIXTEENTH) * SIXTEENTH) <=
    GRID_TOLERANCE
  );
}

/** On the grid, a rest is a beat or more that outlasts its note, or a gap of exact length. */
function isSequencedRest(duration, interval, style) {
  if (!isOnGrid(interval)) {
    return false;
  }
  const isLongSilence =
    interval - duration >= Math.max(1, duration) - GRID_TOLERANCE;
  const isExactGap =
    style.hasExactLengths &&
    duration / interval < MIN_FULL_GATE &&
    isOnGrid(duration / style.gate);
  return isLongSilence || isExactGap;
}

/** A player rests when the next note comes late and the last one was not held to match. */
function isPlayedRest(duration, interval, style) {
  return (
    interval - duration >= MIN_PLAYED_REST &&
    interval > style.interval * REST_INTERVAL_FACTOR &&
    duration / interval < style.gate * REST_GATE_FACTOR
  );
}

function createRestDetector(line) {
  const style = measureStyle(line);
  return function hasRestBetween(previous, next) {
    if (!previous) {
      return next.start >= MIN_PLAYED_REST;
    }
    // A note that has no note-off has no length either, and lasts until the next note.
    if (previous.end >= next.start || previous.end === previous.start) {
      return false;
    }
    const duration = getDuration(previous);
    const interval = next.start - previous.start;
    return (
      isSequencedRest(duration, interval, style) ||
      isPlayedRest(duration, interval, style)
    );
  };
}

/**
 * MIDI records when keys go down and up, so chords, legato and rests have to be inferred.
 * @type {import('../score').Timing}
 */
export const PERFORMED_TIMING = { isChord, isHeld, createRestDetector };
