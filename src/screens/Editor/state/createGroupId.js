let groupCount = 0;

/** A new `groupId`, which merges the edits of one gesture into one undo step. */
export function createGroupId() {
  groupCount += 1;
  return groupCount;
}
