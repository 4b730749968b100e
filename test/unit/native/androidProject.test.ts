import { name as appName } from '../../../app.json';
import { LOCALES } from '../../../domain';
import { findCaptures, readProjectFile } from './support/projectFiles';

const SOURCE_DIRECTORY = 'android/app/src/main/java/com/countersign/app';
const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
const buildScript = readProjectFile('android/app/build.gradle');
const mainActivity = readProjectFile(`${SOURCE_DIRECTORY}/MainActivity.kt`);

test('requests only the permissions that the app uses', () => {
  expect(findCaptures(manifest, /android\.permission\.(\w+)" \/>/g)).toEqual([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test.each(['FOREGROUND_SERVICE', 'SCHEDULE_EXACT_ALARM'])(
  "removes Notifee's %s permission",
  (permission) => {
    expect(manifest).toContain(`${permission}" tools:node="remove"`);
  }
);

test('disables backups', () => {
  expect(manifest).toContain('android:allowBackup="false"');
});

test('registers the countersign link scheme', () => {
  expect(findCaptures(manifest, /android:scheme="(.+?)"/g)).toEqual([
    'countersign',
  ]);
});

test('excludes the window from screenshots and the app switcher', () => {
  expect(mainActivity).toContain(
    'addFlags(WindowManager.LayoutParams.FLAG_SECURE)'
  );
});

test('mounts the component that the entry points register', () => {
  expect(mainActivity).toContain(
    `getMainComponentName(): String = "${appName}"`
  );
});

test('debug builds load the development entry', () => {
  expect(readProjectFile(`${SOURCE_DIRECTORY}/MainApplication.kt`)).toContain(
    'jsMainModulePath = "dev/native/index"'
  );
});

test('release builds embed index.js', () => {
  expect(buildScript).toContain('entryFile = file("../../index.js")');
});

test('release builds use no signing config other than the upload key', () => {
  expect(findCaptures(buildScript, /signingConfig\b[ =]*(.+)/g)).toEqual([
    'signingConfigs.findByName("release")',
  ]);
});

test('packages the shared fonts as assets', () => {
  expect(buildScript).toContain('main.assets.srcDirs += "../../assets"');
});

test('declares every language of the app', () => {
  const localeConfig = readProjectFile(
    'android/app/src/main/res/xml/locales_config.xml'
  );
  expect(findCaptures(localeConfig, /android:name="(.+?)"/g)).toEqual(
    [...LOCALES].sort()
  );
});
