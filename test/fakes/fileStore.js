/**
 * A `FileStore` on a Map from path to text, exposed as `files`.
 * @param {Record<string, string>} [initialFiles]
 */
export function createMemoryFileStore(initialFiles = {}) {
  const files = new Map(Object.entries(initialFiles));
  return {
    files,
    async read(path) {
      return files.get(path) ?? null;
    },
    async write(path, text) {
      files.set(path, text);
    },
    async remove(path) {
      files.delete(path);
    },
    async list(directory) {
      const prefix = `${directory}/`;
      return Array.from(files.keys())
        .filter(path => path.startsWith(prefix))
        .map(path => path.slice(prefix.length))
        .filter(name => !name.includes('/'));
    },
  };
}
