import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { dependencies } from '../package.json';

type ManifestElement = { $: Record<string, string> };

type ModResults = {
  android: {
    manifest: {
      manifest: { 'uses-permission': ManifestElement[]; application: ManifestElement[] };
    };
  };
  ios: { infoPlist: Record<string, unknown>; entitlements: object };
};

function resolveNativeConfig(): ModResults {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1' }, encoding: 'utf8' },
  );
  return JSON.parse(output)._internal.modResults;
}

/** Gradle merges these into the app's manifest, after the config is resolved. */
function listLibraryPermissions(): string[] {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*?name="(.+?)"/g),
    ])
    .map(([, permission]) => permission!);
}

const { android, ios } = resolveNativeConfig();

describe('the resolved app config', () => {
  it('has only the Android permissions that docs/release.md explains', () => {
    const elements = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
    const permissions = new Set(listLibraryPermissions());
    for (const { 'android:name': name = '', 'tools:node': mergeRule } of elements) {
      if (mergeRule === 'remove') permissions.delete(name);
      else permissions.add(name);
    }
    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.android.vending.BILLING',
    ]);
  });

  it('turns off Android cloud backup', () => {
    expect(android.manifest.manifest.application[0]?.$['android:allowBackup']).toBe('false');
  });

  it('has iOS permission texts for the camera and the photo library only', () => {
    const entries = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(entries)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('receipts'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('receipt'),
    });
  });

  it('has no iOS entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });
});
