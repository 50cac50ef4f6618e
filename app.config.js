const purposeTexts = require('./assets/purposeTexts.json');
const { version } = require('./package.json');
const { brand, palettes } = require('./src/theme/tokens');

const APPLICATION_ID = 'app.cartera';

// The plugin only adds build steps that upload source maps, and they fail without a token.
const sentryPlugins = process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : [];

module.exports = {
  name: 'Cartera',
  slug: 'cartera',
  scheme: 'cartera',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: palettes.light.background,
  icon: './assets/icon.png',
  locales: { en: { ios: purposeTexts.en }, es: { ios: purposeTexts.es } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...purposeTexts.en },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: brand.tile,
    },
    // Without this permission, Android may deliver a reminder up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
  },
  plugins: [
    // Native files are modified in reverse plugin order, so this must precede expo-notifications.
    './plugins/withoutRemoteNotifications',
    ['./plugins/withAsyncStorageSize', { megabytes: 512 }],
    ['./plugins/withAndroidThemeColors', palettes],
    '@react-native-community/datetimepicker',
    'expo-asset',
    ['expo-audio', { enableBackgroundPlayback: false }],
    'expo-background-task',
    'expo-contacts',
    'expo-font',
    'expo-image',
    'expo-image-picker',
    // Android would otherwise mirror the English layout on a phone set to Arabic or Hebrew.
    ['expo-localization', { supportedLocales: Object.keys(purposeTexts), supportsRTL: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: palettes.light.accentText },
    ],
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sharing',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 112,
        backgroundColor: palettes.light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: palettes.dark.background },
      },
    ],
    'expo-status-bar',
    'expo-video',
    ...sentryPlugins,
  ],
};
