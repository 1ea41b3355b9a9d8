import { getStorageKey } from '../../dev/standIns/fileStore';
import { createSeededFileStore } from '../../test/support/storedProjects';
import { getButton, openApp } from './appActions';

const SWIPE_DISTANCE = 220;

/** Loads the preview with `projects` and `otherFiles` (text by path) in its storage. */
export async function openWithProjects(page, projects, otherFiles) {
  const { files } = createSeededFileStore(projects, otherFiles);
  await page.addInitScript(
    entries => {
      // An init script runs again on a reload, which must find what the app left.
      if (!sessionStorage.getItem('isSeeded')) {
        entries.forEach(([key, text]) => localStorage.setItem(key, text));
        sessionStorage.setItem('isSeeded', 'true');
      }
    },
    Array.from(files, ([path, text]) => [getStorageKey(path), text]),
  );
  await openApp(page);
}

/** Makes a method of `localStorage` throw until the next page load. */
export function failStorageCalls(page, methodName) {
  return page.evaluate(name => {
    Storage.prototype[name] = () => {
      throw new Error(`Simulated failure of ${name}.`);
    };
  }, methodName);
}

/** The rendered project rows, or only the one with `title`. */
export function getRows(page, title = '.+') {
  return getButton(page, new RegExp(`^${title}, .+ · \\d+ notes?, `));
}

/** Drags the row with `title` to the left. */
export async function swipeRow(page, title) {
  await getRows(page, title).scrollIntoViewIfNeeded();
  const { x, y, width, height } = await getRows(page, title).boundingBox();
  const start = { x: x + width - 8, y: y + height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x - SWIPE_DISTANCE, start.y, { steps: 12 });
  await page.mouse.up();
}

/** Chooses `actionLabel` from the menu of the row with `title`. */
export async function chooseRowAction(page, title, actionLabel) {
  await getButton(page, `Actions for ${title}`).click();
  await getButton(page, actionLabel).click();
}
