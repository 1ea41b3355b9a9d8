const path = require('node:path');

const HERMES_BINARIES = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

/**
 * A JavaScript engine. `command`, then `flags`, then the path of a bundle runs that bundle.
 * @typedef {{ name: string, command: string, flags: string[] }} Engine
 */

/** @type {Engine} */
const NODE = { name: 'Node', command: process.execPath, flags: [] };

/**
 * Compiles the whole bundle with optimisation before it runs, as a release build does.
 * @type {Engine}
 */
const HERMES = {
  name: 'Hermes',
  command: path.join(
    path.dirname(require.resolve('hermes-engine-cli/package.json')),
    HERMES_BINARIES[process.platform],
  ),
  flags: ['-O', '-eager', '-w'],
};

module.exports = { HERMES, NODE };
