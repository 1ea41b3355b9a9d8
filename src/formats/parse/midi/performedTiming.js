// Times are in beats. A note's interval runs from its start to the start of the next note, and
// its gate is the share of that interval for which it sounds. Its gap is the remainder.

const SIXTEENTH = 0.25;
const TRIPLET_EIGHTH = 1 / 3;
const GRID_TOLERANCE = 0.008;
const MAX_CHORD_SPREAD = 0.12;
const MAX_LEGATO_OVERLAP = 0.2;
const MIN_PLAYED_REST = 0.45;

/** Notation programs sound a plain note for at least this share of its written length. */
const MIN_FULL_GATE = 0.89;

/** The relative error of a gate measured on short notes, whose durations are rounded to ticks. */
const GATE_TOLERANCE = 0.01;

/** A played rest needs an interval this much longer, and a gate this much lower, than is typical. */
const REST_INTERVAL_FACTOR = 1.25;
const REST_GATE_FACTOR = 0.7;

/** After a long note, a rest needs a gap of about a beat and a gate this many deviations too low. */
const MIN_OUTLIER_GAP = 0.9;
const OUTLIER_DEVIATION_COUNT = 3;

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

/** The lower of the two middle values if their count is even. */
function getMedian(values) {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor((values.length - 1) / 2)];
}

function isOnGrid(gridUnits, beats, tolerance = GRID_TOLERANCE) {
  return gridUnits.some(
    unit => Math.abs(beats - Math.round(beats / unit) * unit) <= tolerance,
  );
}

/** Programs shorten a written value by a share of it or by a fixed gap. */
function isWrittenLength(duration, { gridUnits, gate, gap }) {
  const tolerance = Math.max(GRID_TOLERANCE, duration * GATE_TOLERANCE);
  return (
    isOnGrid(gridUnits, duration / gate, tolerance) ||
    isOnGrid(gridUnits, duration + gap)
  );
}

/**
 * The median interval, gate and gap at the start of `line`, and the gate's median deviation.
 * `hasExactLengths` holds if most notes last a written value, as no player manages.
 */
function measureStyle(line) {
  const notes = line.slice(0, Math.min(line.length - 1, STYLE_SAMPLE_SIZE));
  const samples = notes.map((note, index) => {
    const duration = getDuration(note);
    const interval = line[index + 1].start - note.start;
    const gap = Math.max(0, interval - duration);
    return { duration, interval, gap, gapRatio: gap / interval };
  });
  const gapRatio = getMedian(samples.map(sample => sample.gapRatio));
  const hasTriplets = samples.some(
    ({ interval }) => Math.abs(interval - TRIPLET_EIGHTH) <= GRID_TOLERANCE,
  );
  const style = {
    gridUnits: hasTriplets ? [SIXTEENTH, TRIPLET_EIGHTH] : [SIXTEENTH],
    interval: getMedian(samples.map(sample => sample.interval)),
    gap: getMedian(samples.map(sample => sample.gap)),
    gate: 1 - gapRatio,
    gateDeviation: getMedian(
      samples.map(sample => Math.abs(sample.gapRatio - gapRatio)),
    ),
  };
  const exactSamples = samples.filter(({ duration }) =>
    isOnGrid(style.gridUnits, duration / style.gate),
  );
  const hasExactLengths =
    style.gate >= MIN_FULL_GATE && exactSamples.length > samples.length / 2;
  return { ...style, hasExactLengths };
}

/** On the grid, a rest is a beat or more that outlasts its note, or a gap of exact length. */
function isSequencedRest(duration, interval, style) {
  if (!isOnGrid(style.gridUnits, interval)) {
    return false;
  }
  const isLongSilence =
    interval - duration >= Math.max(1, duration) - GRID_TOLERANCE;
  const isExactGap =
    style.hasExactLengths &&
    interval - duration >= SIXTEENTH - GRID_TOLERANCE &&
    duration / interval < MIN_FULL_GATE &&
    isWrittenLength(duration, style);
  return isLongSilence || isExactGap;
}

/** A player rests when the next note comes late and the last one was not held to match. */
function isPlayedRest(duration, interval, style) {
  const gap = interval - duration;
  const isShortNote =
    gap >= MIN_PLAYED_REST &&
    duration / interval < style.gate * REST_GATE_FACTOR;
  const minGate = style.gate - OUTLIER_DEVIATION_COUNT * style.gateDeviation;
  const isOutlierGap =
    gap >= MIN_OUTLIER_GAP && duration < (interval - MIN_PLAYED_REST) * minGate;
  return (
    interval > style.interval * REST_INTERVAL_FACTOR &&
    (isShortNote || isOutlierGap)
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
