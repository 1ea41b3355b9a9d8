/** An exporter that downloads each file, in place of the system share sheet. */
export function createBrowserExporter() {
  async function shareFile({ fileName, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  }

  return { shareFile };
}
