const MOST_DIFFERENT_COUNT = 5;

/** The slots in which two lines of equal length differ. */
export function findDifferingSlots(firstPitches, secondPitches) {
  return firstPitches
    .map((_, index) => index)
    .filter(index => firstPitches[index] !== secondPitches[index]);
}

function getDistanceToNearest(option, otherOptions) {
  return Math.min(
    ...otherOptions.map(
      other => findDifferingSlots(option.pitches, other.pitches).length,
    ),
  );
}

/**
 * Up to five of `options` that differ most from each other, in rank order. Starting from rank 1, it
 * repeatedly adds the option that is furthest from all those chosen, the better-ranked at a tie.
 */
export function selectMostDifferent(options) {
  const chosenOptions = options.slice(0, 1);
  while (
    chosenOptions.length < Math.min(MOST_DIFFERENT_COUNT, options.length)
  ) {
    const distances = options.map(option =>
      getDistanceToNearest(option, chosenOptions),
    );
    chosenOptions.push(options[distances.indexOf(Math.max(...distances))]);
  }
  return options.filter(option => chosenOptions.includes(option));
}
