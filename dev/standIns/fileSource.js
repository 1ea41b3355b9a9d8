function createSourceFile(file) {
  return {
    name: file.name,
    getByteCount: async () => file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    // The browser reads the original file, so there is no copy.
    removeCopy: async () => {},
  };
}

function pickFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () =>
      resolve(createSourceFile(input.files[0])),
    );
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function subscribeToOpenedFiles(onFile) {
  const controller = new AbortController();
  const { signal } = controller;

  function handleDrop(event) {
    const [file] = event.dataTransfer.files;
    if (file) {
      event.preventDefault();
      onFile(createSourceFile(file));
    }
  }

  window.addEventListener('dragover', event => event.preventDefault(), {
    signal,
  });
  window.addEventListener('drop', handleDrop, { signal });
  return () => controller.abort();
}

/** A `FileSource` on the browser's file chooser. A file dropped on the page stands in for "Open with". */
export function createBrowserFileSource() {
  return { pickFile, subscribeToOpenedFiles };
}
