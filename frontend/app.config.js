const { darkColors, lightColors } = require('./theme/colors');

module.exports = {
  name: 'Kasauti',
  slug: 'kasauti',
  scheme: 'kasauti',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.kasauti',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // Required by "Save Image" in the share sheet.
      NSPhotoLibraryAddUsageDescription: 'Kasauti adds a picture to your photos only when you save one.',
    },
  },
  locales: {
    hi: {
      ios: {
        NSPhotoLibraryUsageDescription: 'कसौटी आपकी फ़ोटो तभी खोलता है जब आप पोस्ट या संदेश में फ़ोटो जोड़ते हैं।',
        NSPhotoLibraryAddUsageDescription: 'कसौटी आपकी फ़ोटो में कोई चित्र तभी जोड़ता है जब आप उसे सहेजते हैं।',
      },
    },
  },
  android: {
    package: 'app.kasauti',
    // A restored backup would copy this device's id and answer queue to another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: darkColors.primary,
    },
    // Without it Android 12 and later may deliver a reminder after its test has started.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries declare these. The system photo picker and the app's private files need none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-font',
    'expo-image',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: darkColors.primary }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Kasauti opens your photos only when you attach one to a post or a message.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: lightColors.background,
        dark: { backgroundColor: darkColors.background },
      },
    ],
  ],
};
