import {
  FUX_MELODY,
  getButton,
  openMelody,
  typeNotes,
  waitUntilSolved,
} from '../support/appActions';
import {
  FUX_COUNTER_LINE,
  LONG_MELODY,
  openBrowse,
  openSheetIfPresent,
  requestCorrection,
  switchToPractice,
} from '../support/editorActions';
import { expect, test } from '../support/fixtures';
import { failStorageCalls } from '../support/projectActions';
import { defineScreen } from './defineScreen';

const LEAPING_MELODY = 'D4 F4 E4 D4 G4 F4 A4 G4 A4 F4 D4';

/** Declares a state that `reachState` reaches from a typed melody. */
function defineEditorScreen(name, reachState, noteNames = FUX_MELODY) {
  defineScreen(`editor-${name}`, async page => {
    await openMelody(page, noteNames);
    await reachState(page);
  });
}

function definePracticeScreen(name, counterNames, reachState) {
  defineEditorScreen(`practice-${name}`, async page => {
    await switchToPractice(page);
    await typeNotes(page, counterNames, 'Counter-line notes');
    await reachState(page);
  });
}

async function showFixes(page) {
  await openSheetIfPresent(page, 'Fixes');
  await expect(page.getByTestId('reason-error').last()).toBeVisible();
  await expect(page.getByTestId('fix').first()).toBeVisible();
}

async function chooseFromColumnMenu(page, itemName) {
  await getButton(page, 'Slot 3 menu').click();
  await getButton(page, itemName).click();
  await waitUntilSolved(page);
}

/** A browser has no soft keyboard, so this takes the same room from the page. */
async function simulateKeyboard(page) {
  const keyboardHeight = Math.min(page.viewportSize().height / 2, 340);
  await page.addStyleTag({
    content: `#root { height: calc(100% - ${keyboardHeight}px) } body { background: gray }`,
  });
}

/** Changes how the page talks to the solver's worker, then makes an edit that needs a search. */
async function solveWithPatchedWorker(page, patchWorker, expectedText) {
  await page.evaluate(patchWorker);
  await page.getByLabel('Melody notes').fill(`D4 E4 ${FUX_MELODY}`);
  await page.evaluate(() => document.activeElement.blur());
  await expect(page.getByText(expectedText)).toBeVisible();
}

defineEditorScreen('empty', waitUntilSolved, '');
defineEditorScreen('too-short', waitUntilSolved, 'D4 F4');
defineEditorScreen('solved', waitUntilSolved);
defineEditorScreen('32-slots', waitUntilSolved, LONG_MELODY.replace('G4', '-'));
defineEditorScreen(
  'invalid-ending',
  page => expect(page.getByTestId('reason-error')).toBeVisible(),
  LEAPING_MELODY,
);
defineEditorScreen('no-valid-line', showFixes, 'F4 E4 D4');
defineEditorScreen('column-menu', page =>
  getButton(page, 'Slot 3 menu').click(),
);
defineEditorScreen('choose-pin', page =>
  chooseFromColumnMenu(page, 'Choose counter note'),
);
defineEditorScreen('dials', page => openSheetIfPresent(page, 'Dials'));

defineEditorScreen('conflicting-pins', async page => {
  await chooseFromColumnMenu(page, 'Pin E5 here');
  await typeNotes(page, FUX_MELODY.replace('E4', 'D4'));
  await showFixes(page);
});

defineEditorScreen('key', async page => {
  await openSheetIfPresent(page, /Key and tempo/);
  await getButton(page, 'Tonic: D').click();
});

defineEditorScreen('explain', async page => {
  await getButton(page, 'Explain').click();
  await getButton(page, /^Closes with a cadence/).click();
});

defineEditorScreen('browse', async page => {
  await openBrowse(page);
  await page.getByRole('radio', { name: 'Most different' }).click();
});

defineEditorScreen('typing-error', page =>
  page.getByLabel('Melody notes').fill('D4 F#4 E4 D4 G4 F#4 E4 D4'),
);

defineEditorScreen(
  'unsaved-typing',
  page => getButton(page, 'Back').click(),
  'D4 F#4 E4 D4',
);

defineEditorScreen('keyboard-up', async page => {
  await page.getByLabel('Melody notes').fill(`${FUX_MELODY} G A4`);
  await simulateKeyboard(page);
});

defineEditorScreen('save-failed', async page => {
  await failStorageCalls(page, 'setItem');
  await getButton(page, 'Next option').click();
  await expect(page.getByText(/could not be saved/)).toBeVisible();
});

defineEditorScreen('solving', page =>
  solveWithPatchedWorker(
    page,
    () => {
      Worker.prototype.postMessage = () => {};
    },
    'Composing…',
  ),
);

defineEditorScreen('solver-failed', page =>
  solveWithPatchedWorker(
    page,
    () => {
      Worker.prototype.postMessage = () => {
        throw new Error('Simulated worker failure.');
      };
    },
    'Composing failed',
  ),
);

defineEditorScreen('best-found', page =>
  solveWithPatchedWorker(
    page,
    () => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function postWithoutBudget(request) {
        postMessage.call(this, { ...request, budgetMs: 0 });
      };
    },
    'best found',
  ),
);

test.describe(() => {
  test.use({ expectedConsolePattern: /Simulated render failure/ });

  defineEditorScreen('error-boundary', async page => {
    await page.evaluate(() => {
      Math.atan2 = () => {
        throw new Error('Simulated render failure.');
      };
    });
    await getButton(page, 'Previous option').click();
    await expect(page.getByText('Something went wrong')).toBeVisible();
  });
});

const FAULTY_COUNTER_LINE = 'D5 C5 B4 D5 E5 F5 D5 E5 D5 C#5 D5';

definePracticeScreen('empty', '', waitUntilSolved);
definePracticeScreen('broken', FAULTY_COUNTER_LINE, waitUntilSolved);
definePracticeScreen('correction', FAULTY_COUNTER_LINE, requestCorrection);
definePracticeScreen('hint', 'A4 A4', page => getButton(page, 'Hint').click());
definePracticeScreen('dead-end', 'A4 A4 G4 A4 B4 C5 C5 B4 A4 G4', page =>
  openSheetIfPresent(page, 'Review'),
);
definePracticeScreen('valid', FUX_COUNTER_LINE, page =>
  openSheetIfPresent(page, 'Review'),
);
