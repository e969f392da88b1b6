import { type ConfigPlugin, withXcodeProject } from 'expo/config-plugins';

/**
 * Entitles the iOS app to `appGroupIdentifier`. The app and the widget both read the value from
 * their Info.plist; the widget's is a static file, which expands the project's build setting.
 */
const withAppGroup: ConfigPlugin<string> = (config, appGroupIdentifier) => {
  config.ios = {
    ...config.ios,
    entitlements: {
      ...config.ios?.entitlements,
      'com.apple.security.application-groups': [appGroupIdentifier],
    },
    infoPlist: { ...config.ios?.infoPlist, AppGroupIdentifier: appGroupIdentifier },
  };
  return withXcodeProject(config, (projectConfig) => {
    projectConfig.modResults.addBuildProperty('APP_GROUP_IDENTIFIER', `"${appGroupIdentifier}"`);
    return projectConfig;
  });
};

export default withAppGroup;
