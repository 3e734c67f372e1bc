import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { rulesetData } from '@/data/rulesetData';

import { dependencies } from './package.json';

interface ManifestElement {
  $: Record<string, string>;
}

function introspectConfig() {
  const commandArguments = ['config', '--type', 'introspect', '--json'];
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...commandArguments],
    { cwd: __dirname, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  return JSON.parse(output.toString());
}

/** Introspection omits the libraries' own manifests, which Gradle merges into the app's. */
function readLibraryPermissions(packageName: string) {
  const packageDirectory = path.join(__dirname, 'node_modules', packageName);
  const manifestPath = path.join(packageDirectory, 'android/src/main/AndroidManifest.xml');
  if (!existsSync(manifestPath)) return [];
  const manifestXml = readFileSync(manifestPath, 'utf8');
  const matches = manifestXml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g);
  return [...matches].map((match) => match[1]);
}

const config = introspectConfig();
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

it('requests only the Android permissions that the app uses', () => {
  const elements: ManifestElement[] = manifest['uses-permission'];
  const permissions = new Set([
    ...elements.map(({ $ }) => $['android:name']),
    ...Object.keys(dependencies).flatMap(readLibraryPermissions),
  ]);
  for (const { $ } of elements) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

it('excludes the app from Android Auto Backup', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

it('declares only the iOS usage description that "Save Image" needs', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryAddUsageDescription',
  ]);
});

it('takes the edition from the bundled data', () => {
  expect(config.extra.edition).toBe(rulesetData.ruleset.edition);
});
