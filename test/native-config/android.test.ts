import { beforeAll, describe, expect, it } from '@jest/globals';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { listAndroidLibraryDirectories } from './autolinking';
import { EXPECTED_BACKGROUND_COLOR, readPrebuildFile, resolvePrebuildPath } from './prebuildOutput';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const MAIN_MANIFEST_PATH = resolvePrebuildPath('android/app/src/main/AndroidManifest.xml');

function readResource(relativePath: string): string {
  return readPrebuildFile('android/app/src/main/res', relativePath);
}

/** Covers the app and its linked libraries. Only Gradle can read their Maven dependencies. */
async function mergePermissions(buildType: 'debug' | 'release') {
  const manifestPaths = [
    resolvePrebuildPath('android/app/src', buildType, 'AndroidManifest.xml'),
    MAIN_MANIFEST_PATH,
    ...listAndroidLibraryDirectories()
      .flatMap((directory) => [
        path.join(directory, 'src/main/AndroidManifest.xml'),
        path.join(directory, 'src', buildType, 'AndroidManifest.xml'),
      ])
      .filter(existsSync),
  ];
  const manifests = await Promise.all(manifestPaths.map(readAndroidManifestAsync));
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const removed = declarations
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  const declared = new Set(declarations.map(({ $ }) => $['android:name']));
  return { removed, requested: [...declared].filter((name) => !removed.includes(name)).sort() };
}

let manifest: AndroidConfig.Manifest.AndroidManifest;

beforeAll(async () => {
  manifest = await readAndroidManifestAsync(MAIN_MANIFEST_PATH);
});

describe('permissions', () => {
  it('requests only playback, vibration and wake lock permissions in release builds', async () => {
    expect((await mergePermissions('release')).requested).toEqual([
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]);
  });

  it('keeps ACCESS_NETWORK_STATE, which Media3 declares and uses', async () => {
    expect((await mergePermissions('release')).removed).not.toContain(
      'android.permission.ACCESS_NETWORK_STATE',
    );
  });

  it('removes the install referrer permission of expo-application', async () => {
    expect((await mergePermissions('release')).removed).toContain(
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    );
  });

  it('keeps INTERNET in debug builds for Metro', async () => {
    expect((await mergePermissions('debug')).requested).toContain('android.permission.INTERNET');
  });
});

describe('backup', () => {
  it('sets allowBackup to false', () => {
    expect(getMainApplicationOrThrow(manifest).$['android:allowBackup']).toBe('false');
  });

  it('references the data extraction rules', () => {
    expect(getMainApplicationOrThrow(manifest).$['android:dataExtractionRules']).toBe(
      '@xml/data_extraction_rules',
    );
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes app storage from %s', async (section) => {
    const expectedDomains = ['root', 'file', 'database', 'sharedpref', 'external'];

    expect(await XML.parseXMLAsync(readResource('xml/data_extraction_rules.xml'))).toHaveProperty(
      ['data-extraction-rules', section],
      [{ exclude: expectedDomains.map((domain) => ({ $: { domain, path: '.' } })) }],
    );
  });
});

describe('components', () => {
  it('declares one service, for private foreground media playback', () => {
    expect(getMainApplicationOrThrow(manifest).service).toMatchObject([
      { $: { 'android:exported': 'false', 'android:foregroundServiceType': 'mediaPlayback' } },
    ]);
  });

  it('handles the URL scheme of the widget', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toContain('turnline');
  });

  it('delivers a URL to the running activity without recreating it', () => {
    expect(getMainActivityOrThrow(manifest).$['android:launchMode']).toBe('singleTask');
  });

  it('locks the activity to portrait', () => {
    expect(getMainActivityOrThrow(manifest).$['android:screenOrientation']).toBe('portrait');
  });
});

describe('appearance', () => {
  it.each(['splashscreen_background', 'activityBackground'])(
    'sets %s to the theme background',
    (colorName) => {
      expect(readResource('values/colors.xml')).toContain(
        `"${colorName}">${EXPECTED_BACKGROUND_COLOR}<`,
      );
    },
  );

  it('forces dark mode', () => {
    expect(readResource('values/strings.xml')).toMatch(/user_interface_style"[^>]*>dark</);
  });

  it('starts with light status bar content', () => {
    expect(readResource('values/styles.xml')).toContain('"android:windowLightStatusBar">false<');
  });

  it.each(['background', 'foreground', 'monochrome'])('has a %s adaptive icon layer', (layer) => {
    expect(readResource('mipmap-anydpi-v26/ic_launcher.xml')).toContain(`<${layer} `);
  });
});
