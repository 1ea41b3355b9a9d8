/**
 * Usage: node scripts/generateAppIcons.js
 *
 * Writes the icons, launch images and colours of android/ and ios/ from src/theme/.
 */
require('@babel/register');
const fs = require('node:fs');
const path = require('node:path');
const { buildAndroidResources } = require('./appIcons/androidResources');
const { buildIosAssets } = require('./appIcons/iosAssets');

function writeFiles(outputDirectory, contentsByPath) {
  for (const [relativePath, contents] of Object.entries(contentsByPath)) {
    const filePath = path.join(__dirname, '..', outputDirectory, relativePath);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, contents);
  }
}

writeFiles('android/app/src/main/res', buildAndroidResources());
writeFiles('ios/Discant/Images.xcassets', buildIosAssets());
