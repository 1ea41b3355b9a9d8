/** Splits `items` into arrays of `chunkSize`. The last can be shorter. */
export function splitIntoChunks(items, chunkSize) {
  const chunkCount = Math.ceil(items.length / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** The chunk size that spreads `itemCount` evenly over the fewest chunks of `maxChunkSize`. */
export function getBalancedChunkSize(itemCount, maxChunkSize) {
  return Math.ceil(itemCount / Math.ceil(itemCount / maxChunkSize));
}
