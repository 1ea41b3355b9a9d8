import {
  FUX_MELODY,
  getButton,
  openApp,
  openMelody,
} from './support/appActions';
import { LONG_MELODY } from './support/editorActions';
import { expect, test } from './support/fixtures';
import {
  createTouchscreen,
  dragFingers,
  getCellPoint,
  tapCell,
} from './support/touch';

const getField = page => page.getByLabel('Melody notes');
const shiftPoint = ({ x, y }, deltaX, deltaY = 0) => ({
  x: x + deltaX,
  y: y + deltaY,
});

async function drawStroke(page, startCell, endCell, stepCount) {
  await dragFingers(
    page,
    [await getCellPoint(page, ...startCell)],
    [await getCellPoint(page, ...endCell)],
    stepCount,
  );
}

test.describe('on an empty grid', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await getButton(page, 'New').click();
    await expect(page.getByRole('img', { name: /^Notation/ })).toBeVisible();
  });

  test('a tap sets a note', async ({ page }) => {
    await tapCell(page, 2, 'F4');
    await expect(getField(page)).toHaveValue('- F4');
  });

  test('a fast drag fills the columns that it skips', async ({ page }) => {
    await drawStroke(page, [1, 'A4'], [5, 'D4'], 2);
    await expect(getField(page)).toHaveValue('A4 G4 F4 E4 D4');
  });

  test('a drag is one undo step', async ({ page }) => {
    await drawStroke(page, [1, 'D4'], [4, 'D4']);
    await expect(getField(page)).toHaveValue('D4 D4 D4 D4');
    await getButton(page, 'Undo').click();
    await expect(getField(page)).toHaveValue('');
  });

  test('a drag names its pitch above the finger', async ({ page }) => {
    const touchscreen = await createTouchscreen(page);
    await touchscreen.pressFingers([await getCellPoint(page, 1, 'D4')]);
    await touchscreen.moveFingers([await getCellPoint(page, 3, 'G4')]);
    await expect(page.getByTestId('stroke-label')).toHaveText('G4');
  });

  test('the note keys type without taking the focus from the field', async ({
    page,
  }) => {
    await getField(page).tap();
    await getButton(page, 'Type D4').tap();
    await getButton(page, 'Type F4').tap();
    await page.keyboard.type('e4');
    await expect(getField(page)).toHaveValue('D4 F4 e4');
  });
});

test.describe('on a melody', () => {
  test.beforeEach(({ page }) => openMelody(page));

  test('a tap on a note clears it', async ({ page }) => {
    await tapCell(page, 5, 'G4');
    await expect(getField(page)).toHaveValue(FUX_MELODY.replace('G4', '-'));
  });

  test('two fingers that rest on the grid change nothing', async ({ page }) => {
    const points = [
      await getCellPoint(page, 3, 'G4'),
      await getCellPoint(page, 4, 'G4'),
    ];
    await dragFingers(page, points, points, 1);
    await tapCell(page, 1, 'D4');
    await expect(getField(page)).toHaveValue(FUX_MELODY.replace('D4', '-'));
  });

  test('a drag that starts on a note does not erase it', async ({ page }) => {
    await drawStroke(page, [1, 'D4'], [2, 'D4']);
    await expect(getField(page)).toHaveValue(FUX_MELODY.replace('F4', 'D4'));
  });

  test('a dial re-ranks before the finger lifts', async ({ page }) => {
    const { x, y, width, height } = await page
      .getByTestId('consonanceDial')
      .boundingBox();
    const touchscreen = await createTouchscreen(page);
    await touchscreen.pressFingers([{ x: x + width / 2, y: y + 10 }]);
    await touchscreen.moveFingers([{ x: x + width - 8, y: y + height }]);
    await expect(page.getByLabel('Consonance')).toHaveAttribute(
      'aria-valuenow',
      '100',
    );
    await expect(page.getByText('Score 0.739')).toBeVisible();
  });
});

test.describe('on 32 slots', () => {
  test.beforeEach(({ page }) => openMelody(page, LONG_MELODY));

  test('two fingers scroll and draw nothing', async ({ page }) => {
    const points = [
      await getCellPoint(page, 14, 'G4'),
      await getCellPoint(page, 15, 'C5'),
    ];
    await dragFingers(
      page,
      points,
      points.map(point => shiftPoint(point, -500)),
    );
    await expect(getButton(page, 'Slot 22 menu')).toBeInViewport();
    await expect(getField(page)).toHaveValue(LONG_MELODY);
  });

  test('a drag on the ruler scrolls and opens no menu', async ({ page }) => {
    const start = shiftPoint(
      await getButton(page, 'Slot 15 menu').boundingBox(),
      20,
      15,
    );
    await dragFingers(page, [start], [shiftPoint(start, -500)]);
    await expect(getButton(page, 'Slot 22 menu')).toBeInViewport();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('a drag on the pitch labels scrolls to low rows', async ({ page }) => {
    const start = shiftPoint(await getCellPoint(page, 1, 'E4'), -60);
    await dragFingers(page, [start], [shiftPoint(start, 0, -320)], 12);
    await expect(page.getByTestId('row-D3')).toBeInViewport();
  });

  test('a stroke held at the edge scrolls and keeps drawing', async ({
    page,
  }) => {
    const surface = await page.getByTestId('grid-surface').boundingBox();
    const start = await getCellPoint(page, 14, 'E4');
    const touchscreen = await createTouchscreen(page);
    await touchscreen.pressFingers([start]);
    await touchscreen.moveFingers([
      { x: surface.x + surface.width - 5, y: start.y },
    ]);
    await expect(page.getByLabel(/^Note 24, E4/)).toBeAttached();
  });
});
