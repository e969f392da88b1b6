/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch',
  name: 'TurnlineWatch',
  displayName: config.name,
  // A leading dot appends the suffix to the phone app's bundle identifier.
  bundleIdentifier: '.watchkitapp',
  // The first version with the Observation framework.
  deploymentTarget: '10.0',
  icon: `../../${config.icon}`,
  colors: { $accent: config.primaryColor },
  frameworks: ['AVFoundation', 'HealthKit', 'WatchConnectivity'],
  entitlements: { 'com.apple.developer.healthkit': true },
});
