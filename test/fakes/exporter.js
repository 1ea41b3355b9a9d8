/** An exporter that appends each `{ fileName, mimeType, bytes }` to `files`. */
export function createMemoryExporter() {
  const files = [];

  async function shareFile(file) {
    files.push(file);
    return true;
  }

  return { files, shareFile };
}
