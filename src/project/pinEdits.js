/** The edit that pins the counter-line to `pitch` in slot `slotIndex`. */
export function createPinEdit(slotIndex, pitch) {
  return { type: 'setPins', slots: [{ index: slotIndex, pitch }] };
}

/** The edit that releases the pins in `slotIndexes`. */
export function createUnpinEdit(slotIndexes) {
  return {
    type: 'setPins',
    slots: slotIndexes.map(index => ({ index, pitch: null })),
  };
}
