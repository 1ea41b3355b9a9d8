const { existsSync } = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const PORT = process.env.RCT_METRO_PORT ?? 8081;
const BASE_URL = `http://127.0.0.1:${PORT}`;

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      CHROMIUM_COMMANDS.map(command => path.join(directory, command)),
    )
    .find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

/** The Playwright settings that the browser tests, screenshots and browser benchmarks share. */
module.exports = {
  outputDir: path.join(ROOT_DIRECTORY, 'artifacts/playwright'),
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 15000 },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  globalSetup: require.resolve('./buildBundles'),
  use: {
    baseURL: BASE_URL,
    viewport: { width: 1194, height: 834 },
    hasTouch: true,
    actionTimeout: 20000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
  },
  webServer: {
    command: `npm run dev -- --host 127.0.0.1 --port ${PORT} --no-interactive`,
    cwd: ROOT_DIRECTORY,
    url: `${BASE_URL}/preview`,
    reuseExistingServer: !process.env.CI,
    timeout: 180000,
  },
};
