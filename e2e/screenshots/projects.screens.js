import { getButton, openApp } from '../support/appActions';
import {
  chooseRowAction,
  failStorageCalls,
  openWithProjects,
  swipeRow,
} from '../support/projectActions';
import { buildSampleProjects } from '../support/sampleProjects';
import { defineScreen } from './defineScreen';

const UNREADABLE_FILES = { 'projects/a.json': '{', 'projects/b.json': '' };

function openShortList(page, otherFiles) {
  return openWithProjects(page, buildSampleProjects().slice(0, 5), otherFiles);
}

defineScreen('projects-empty', openApp);

defineScreen('projects-list', page => openShortList(page));

defineScreen('projects-search', async page => {
  await openWithProjects(page, buildSampleProjects());
  await page.getByLabel('Search projects').fill('dorian');
});

defineScreen('projects-no-match', async page => {
  await openWithProjects(page, buildSampleProjects());
  await page.getByLabel('Search projects').fill('fugue');
});

defineScreen('projects-swiped', async page => {
  await openShortList(page);
  await swipeRow(page, 'Week 3, exercise 2');
});

defineScreen('projects-menu', async page => {
  await openShortList(page);
  await getButton(page, 'Actions for Fux in D').click();
});

defineScreen('projects-rename', async page => {
  await openShortList(page);
  await chooseRowAction(page, 'Fux in D', 'Rename');
});

defineScreen('projects-delete', async page => {
  await openShortList(page);
  await chooseRowAction(page, 'Fux in D', 'Delete');
});

defineScreen('projects-delete-failed', async page => {
  await openShortList(page);
  await failStorageCalls(page, 'removeItem');
  await chooseRowAction(page, 'Fux in D', 'Delete');
  await getButton(page, 'Delete').click();
});

defineScreen('projects-save-failed', async page => {
  await openShortList(page);
  await failStorageCalls(page, 'setItem');
  await chooseRowAction(page, 'Fux in D', 'Duplicate');
});

defineScreen('projects-unreadable', page =>
  openShortList(page, UNREADABLE_FILES),
);

defineScreen('projects-loading', async page => {
  // The stand-in's `read` is async, so returning a pending promise suspends it.
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      return key.includes('/projects/')
        ? new Promise(() => {})
        : getItem.call(this, key);
    };
  });
  await openShortList(page);
});

defineScreen('projects-load-failed', async page => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', { value: null }),
  );
  await openApp(page);
});

defineScreen('projects-classic', async page => {
  await openApp(page);
  await getButton(page, 'Start from a classic melody').click();
});
