/** How far key detection looks to each side of a slot. It bounds the cost for very long parts. */
const CONTEXT_SLOT_COUNT = 1024;

/**
 * The key signature in force at a slot, and the pitches around it under the same signature. An
 * excerpt may stop anywhere, so its key is judged by the section that it comes from.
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
  const sectionStart = signature?.start ?? 0;
  const sectionEnd =
    changes.find(({ start }) => start > time)?.start ?? Infinity;
  const pitches = melody
    .slice(
      Math.max(0, slotIndex - CONTEXT_SLOT_COUNT),
      slotIndex + CONTEXT_SLOT_COUNT,
    )
    .filter(
      note => note && note.start >= sectionStart && note.start < sectionEnd,
    )
    .map(note => note.pitch);
  return { pitches, signature };
}

function isSameKey(first, second) {
  return first.fifths === second?.fifths && first.mode === second?.mode;
}
