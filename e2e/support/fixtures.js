import { test as baseTest, expect } from '@playwright/test';

/** Warnings that libraries cause in react-native-web, and never on a device. */
const LIBRARY_WARNINGS = [
  /BackHandler is not supported on web/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
];

/**
 * Playwright's `test`, which also fails on an uncaught error or a console error or warning.
 * A test that provokes one lists it: `test.use({ expectedConsolePattern: /.../ })`.
 */
export const test = baseTest.extend({
  expectedConsolePattern: [null, { option: true }],
  page: async ({ page, expectedConsolePattern }, runTest) => {
    const messages = [];
    page.on('pageerror', error => messages.push(error.stack ?? error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        messages.push(message.text());
      }
    });
    await runTest(page);
    const allowedPatterns = [
      ...LIBRARY_WARNINGS,
      expectedConsolePattern,
    ].filter(Boolean);
    expect(
      messages.filter(
        message => !allowedPatterns.some(pattern => pattern.test(message)),
      ),
    ).toEqual([]);
  },
});

export { expect };
