/**
 * Writes src/constants/licenses.json, which the About screen shows.
 * Run `node scripts/generateLicenses.js` after changing a dependency or an asset.
 */
const { readFileSync, readdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const Metro = require('metro');
const { dependencies } = require('../package.json');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/constants/licenses.json');
const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;

const ASSETS = [
  {
    name: 'Inter',
    description: 'The typeface, by the Inter Project Authors',
    licenseId: 'OFL-1.1',
    licensePath: 'src/assets/fonts/Inter-LICENSE.txt',
  },
  {
    name: 'Bravura',
    description: 'The music symbols, by Steinberg Media Technologies',
    licenseId: 'OFL-1.1',
    licensePath: 'src/notation/glyphOutlines-LICENSE.txt',
  },
  {
    name: 'FluidR3',
    description: 'The piano and organ samples, by Frank Wen',
    licenseId: 'MIT',
    licensePath: 'src/assets/samples/FluidR3-LICENSE.txt',
  },
];

/** The file's paragraphs, each on one line, so that the screen can wrap them to its own width. */
function readParagraphs(filePath) {
  return readFileSync(filePath, 'utf8')
    .replace(/^[-=]{3,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function readAssetCredit({ licensePath, ...credit }) {
  return {
    ...credit,
    text: readParagraphs(path.join(ROOT_DIRECTORY, licensePath)),
  };
}

function readPackageCredit(directory) {
  const { name, license, licenses, author } = require(
    path.join(directory, 'package.json'),
  );
  const licenseId = license ?? licenses[0].type;
  // The packages of React Native's repository share the license file of react-native.
  const licenseDirectory = name.startsWith('@react-native/')
    ? path.join(ROOT_DIRECTORY, 'node_modules/react-native')
    : directory;
  const fileName = readdirSync(licenseDirectory).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  const text = fileName
    ? readParagraphs(path.join(licenseDirectory, fileName))
    : `Published under the ${licenseId} licence by ${author.name ?? author}.`;
  return { name, licenseId, text };
}

/** The direct dependencies, and every other package that has a module in a release bundle. */
async function listPackageDirectories() {
  const config = await Metro.loadConfig({ cwd: ROOT_DIRECTORY });
  const directories = Object.keys(dependencies).map(name =>
    path.join(ROOT_DIRECTORY, 'node_modules', name),
  );
  for (const platform of ['android', 'ios']) {
    const entries = [path.join(ROOT_DIRECTORY, 'index.js')];
    const graph = await Metro.buildGraph(config, { entries, platform });
    for (const modulePath of graph.dependencies.keys()) {
      directories.push(PACKAGE_DIRECTORY_PATTERN.exec(modulePath)?.[0]);
    }
  }
  return [...new Set(directories)].filter(Boolean);
}

async function generateLicenses() {
  const credits = (await listPackageDirectories()).map(readPackageCredit);
  const creditsByName = new Map(credits.map(credit => [credit.name, credit]));
  const licenses = {
    assets: ASSETS.map(readAssetCredit),
    libraries: [...creditsByName.keys()]
      .sort()
      .map(name => creditsByName.get(name)),
  };
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
}

generateLicenses();
