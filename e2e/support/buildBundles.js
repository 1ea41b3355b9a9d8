const BUNDLE_PATHS = [
  '/dev/index.bundle?platform=web&dev=true&minify=false',
  '/dev/solverWorker.bundle?platform=web&dev=false&minify=false',
  '/dev/offlineAudio.bundle?platform=web&dev=false&minify=false',
];

/** Requests the preview's bundles, so that a cold build does not count toward a test's timeout. */
module.exports = async function buildBundles(config) {
  for (const bundlePath of BUNDLE_PATHS) {
    const response = await fetch(config.projects[0].use.baseURL + bundlePath);
    const body = await response.text();
    if (!response.ok) {
      throw new Error(
        `${bundlePath} failed with status ${response.status}: ${body.slice(0, 1000)}`,
      );
    }
  }
};
