const { ruleset } = require('./data/ruleset/ruleset.json');
const { version } = require('./package.json');

const BACKGROUND_COLOR = '#1A110A';
const APPLICATION_ID = 'org.musterhorn.app';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Musterhorn',
  slug: 'musterhorn',
  scheme: 'musterhorn',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Without this key, "Save Image" in the share sheet terminates the app.
      NSPhotoLibraryAddUsageDescription: 'Saves the image of your list to your photos.',
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // Auto Backup would upload the lists to the player's cloud account.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  locales: {
    fr: {
      ios: {
        NSPhotoLibraryAddUsageDescription: 'Enregistre l’image de votre liste dans vos photos.',
      },
    },
    es: {
      ios: { NSPhotoLibraryAddUsageDescription: 'Guarda la imagen de tu lista en tus fotos.' },
    },
  },
  plugins: [
    'expo-router',
    ['expo-localization', { supportedLocales: ['en', 'fr', 'es'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/adaptive-icon.png',
        imageWidth: 280,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { edition: ruleset.edition },
};
