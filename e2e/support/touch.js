async function waitUntilStationary(locator) {
  const element = await locator.elementHandle();
  await element.waitForElementState('stable');
}

/** The page position of the center of a grid cell, by one-based slot number and note name. */
export async function getCellPoint(page, slotNumber, noteName) {
  await waitUntilStationary(page.getByTestId(`row-${noteName}`));
  const column = await page
    .getByLabel(new RegExp(`^Note ${slotNumber},`))
    .boundingBox();
  const row = await page.getByTestId(`row-${noteName}`).boundingBox();
  return { x: column.x + column.width / 2, y: row.y + row.height / 2 };
}

/** Taps a grid cell with a finger. */
export async function tapCell(page, slotNumber, noteName) {
  const { x, y } = await getCellPoint(page, slotNumber, noteName);
  await page.touchscreen.tap(x, y);
}

/** Real multi-touch input. Each method takes one `{ x, y }` for each finger. */
export async function createTouchscreen(page) {
  const client = await page.context().newCDPSession(page);
  let currentPoints = [];

  function dispatchTouch(type, points) {
    currentPoints = points;
    return client.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }

  async function moveFingers(points, stepCount = 6) {
    const startPoints = currentPoints;
    for (let step = 1; step <= stepCount; step++) {
      const progress = step / stepCount;
      await dispatchTouch(
        'touchMove',
        startPoints.map(({ x, y }, index) => ({
          x: x + (points[index].x - x) * progress,
          y: y + (points[index].y - y) * progress,
        })),
      );
    }
  }

  return {
    pressFingers: points => dispatchTouch('touchStart', points),
    moveFingers,
    liftFingers: () => dispatchTouch('touchEnd', []),
  };
}

/** Drags one or more fingers from `startPoints` to `endPoints` in `stepCount` moves. */
export async function dragFingers(page, startPoints, endPoints, stepCount) {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.pressFingers(startPoints);
  await touchscreen.moveFingers(endPoints, stepCount);
  await touchscreen.liftFingers();
}
