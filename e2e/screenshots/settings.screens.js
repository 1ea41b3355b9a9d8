import { getButton } from '../support/appActions';
import { failStorageCalls, openWithProjects } from '../support/projectActions';
import { buildSampleProjects } from '../support/sampleProjects';
import { defineScreen } from './defineScreen';

async function openSettings(page) {
  await openWithProjects(page, buildSampleProjects());
  await page.getByRole('tab', { name: 'Settings' }).click();
}

async function openAbout(page) {
  await openSettings(page);
  await getButton(page, 'About and licences').click();
}

defineScreen('settings', openSettings);

defineScreen('settings-data', async page => {
  await openSettings(page);
  await getButton(page, /^Delete all projects/).scrollIntoViewIfNeeded();
});

defineScreen('settings-delete-all', async page => {
  await openSettings(page);
  await getButton(page, /^Delete all projects/).click();
});

defineScreen('settings-save-failed', async page => {
  await openSettings(page);
  await failStorageCalls(page, 'setItem');
  await page.getByRole('radio', { name: 'Below' }).click();
});

defineScreen('about', openAbout);

defineScreen('about-license', async page => {
  await openAbout(page);
  await getButton(page, /^fflate/).click();
});
