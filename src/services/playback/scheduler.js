const TICK_MILLISECONDS = 25;

/** A JavaScript stall shorter than this does not delay a note. */
const LOOKAHEAD_SECONDS = 0.4;

/** Time that a command is given to reach the audio thread before it takes effect. */
export const COMMAND_LATENCY_SECONDS = 0.02;

/**
 * Plays a sequence on the clock of `output`. A timer queues each slot shortly before it is due,
 * and each slot starts exactly where the previous one ends, so timer jitter is inaudible.
 * @param {object} options
 * @param {import('./audioOutput').AudioOutput} options.output
 * @param {import('./sequence').Sequence} options.initialSequence
 * @param {number} options.fromSlotIndex
 * @param {(slotIndex: number) => void} options.onSlotStart
 * @param {() => void} options.onEnd Called when the last slot ends, and not after `stop`.
 */
export function startScheduler({
  output,
  initialSequence,
  fromSlotIndex,
  onSlotStart,
  onEnd,
}) {
  let sequence = initialSequence;
  // The next slot to queue. `slotIndex` is not yet wrapped, so that Loop can still change.
  let cursor = {
    slotIndex: fromSlotIndex,
    time: output.getCurrentTime() + COMMAND_LATENCY_SECONDS,
  };
  let queuedSlots = [];
  let reportedSlot = null;

  function getNextSlotIndex() {
    const slotCount = sequence.slots.length;
    if (cursor.slotIndex < slotCount) {
      return cursor.slotIndex;
    }
    return sequence.isLooping && slotCount > 0 ? 0 : null;
  }

  function queueSlot(slotIndex, startTime) {
    const endTime = startTime + sequence.slotSeconds;
    const notes = sequence.slots[slotIndex].map(note =>
      output.startNote({ ...note, sound: sequence.sound, startTime, endTime }),
    );
    queuedSlots.push({ slotIndex, startTime, endTime, notes, cursor });
    cursor = { slotIndex: slotIndex + 1, time: endTime };
  }

  function fillQueue(now) {
    while (
      cursor.time < now + LOOKAHEAD_SECONDS &&
      getNextSlotIndex() !== null
    ) {
      // After a long stall, continue from `now` instead of playing every overdue slot at once.
      queueSlot(getNextSlotIndex(), Math.max(cursor.time, now));
    }
  }

  function cancelSlots(slots) {
    slots.flatMap(slot => slot.notes).forEach(note => note.stop());
    queuedSlots = queuedSlots.filter(slot => !slots.includes(slot));
  }

  function handleTick() {
    const now = output.getCurrentTime();
    fillQueue(now);
    queuedSlots = queuedSlots.filter(slot => slot.endTime > now);
    const [firstSlot] = queuedSlots;
    if (!firstSlot) {
      clearInterval(timer);
      onEnd();
    } else if (firstSlot.startTime <= now && firstSlot !== reportedSlot) {
      reportedSlot = firstSlot;
      onSlotStart(firstSlot.slotIndex);
    }
  }

  /** Replaces the sequence from the next slot on, even if that slot is already queued. */
  function setSequence(nextSequence) {
    const now = output.getCurrentTime();
    const pendingSlots = queuedSlots.filter(
      slot => slot.startTime > now + COMMAND_LATENCY_SECONDS,
    );
    cancelSlots(pendingSlots);
    cursor = pendingSlots[0]?.cursor ?? cursor;
    sequence = nextSequence;
    fillQueue(now);
  }

  function stop() {
    clearInterval(timer);
    cancelSlots(queuedSlots);
  }

  fillQueue(output.getCurrentTime());
  const timer = setInterval(handleTick, TICK_MILLISECONDS);
  return { setSequence, stop };
}
