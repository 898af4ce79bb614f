import { existsSync, readFileSync } from 'node:fs';
import { dependencies, version } from '../../package.json';

const read = (path) => readFileSync(path, 'utf8');
const manifest = read('android/app/src/main/AndroidManifest.xml');
const plist = read('ios/FileVault/Info.plist');

test('of all the permissions that libraries ask for, only three remain', () => {
  const manifests = Object.keys(dependencies).map(
    (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
  );
  const asked = [manifest, ...manifests.filter(existsSync).map(read)]
    .join('')
    .matchAll(/<uses-permission\s+android:name="android\.permission\.(\w+)"/g);
  const kept = [...asked].map((match) => match[1]).filter((name) => !manifest.includes(`${name}" tools:node="remove"`));
  expect([...new Set(kept)].sort()).toEqual(['ACCESS_NETWORK_STATE', 'DETECT_SCREEN_CAPTURE', 'WAKE_LOCK']);
});

test('backups, device transfer and file sharing are off', () => {
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  expect(read('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
    /<device-transfer>\s*<exclude domain="root"/,
  );
  expect(plist).toMatch(/UIFileSharingEnabled<\/key>\s*<false/);
});

test('both projects carry the package’s version', () => {
  expect(read('android/app/build.gradle')).toContain(`versionName "${version}"`);
  expect(/CFBundleShortVersionString<\/key>\s*<string>(.*?)</.exec(plist)[1]).toBe(version);
});
