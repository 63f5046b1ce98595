const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const { resolveApiUrl } = require('./src/services/resolveApiUrl');

const ACCENT_COLORS = { light: '#15803D', dark: '#4ADE80' };

const UNUSED_ANDROID_PERMISSIONS = [
  // Declared by Expo's project template and modules.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Declared by androidx.biometric, a dependency of expo-secure-store.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Declared by Install Referrer and ShortcutBadger, dependencies of expo-notifications.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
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

function createAccentColorMod(value) {
  return (config) => {
    AndroidConfig.Colors.assignColorValue(config.modResults, { name: 'colorAccent', value });
    return config;
  };
}

function assignAccentStyle(config) {
  AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  });
  return config;
}

// Android tints the date and time dialogs and the text selection handles with colorAccent, for
// which app.json has no key.
const ACCENT_COLOR_PLUGINS = [
  [withAndroidColors, createAccentColorMod(ACCENT_COLORS.light)],
  [withAndroidColorsNight, createAccentColorMod(ACCENT_COLORS.dark)],
  [withAndroidStyles, assignAccentStyle],
];

module.exports = ({ config }) => {
  // Expo CLI sets NODE_ENV when it bundles a release. A bad URL then fails the build, not the launch.
  if (process.env.NODE_ENV === 'production') {
    resolveApiUrl({ configuredUrl: process.env.EXPO_PUBLIC_API_URL, isRelease: true });
  }

  return {
    ...config,
    android: {
      ...config.android,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    },
    plugins: [...config.plugins, ...ACCENT_COLOR_PLUGINS],
  };
};
