import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { readText, readXml } from './readProjectFile';

function readManifest(sourceSet) {
  return readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`).manifest;
}

describe('Android privacy', () => {
  test('the app requests no permission of its own', () => {
    expect(readManifest('main')).not.toHaveProperty('uses-permission');
  });

  test.each([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'WRITE_EXTERNAL_STORAGE',
  ])('a release removes %s if a library requests it', permission => {
    expect(readManifest('release')['uses-permission']).toContainEqual({
      name: `android.permission.${permission}`,
      node: 'remove',
    });
  });

  test('backup is off, and the extraction rules are in force', () => {
    expect(readManifest('main').application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes the files of the app',
    mode => {
      const rules = readXml(
        'android/app/src/main/res/xml/data_extraction_rules.xml',
      )['data-extraction-rules'];
      expect(rules[mode].exclude).toContainEqual({ domain: 'file', path: '.' });
    },
  );
});

describe('Android project', () => {
  test('has the version of package.json', () => {
    expect(readText('android/app/build.gradle')).toContain(
      `versionName "${version}"`,
    );
  });

  test('starts the component that index.js registers', () => {
    expect(
      readText('android/app/src/main/java/com/discant/app/MainActivity.kt'),
    ).toContain(`getMainComponentName(): String = "${appName}"`);
  });
});
