/** The `localStorage` key of a `FileStore` path. */
export function getStorageKey(path) {
  return `discant/${path}`;
}

/** A `FileStore` on `localStorage`, so that the preview keeps its files across a reload. */
export function createBrowserFileStore() {
  return {
    async read(path) {
      return localStorage.getItem(getStorageKey(path));
    },
    async write(path, text) {
      localStorage.setItem(getStorageKey(path), text);
    },
    async remove(path) {
      localStorage.removeItem(getStorageKey(path));
    },
    async list(directory) {
      const prefix = getStorageKey(`${directory}/`);
      return Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length))
        .filter(name => !name.includes('/'));
    },
  };
}
