const fs = require('node:fs');
const path = require('node:path');
const Metro = require('metro');

const PROJECT_ROOT = path.resolve(__dirname, '../../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'artifacts/hermes');

/** The app's Metro configuration, without the start-up code that needs a native host. */
async function loadHeadlessConfig() {
  return Metro.mergeConfig(await Metro.loadConfig({ cwd: PROJECT_ROOT }), {
    reporter: { update() {} },
    serializer: {
      getModulesRunBeforeMainModule: () => [],
      getPolyfills: () => [],
    },
  });
}

function formatRequire(modulePath) {
  return `require(${JSON.stringify(path.resolve(__dirname, modulePath))})`;
}

/**
 * Bundles a script that calls one export of a module, as an Android release is bundled.
 * @param {string} modulePath Absolute path.
 * @param {string} exportName
 * @returns {Promise<string>} The path of the bundle.
 */
async function buildBundle(modulePath, exportName) {
  const basePath = path.join(OUTPUT_DIRECTORY, path.parse(modulePath).name);
  const entryPath = `${basePath}.entry.js`;
  const bundlePath = `${basePath}.bundle.js`;
  const entrySource = [
    `${formatRequire('deviceGlobals.js')};`,
    `const { runMain } = ${formatRequire('runMain.js')};`,
    `runMain(${formatRequire(modulePath)}.${exportName});`,
  ].join('\n');

  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  fs.writeFileSync(entryPath, entrySource);
  const { code } = await Metro.runBuild(await loadHeadlessConfig(), {
    entry: entryPath,
    platform: 'android',
    dev: false,
    minify: false,
  });
  fs.writeFileSync(bundlePath, code);
  return bundlePath;
}

module.exports = { buildBundle };
