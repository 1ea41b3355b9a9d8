const { readFileSync } = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { mergeConfig } = require('@react-native/metro-config');
const deviceConfig = require('../../metro.config');

const PREVIEW_PATH = '/preview';

/** Resolves `react-native` to `react-native-web` for the web platform, and changes nothing else. */
function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  const webContext = {
    ...context,
    preferNativePlatform: false,
    mainFields: ['browser', 'module', 'main'],
  };
  const webModuleName =
    moduleName === 'react-native' ? 'react-native-web' : moduleName;
  return context.resolveRequest(webContext, webModuleName, platform);
}

function printPreviewAddress() {
  const { values } = parseArgs({
    options: { port: { type: 'string' } },
    strict: false,
  });
  const port = values.port ?? deviceConfig.server.port;
  console.log(`Browser preview: http://localhost:${port}${PREVIEW_PATH}\n`);
}

function enhanceMiddleware(metroMiddleware) {
  printPreviewAddress();
  return (request, response, next) => {
    if (request.url.split('?')[0] !== PREVIEW_PATH) {
      return metroMiddleware(request, response, next);
    }
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    return response.end(readFileSync(path.join(__dirname, 'preview.html')));
  };
}

module.exports = mergeConfig(deviceConfig, {
  resolver: {
    platforms: [...deviceConfig.resolver.platforms, 'web'],
    resolveRequest,
  },
  server: { enhanceMiddleware },
});
