/** A `SourceFile` that holds `bytes`. */
export function createMemoryFile(name, bytes) {
  return {
    name,
    getByteCount: async () => bytes.length,
    readBytes: async () => bytes,
    removeCopy: async () => {},
  };
}

/**
 * A `FileSource` for tests. The picker gives each file passed to `queuePickedFile`, and is
 * cancelled when none is queued. `openFile` and `launchFile` act as "Open with Discant".
 */
export function createMemoryFileSource({ launchFile } = {}) {
  const pickedFiles = [];
  const listeners = new Set();
  return {
    pickFile: async () => pickedFiles.shift() ?? null,
    subscribeToOpenedFiles(onFile) {
      listeners.add(onFile);
      if (launchFile) {
        onFile(launchFile);
      }
      return () => listeners.delete(onFile);
    },
    queuePickedFile: file => pickedFiles.push(file),
    openFile: file => listeners.forEach(onFile => onFile(file)),
  };
}
