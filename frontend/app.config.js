const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications declares these for remote push and launcher badges; the app uses neither. */
const UNUSED_NOTIFICATION_PERMISSIONS = [
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Mods run in the reverse order of their plugins, so this one precedes expo-notifications. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** The plugin registers the reversed iOS client id as a URL scheme. Android needs no plugin. */
function listGooglePlugins(iosClientId) {
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

/** Extends app.json with what needs code or a build setting. */
module.exports = ({ config }) => ({
  ...config,
  android: {
    ...config.android,
    blockedPermissions: [...config.android.blockedPermissions, ...UNUSED_NOTIFICATION_PERMISSIONS],
  },
  plugins: [
    ...config.plugins,
    withoutPushEntitlement,
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#514BD3' }],
    ...listGooglePlugins(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
  ],
});
