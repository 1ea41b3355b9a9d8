import { getButton, openApp } from './appActions';

/** Loads the preview, presses Import and picks a file that holds `bytes`. */
export async function openImport(page, name, bytes) {
  await openApp(page);
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Import').click();
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

/** Drops a file on the preview, which is its stand-in for "Open with Discant". */
export async function dropFile(page, name, bytes) {
  await page.evaluate(
    file => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(
        new File([Uint8Array.from(file.bytes)], file.name),
      );
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    { name, bytes: [...bytes] },
  );
}
