import { EMPTY_COLUMN } from './columns';

/** Below the cost 1 of an insertion or a deletion, so that two swapped notes keep their columns. */
const CHANGE_COST = 0.75;

function extendAlignment(alignment, cost, column) {
  return {
    editCount: alignment.editCount + cost,
    columns: column ? [...alignment.columns, column] : alignment.columns,
  };
}

/**
 * The columns for a retyped melody, by the fewest changed, inserted and deleted notes that turn
 * `columns` into `pitches` (their edit distance). Pins and practice notes stay with their columns.
 */
export function alignColumns(columns, pitches) {
  // `alignments[count]` aligns the pitches so far with the first `count` columns.
  let alignments = Array.from({ length: columns.length + 1 }, (_, count) => ({
    editCount: count,
    columns: [],
  }));
  for (const pitch of pitches) {
    const insertedColumn = { ...EMPTY_COLUMN, pitch };
    const nextAlignments = [extendAlignment(alignments[0], 1, insertedColumn)];
    for (let index = 0; index < columns.length; index++) {
      const deletion = extendAlignment(nextAlignments[index], 1, null);
      const insertion = extendAlignment(
        alignments[index + 1],
        1,
        insertedColumn,
      );
      const reuse = extendAlignment(
        alignments[index],
        columns[index].pitch === pitch ? 0 : CHANGE_COST,
        { ...columns[index], pitch },
      );
      nextAlignments.push(
        [deletion, insertion, reuse].reduce((best, other) =>
          other.editCount < best.editCount ? other : best,
        ),
      );
    }
    alignments = nextAlignments;
  }
  return alignments.at(-1).columns;
}
