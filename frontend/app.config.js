/** The plugin registers the reversed iOS client id as a URL scheme. Android needs no plugin. */
function listGooglePlugins(iosClientId) {
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

/** Extends app.json with the plugins that depend on a build setting. */
module.exports = ({ config }) => ({
  ...config,
  plugins: [
    ...(config.plugins ?? []),
    ...listGooglePlugins(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
  ],
});
