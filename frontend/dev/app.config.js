const { expo: production } = require('../app.json');

/** The dev entry is its own Expo project, so that no production build can reach it. */
module.exports = {
  name: `${production.name} Dev`,
  slug: production.slug,
  scheme: production.scheme,
  platforms: [...production.platforms, 'web'],
  userInterfaceStyle: production.userInterfaceStyle,
  icon: '../assets/icon.png',
  android: { package: `${production.android.package}.dev` },
  ios: { ...production.ios, bundleIdentifier: `${production.ios.bundleIdentifier}.dev` },
  experiments: production.experiments,
};
