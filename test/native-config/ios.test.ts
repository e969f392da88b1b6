import { describe, expect, it } from '@jest/globals';
import path from 'node:path';

import {
  APPLE_TEAM_ID,
  EXPECTED_BACKGROUND_COLOR,
  readPrebuildFile,
  resolvePrebuildPath,
} from './prebuildOutput';
import { findCaptures, listFiles } from './sourceFiles';
import { readPlist, readTarget } from './xcodeProject';
import appConfig from '../../app.config';
import packageJson from '../../package.json';

const BUNDLE_IDENTIFIER = appConfig.ios?.bundleIdentifier;
const APP_GROUP_IDENTIFIER = `group.${BUNDLE_IDENTIFIER}`;

const app = readTarget('Turnline');
const widget = readTarget('TurnlineWidget');
const watch = readTarget('TurnlineWatch');

describe('targets', () => {
  it('embeds the widget and the watch app in the iPhone app', () => {
    expect([...app.embeddedProducts].sort()).toEqual(['TurnlineWatch.app', 'TurnlineWidget.appex']);
  });

  it.each([app, widget, watch])('signs $name with APPLE_TEAM_ID', ({ buildSettings }) => {
    expect(buildSettings.DEVELOPMENT_TEAM).toBe(APPLE_TEAM_ID);
  });

  it.each([app, widget, watch])('versions $name from package.json', ({ buildSettings }) => {
    expect(buildSettings.MARKETING_VERSION).toBe(packageJson.version);
  });

  it.each([widget, watch])("gives $name the app's build number", ({ buildSettings }) => {
    expect(String(buildSettings.CURRENT_PROJECT_VERSION)).toBe(app.infoPlist.CFBundleVersion);
  });

  it.each([widget, watch])("prefixes $name with the app's bundle identifier", (target) => {
    expect(target.buildSettings.PRODUCT_BUNDLE_IDENTIFIER).toMatch(
      `${app.buildSettings.PRODUCT_BUNDLE_IDENTIFIER}.`,
    );
  });

  it.each([app, widget])('entitles $name to the app group only', ({ entitlements }) => {
    expect(entitlements).toEqual({
      'com.apple.security.application-groups': [APP_GROUP_IDENTIFIER],
    });
  });

  it.each([
    { target: widget, directory: 'targets/widget' },
    { target: watch, directory: 'targets/watch' },
  ])('registers the font files in $directory', ({ target, directory }) => {
    const expectedFileNames = listFiles(directory, '.ttf').map((fontPath) =>
      path.basename(fontPath),
    );

    expect(target.infoPlist.UIAppFonts).toEqual(expectedFileNames);
  });

  it.each(['ios/Turnline/Images.xcassets', 'targets/watch/Assets.xcassets'])(
    'generates an app icon in %s',
    (assetCatalog) => {
      const iconDirectory = resolvePrebuildPath(assetCatalog, 'AppIcon.appiconset');

      expect(listFiles(iconDirectory, '.png')).not.toEqual([]);
    },
  );
});

describe('iPhone app', () => {
  it('has audio as its only background mode', () => {
    expect(app.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  it('names the app group in Info.plist', () => {
    expect(app.infoPlist.AppGroupIdentifier).toBe(APP_GROUP_IDENTIFIER);
  });

  it('handles the URL scheme of the widget', () => {
    expect(app.infoPlist.CFBundleURLTypes).toContainEqual({
      CFBundleURLSchemes: expect.arrayContaining(['turnline']),
    });
  });

  it('adopts the scene life cycle', () => {
    expect(app.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  it('targets the iPhone device family only', () => {
    expect(String(app.buildSettings.TARGETED_DEVICE_FAMILY)).toBe('1');
  });
});

describe('privacy', () => {
  it('declares no collected data and no tracking in the privacy manifest', () => {
    expect(readPlist('Turnline/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  it("has no usage description except the development client's", () => {
    const usageKeys = Object.keys(app.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys).toEqual(['NSLocalNetworkUsageDescription']);
  });

  it("strips the development client's usage description from release builds", () => {
    expect(readPrebuildFile('ios/Turnline.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
  });

  it("keeps AsyncStorage's default exclusion from backups", () => {
    expect(app.infoPlist).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
  });
});

describe('appearance', () => {
  const backgroundHex = EXPECTED_BACKGROUND_COLOR.slice(1);

  it('forces dark mode', () => {
    expect(app.infoPlist.UIUserInterfaceStyle).toBe('Dark');
  });

  it('starts with light status bar content', () => {
    expect(app.infoPlist.UIStatusBarStyle).toBe('UIStatusBarStyleLightContent');
  });

  it('sets the splash screen to the theme background', () => {
    const colorSet = readPrebuildFile(
      'ios/Turnline/Images.xcassets/SplashScreenBackground.colorset/Contents.json',
    );
    const channelBytes = ['red', 'green', 'blue']
      .flatMap((channel) => findCaptures(colorSet, new RegExp(`"${channel}": "(.+)"`, 'g')))
      .map((fraction) => Math.round(Number(fraction) * 255));

    expect(channelBytes).toEqual([...Buffer.from(backgroundHex, 'hex')]);
  });

  it('sets the root view to the theme background', () => {
    const expectedArgb = Number.parseInt(`FF${backgroundHex}`, 16);

    expect(app.infoPlist.RCTRootViewBackgroundColor).toBe(expectedArgb);
  });
});

describe('widget', () => {
  it('is a WidgetKit extension', () => {
    expect(widget.infoPlist.NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  it('expands the app group in Info.plist from a build setting', () => {
    expect(widget.infoPlist.AppGroupIdentifier).toBe('$(APP_GROUP_IDENTIFIER)');
    expect(widget.buildSettings.APP_GROUP_IDENTIFIER).toBe(APP_GROUP_IDENTIFIER);
  });
});

describe('watch app', () => {
  it('is a single-target app that runs without the phone', () => {
    expect(watch.infoPlist).toMatchObject({
      WKApplication: true,
      WKRunsIndependentlyOfCompanionApp: true,
    });
  });

  it('names the iPhone app as its companion', () => {
    expect(watch.buildSettings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier).toBe(
      BUNDLE_IDENTIFIER,
    );
  });

  it('has the workout and audio background modes', () => {
    expect(watch.infoPlist).toMatchObject({
      WKBackgroundModes: ['workout-processing'],
      UIBackgroundModes: ['audio'],
    });
  });

  it.each(['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription'])('has %s', (key) => {
    expect(watch.infoPlist[key]).toMatch(/\w/);
  });

  it('is entitled to HealthKit only', () => {
    expect(watch.entitlements).toEqual({ 'com.apple.developer.healthkit': true });
  });
});
