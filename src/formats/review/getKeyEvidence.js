/** Bounds the cost of key detection in very long parts. */
const MAX_EVIDENCE_SLOT_COUNT = 512;

/**
 * The key signature in force at a slot, and the closing pitches of the section that it governs.
 * An excerpt may stop anywhere, so its key is judged by the section that it comes from.
 * @param {import('../parseMusicFile').Part} part
 * @param {number} slotIndex Index in `part.melody`.
 * @returns {{ pitches: number[], signature?: import('../parse/score').KeySignature }}
 */
export function getKeyEvidence({ melody, keySignatures }, slotIndex) {
  // A rest is always followed by a note.
  const { start: time } = melody[slotIndex] ?? melody[slotIndex + 1];
  const changes = keySignatures.filter(
    (signature, index) => !isSameKey(signature, keySignatures[index - 1]),
  );
  const signature = changes.filter(({ start }) => start <= time).at(-1);
  const nextSignature = changes.find(({ start }) => start > time);
  const startIndex = signature ? findSlotIndex(melody, signature.start) : 0;
  const endIndex = nextSignature
    ? findSlotIndex(melody, nextSignature.start)
    : melody.length;
  const notes = melody.slice(
    Math.max(startIndex, endIndex - MAX_EVIDENCE_SLOT_COUNT),
    endIndex,
  );
  return { pitches: notes.filter(Boolean).map(note => note.pitch), signature };
}

function isSameKey(first, second) {
  return first.fifths === second?.fifths && first.mode === second?.mode;
}

/** The index of the first note that starts at `time` or later, or the length of `melody`. */
function findSlotIndex(melody, time) {
  const index = melody.findIndex(note => note !== null && note.start >= time);
  return index === -1 ? melody.length : index;
}
