import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { repoRoot } from '../../src/test-utils/outside';

let folder;
const generated = (path) => readFileSync(join(folder, 'apps/mobile', path), 'utf8');

// Prebuild writes into its project, so it runs on a copy.
beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'prebuild-'));
  const mobile = ['package.json', 'app.config.ts', 'plugins', 'assets'].map(
    (n) => `apps/mobile/${n}`
  );
  for (const path of ['package.json', ...mobile]) {
    cpSync(join(repoRoot, path), join(folder, path), { recursive: true });
  }
  for (const path of ['node_modules', 'apps/mobile/node_modules']) {
    symlinkSync(join(repoRoot, path), join(folder, path));
  }
  const expo = join(repoRoot, 'node_modules/expo/bin/cli');
  execFileSync(process.execPath, [expo, 'prebuild', '--no-install'], {
    cwd: join(folder, 'apps/mobile'),
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 300_000);

afterAll(() => rmSync(folder, { recursive: true }));

describe('Android', () => {
  const manifest = () => generated('android/app/src/main/AndroidManifest.xml');
  const rules = (name) => generated(`android/app/src/main/res/${name}.xml`);

  test('asks only for the permissions that it uses', () => {
    const permissions = manifest().match(/<uses-permission [^>]*>/g);
    const names = (removed) =>
      permissions
        .filter((tag) => tag.includes('tools:node="remove"') === removed)
        .map((tag) => /permission\.(\w+)/.exec(tag)[1]);
    expect(names(false)).toEqual(['INTERNET', 'VIBRATE']);
    expect(names(true)).toEqual([
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('refuses cleartext, and opens capture links', () => {
    expect(manifest()).toContain('android:usesCleartextTraffic="false"');
    expect(manifest()).toContain('android:scheme="pagearchive"');
  });

  test('is a share target for text and ZIP files, and for nothing else', () => {
    const filters = manifest().match(/<intent-filter.*?<\/intent-filter>/gs);
    const types = filters
      .filter((filter) => /action\.SEND/.test(filter))
      .flatMap((filter) => filter.match(/(?<=mimeType=")[^"]+/g) ?? []);
    expect(types).toEqual(['text/plain', 'application/zip', 'application/x-zip-compressed']);
    expect(manifest()).toContain('android:launchMode="singleTask"');
    expect(rules('values/strings')).toMatch(/share_into_scheme[^>]*>pagearchive</);
  });

  test('stays out of cloud backups, and allows a transfer between devices', () => {
    expect(manifest()).toContain('android:allowBackup="true"');
    expect(manifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(manifest()).toContain('android:fullBackupContent="@xml/backup_rules"');
    expect(rules('xml/data_extraction_rules')).toMatch(
      /<cloud-backup>.*<exclude domain="file" path="\." \/>.*<\/cloud-backup>/
    );
    expect(rules('xml/data_extraction_rules')).not.toContain('device-transfer');
    expect(rules('xml-v28/backup_rules').match(/<include [^>]*>/g)).toEqual([
      expect.stringContaining('requireFlags="deviceToDeviceTransfer"'),
    ]);
    expect(rules('xml/backup_rules')).toContain('<exclude domain="file" path="." />');
  });
});

describe('iOS', () => {
  test('has no HTTP cache and no backup, from before React Native starts', () => {
    const [beforeStart] = generated('ios/PageArchive/AppDelegate.swift').split(
      'ReactNativeDelegate()'
    );
    expect(beforeStart).toContain('URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0');
    expect(beforeStart).toContain('isExcludedFromBackup = true');
  });

  test('has a share extension, whose only entitlement is the group that it shares with the app', () => {
    const plist = generated('ios/expo-sharing-extension/Info.plist');
    expect(plist.match(/(?<=NSExtensionActivationSupports)\w+/g)).toEqual([
      'Text',
      'WebURLWithMaxCount',
      'FileWithMaxCount',
    ]);
    expect(plist).toMatch(/MainTargetUrlScheme<\/key>\s*<string>pagearchive</);
    expect(plist).not.toContain('UsageDescription');
    for (const target of ['PageArchive', 'expo-sharing-extension']) {
      const entitlements = generated(`ios/${target}/${target}.entitlements`);
      expect(entitlements.match(/(?<=<(key|string)>)[^<]+/g)).toEqual([
        'com.apple.security.application-groups',
        'group.org.pagearchive.app',
      ]);
    }
    expect(generated('ios/PageArchive.xcodeproj/project.pbxproj')).toContain(
      'org.pagearchive.app.expo-sharing-extension'
    );
  });

  test('refuses cleartext, and asks for nothing of its own', () => {
    const plist = generated('ios/PageArchive/Info.plist');
    expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
    expect(plist.match(/NS\w+UsageDescription/g)).toEqual([
      // The development client's. A build phase removes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(generated('ios/PageArchive.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release'
    );
  });
});
