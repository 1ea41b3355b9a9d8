import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { FONTS } from '../../src/theme/textVariants';
import { readPlist, readText } from './readProjectFile';

const infoPlist = readPlist('ios/Discant/Info.plist');
const privacyManifest = readPlist('ios/Discant/PrivacyInfo.xcprivacy');
const xcodeProject = readText('ios/Discant.xcodeproj/project.pbxproj');

describe('iOS privacy', () => {
  test('the manifest declares no tracking and no collected data', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  test.each([
    ['DiskSpace', 'E174.1'],
    ['FileTimestamp', 'C617.1'],
    ['SystemBootTime', '35F9.1'],
    ['UserDefaults', 'CA92.1'],
  ])('the manifest justifies the %s APIs with %s', (category, reason) => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: [reason],
    });
  });

  test('the manifest is bundled', () => {
    expect(xcodeProject).toContain('/* PrivacyInfo.xcprivacy in Resources */,');
  });

  test('projects are not exposed through file sharing', () => {
    expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
  });
});

describe('iOS project', () => {
  test('receives a copy of an opened file, which it may delete', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  test('has the version of package.json in both configurations', () => {
    const versions = xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g);
    expect(versions).toEqual([version, version]);
  });

  test('starts the component that index.js registers', () => {
    expect(readText('ios/Discant/SceneDelegate.swift')).toContain(
      `withModuleName: "${appName}"`,
    );
  });

  test.each(Object.values(FONTS))('bundles and registers %s', font => {
    expect(xcodeProject).toContain(`/* ${font}.ttf in Resources */,`);
    expect(infoPlist.UIAppFonts).toContain(`${font}.ttf`);
  });
});
