import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import path from 'node:path';

/** Adds the release manifest and the data extraction rules to the app's source sets. */
const withSourceSetFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, 'plugins/android-privacy'),
        path.join(platformProjectRoot, 'app/src'),
        { recursive: true },
      );
      return modConfig;
    },
  ]);

/** Removes network access from release builds, and excludes app data from every system backup. */
const withAndroidPrivacy: ConfigPlugin = (config) =>
  withAndroidManifest(withSourceSetFiles(config), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });

export default withAndroidPrivacy;
