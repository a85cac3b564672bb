// Checks the bundles that `expo export --source-maps` wrote, and the resolved native configuration.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import accounts from '@dev/accounts.json';

const PLATFORMS = ['ios', 'android'];
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|test)\//;

const ALLOWED_IOS_PERMISSIONS = ['NSPhotoLibraryUsageDescription'];
const ALLOWED_ANDROID_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.VIBRATE'];
/** Gradle merges in each library's manifest, so omitting these is not enough. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.CAMERA',
  'android.permission.READ_CONTACTS',
  'android.permission.RECORD_AUDIO',
  'com.google.android.gms.permission.AD_ID',
];

function listBundleErrors(exportDirectory: string, platform: string): string[] {
  const readFile = (name: string) => readFileSync(path.join(exportDirectory, name), 'utf8');
  const bundlePath: string = JSON.parse(readFile('metadata.json')).fileMetadata[platform].bundle;
  const bundle = readFile(bundlePath);
  const sources: string[] = JSON.parse(readFile(`${bundlePath}.map`)).sources;
  // With another path format, DEVELOPMENT_SOURCE_PATTERN would never match.
  if (!sources.includes(ENTRY_SOURCE)) return [`${platform} source map lacks ${ENTRY_SOURCE}`];

  const emails = accounts.workspaces.flatMap(({ users }) => users.map(({ email }) => email));
  return [
    ...sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    ...[accounts.password, ...emails].filter((credential) => bundle.includes(credential)),
  ].map((content) => `${platform} bundle contains ${content}`);
}

function listInfoPlistErrors(infoPlist: InfoPlist): string[] {
  const permissions = Object.keys(infoPlist).filter(
    (key) => key.includes('UsageDescription') && !ALLOWED_IOS_PERMISSIONS.includes(key),
  );
  const cleartextExceptions = Object.entries(infoPlist.NSAppTransportSecurity ?? {})
    .filter(([, value]) => value !== false)
    .map(([key]) => `NSAppTransportSecurity.${key}`);
  return [...permissions, ...cleartextExceptions].map((key) => `Info.plist sets ${key}`);
}

function listManifestErrors({ manifest }: AndroidManifest): string[] {
  const entries = (manifest['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'],
    isBlocked: $['tools:node'] === 'remove',
  }));
  const errors = [
    ...entries
      .filter(({ name, isBlocked }) => !isBlocked && !ALLOWED_ANDROID_PERMISSIONS.includes(name))
      .map(({ name }) => `AndroidManifest.xml requests ${name}`),
    ...BLOCKED_ANDROID_PERMISSIONS.filter(
      (permission) => !entries.some(({ name, isBlocked }) => isBlocked && name === permission),
    ).map((permission) => `AndroidManifest.xml does not block ${permission}`),
  ];
  if (manifest.application?.[0].$['android:usesCleartextTraffic'] !== 'false') {
    errors.push('AndroidManifest.xml does not set usesCleartextTraffic="false"');
  }
  return errors;
}

const exportDirectory = process.argv[2] ?? 'dist';
const configJson = execSync('expo config --type introspect --json', { encoding: 'utf8' });
const { ios, android } = JSON.parse(configJson)._internal.modResults;

const errors = [
  ...PLATFORMS.flatMap((platform) => listBundleErrors(exportDirectory, platform)),
  ...listInfoPlistErrors(ios.infoPlist),
  ...listManifestErrors(android.manifest),
];
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exit(1);
}
console.log('The release bundles and the native configuration passed all checks.');
