import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../artifacts/screenshots');
const ANIMATION_DURATION_MS = 600;

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

/**
 * Declares one state of the app. `reachState(page)` starts from a blank page. The state is saved as
 * artifacts/screenshots/<name>.<viewport>-<scheme>.png and scanned for accessibility faults.
 * Run a subset with `npm run screenshots -- --grep <name> --project phone`.
 */
export function defineScreen(name, reachState) {
  test(name, async ({ page }, testInfo) => {
    await reachState(page);
    const violations = [];
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      const fileName = `${name}.${testInfo.project.name}-${colorScheme}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
      violations.push(...(await findSeriousViolations(page)));
    }
    expect(violations).toEqual([]);
  });
}
