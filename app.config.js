const path = require('node:path');

/** The same values as in src/theme/colors.ts. */
const PAGE_COLORS = { light: '#F7F3ED', dark: '#181318' };
const PRIMARY_COLOR = '#4A3048';
const TIME_PICKER_COLORS = { light: PRIMARY_COLOR, dark: '#B06A8F' };

/** The app template and libraries declare these. The file picker and share sheet need none. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
];

/** The plugin fails a native build that has no Sentry account to upload its source maps to. */
function listSentryPlugins({ SENTRY_ORG: organization, SENTRY_PROJECT: project }) {
  return organization ? [['@sentry/react-native/expo', { organization, project }]] : [];
}

/** Returns the app's configuration with file paths relative to `projectRoot` (this one or dev/). */
module.exports = function createConfig({ projectRoot }) {
  const resolvePath = (filePath) =>
    `./${path.relative(projectRoot, path.join(__dirname, filePath))}`;

  return {
    name: 'Matwell',
    slug: 'matwell',
    scheme: 'matwell',
    version: require('./package.json').version,
    platforms: ['ios', 'android'],
    // On a phone, the stack navigators keep every screen but the player in portrait.
    orientation: 'default',
    // No `backgroundColor`: it has one value, which would flash in the other theme.
    userInterfaceStyle: 'automatic',
    icon: resolvePath('assets/icon.png'),
    ios: { bundleIdentifier: 'app.matwell', supportsTablet: true },
    android: {
      package: 'app.matwell',
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/icon-foreground.png'),
        monochromeImage: resolvePath('assets/icon-foreground.png'),
        backgroundColor: PRIMARY_COLOR,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    experiments: { reactCompiler: true },
    plugins: [
      resolvePath('plugins/withoutPushEntitlement.js'),
      resolvePath('plugins/withAndroidBackupRules.js'),
      resolvePath('plugins/withoutRtlLayout.js'),
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: resolvePath('assets/splash.png'),
          imageWidth: 120,
          backgroundColor: PAGE_COLORS.light,
          dark: { image: resolvePath('assets/splash.png'), backgroundColor: PAGE_COLORS.dark },
        },
      ],
      // An app that Xcode 27 builds crashes at launch on iOS 27 without a scene manifest.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        '@react-native-community/datetimepicker',
        {
          android: {
            timePicker: {
              headerBackground: TIME_PICKER_COLORS,
              numbersSelectorColor: TIME_PICKER_COLORS,
            },
          },
        },
      ],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
      ],
      // No options: `supportsBackgroundPlayback: false` would remove iOS background audio.
      'expo-video',
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-notifications',
        { icon: resolvePath('assets/notification-icon.png'), color: PRIMARY_COLOR },
      ],
      ...listSentryPlugins(process.env),
    ],
  };
};
