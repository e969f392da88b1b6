/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'TurnlineWidget',
  displayName: 'Turnline',
  bundleIdentifier: '.widget',
  // containerBackground(_:for:) requires iOS 17.
  deploymentTarget: '17.0',
  // The plugin adds the app's app group to this object, but only when it is defined.
  entitlements: {},
};
