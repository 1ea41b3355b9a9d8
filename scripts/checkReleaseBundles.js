/**
 * Usage: npm run check:bundles
 *
 * Builds each release bundle with the commands that Gradle and Xcode run, then checks its
 * contents and the size of its bytecode.
 */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTE_COUNT = 5e6;
const REPORTED_CONTRIBUTOR_COUNT = 10;

/** The only top-level entries of the repository that a release may contain. */
const RELEASE_ROOTS = [
  'App.js',
  'app.json',
  'index.js',
  'node_modules',
  'package.json',
  'src',
];
const WEB_ONLY_PACKAGES = ['react-dom', 'react-native-web'];

const HERMESC_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function resolvePackageFile(packageName, ...segments) {
  const manifestPath = require.resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), ...segments);
}

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildRelease(platform) {
  const outputDirectory = path.join(
    PROJECT_ROOT,
    'artifacts/bundles',
    platform,
  );
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  fs.rmSync(outputDirectory, { force: true, recursive: true });
  fs.mkdirSync(outputDirectory, { recursive: true });
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(
    resolvePackageFile(
      'hermes-compiler',
      'hermesc',
      HERMESC_BINARIES[process.platform],
    ),
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );
  return { sourceMapPath, bytecodePath };
}

/** A module's npm package, or else its top-level entry in the repository. */
function getContributor(modulePath) {
  const packageMatch = /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(modulePath);
  return packageMatch ? packageMatch[1] : modulePath.split('/')[0];
}

/** The bundled files. Code that Metro generates has no absolute path, and is left out. */
function readModules(sourceMapPath) {
  const { sources, sourcesContent } = JSON.parse(
    fs.readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.flatMap((source, index) =>
    path.isAbsolute(source)
      ? {
          modulePath: path
            .relative(PROJECT_ROOT, source)
            .replaceAll(path.sep, '/'),
          byteCount: Buffer.byteLength(sourcesContent[index]),
        }
      : [],
  );
}

function isAllowedInRelease(modulePath) {
  return (
    RELEASE_ROOTS.includes(modulePath.split('/')[0]) &&
    !WEB_ONLY_PACKAGES.includes(getContributor(modulePath))
  );
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function printLargestContributors(modules) {
  const byteCounts = new Map();
  for (const { modulePath, byteCount } of modules) {
    const contributor = getContributor(modulePath);
    byteCounts.set(contributor, (byteCounts.get(contributor) ?? 0) + byteCount);
  }
  const largestEntries = [...byteCounts]
    .sort(([, left], [, right]) => right - left)
    .slice(0, REPORTED_CONTRIBUTOR_COUNT);
  for (const [contributor, byteCount] of largestEntries) {
    console.log(`  ${formatMegabytes(byteCount)}  ${contributor}`);
  }
}

function reportFailure(message) {
  console.error(`FAIL ${message}`);
  process.exitCode = 1;
}

function checkRelease(platform) {
  const { sourceMapPath, bytecodePath } = buildRelease(platform);
  const modules = readModules(sourceMapPath);
  const bytecodeByteCount = fs.statSync(bytecodePath).size;

  console.log(
    `${platform}: ${formatMegabytes(bytecodeByteCount)} of bytecode from ${modules.length} modules. Largest sources:`,
  );
  printLargestContributors(modules);

  for (const { modulePath } of modules) {
    if (!isAllowedInRelease(modulePath)) {
      reportFailure(`${platform}: the bundle contains ${modulePath}.`);
    }
  }
  if (bytecodeByteCount > MAX_BYTECODE_BYTE_COUNT) {
    reportFailure(
      `${platform}: the bytecode exceeds ${formatMegabytes(MAX_BYTECODE_BYTE_COUNT)}.`,
    );
  }
}

PLATFORMS.forEach(checkRelease);
