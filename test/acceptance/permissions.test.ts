import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const ALLOWED_PERMISSIONS = [
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
];

/** notifee ships its core as a binary archive, which has no manifest file to read. */
const NOTIFEE_CORE = {
  version: '9.1.8',
  permissions: [
    'ACCESS_NETWORK_STATE',
    'ACCESS_NOTIFICATION_POLICY',
    'BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'FOREGROUND_SERVICE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ],
};

/** Gradle source sets that a release build leaves out. */
const NON_RELEASE_DIRECTORY_NAMES = ['debug', 'test', 'androidTest'];
const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;

function introspectConfig(variant?: string) {
  const output = execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'config',
      '--type',
      'introspect',
      '--json',
    ],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      env: {
        ...process.env,
        APP_VARIANT: variant,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  return {
    manifest: android.manifest.manifest,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
  };
}

function removePrefix(permission: string) {
  return permission.replace('android.permission.', '');
}

function listManifestPaths(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true }).flatMap((child) => {
    const childPath = path.join(directory, child.name);
    if (
      child.isDirectory() &&
      !NON_RELEASE_DIRECTORY_NAMES.includes(child.name)
    ) {
      return listManifestPaths(childPath);
    }
    return child.name === 'AndroidManifest.xml' ? [childPath] : [];
  });
}

const dependencyPermissions = listManifestPaths(
  path.join(PROJECT_DIRECTORY, 'node_modules'),
)
  .flatMap((manifestPath) => [
    ...readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_PATTERN),
  ])
  .map(([, permission]) => removePrefix(permission));

/** Applies the app's manifest to the dependencies' permissions, as Gradle's manifest merger does. */
function listMergedPermissions(manifest) {
  const permissions = new Set([
    ...dependencyPermissions,
    ...NOTIFEE_CORE.permissions,
  ]);
  for (const { $: attributes } of manifest['uses-permission']) {
    const permission = removePrefix(attributes['android:name']);
    if (attributes['tools:node'] === 'remove') {
      permissions.delete(permission);
    } else {
      permissions.add(permission);
    }
  }
  return [...permissions].sort();
}

describe('the default variant', () => {
  const { manifest, infoPlist, entitlements } = introspectConfig();

  it('check 11: has no network, camera, location or media permission on Android', () => {
    expect(listMergedPermissions(manifest)).toEqual(ALLOWED_PERMISSIONS);
  });

  it('check 11: has no camera, photo, location or local network key on iOS', () => {
    expect(
      Object.keys(infoPlist).filter((key) =>
        /UsageDescription|Bonjour/.test(key),
      ),
    ).toEqual([]);
  });

  it('is excluded from Android cloud backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('has no App Transport Security exception', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
    });
  });

  it('has no iOS entitlement', () => {
    expect(entitlements).toEqual({});
  });
});

it('keeps INTERNET in the development variant', () => {
  expect(
    listMergedPermissions(introspectConfig('development').manifest),
  ).toContain('INTERNET');
});

it('finds the permissions that dependencies declare', () => {
  expect(dependencyPermissions).toContain('READ_EXTERNAL_STORAGE');
});

it('lists the core permissions of the installed notifee version', () => {
  expect(jest.requireActual('@notifee/react-native/package.json').version).toBe(
    NOTIFEE_CORE.version,
  );
});
