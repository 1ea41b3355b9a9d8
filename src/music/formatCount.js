/** "1 note", "3 notes". Pass `plural` for a noun that does not add an s. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}
