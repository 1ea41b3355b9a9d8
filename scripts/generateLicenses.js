/**
 * Writes src/constants/licenses.json, which the About screen shows.
 * Run `node scripts/generateLicenses.js` after changing a dependency or an asset.
 */
const { readFileSync, readdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/constants/licenses.json');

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
  const { name, license, author } = require(
    path.join(directory, 'package.json'),
  );
  const fileName = readdirSync(directory).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  const text = fileName
    ? readParagraphs(path.join(directory, fileName))
    : `Published under the ${license} licence by ${author?.name ?? author ?? 'its authors'}.`;
  return { name, licenseId: license, text };
}

async function listPackageDirectories() {
  return Object.keys(dependencies).map(name =>
    path.join(ROOT_DIRECTORY, 'node_modules', name),
  );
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
