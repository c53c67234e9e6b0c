// Every setting that this file reads is described in docs/phone-release.md.
const { version } = require('./package.json');
const { FIREBASE_FILES, crashlyticsPlatforms } = require('./plugins/firebaseFiles');

const BRAND_COLOR = '#183A5D';
const CAMERA_USAGE =
  "Swagat uses the camera to photograph a customer's ID and to scan Instakit barcodes.";

// Expo's template and libraries declare these, and the app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
const baseApplicationId = process.env.APPLICATION_ID ?? 'com.swagat.agent';
const applicationId = isDevelopmentBuild ? `${baseApplicationId}.dev` : baseApplicationId;
const hasFirebase = crashlyticsPlatforms.length > 0;

// Fails the build, instead of the first start on an agent's phone.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (process.env.EAS_BUILD && !isDevelopmentBuild && !apiUrl.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, but is "${apiUrl}"`);
}

module.exports = {
  name: isDevelopmentBuild ? 'Swagat Dev' : 'Swagat',
  slug: 'swagat',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    googleServicesFile: FIREBASE_FILES.ios,
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: isDevelopmentBuild,
      },
    },
  },
  android: {
    package: applicationId,
    googleServicesFile: FIREBASE_FILES.android,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: isDevelopmentBuild },
        ios: FIREBASE_FILES.ios ? { useFrameworks: 'dynamic' } : {},
      },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_USAGE, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    './plugins/withIosBackupExclusion',
    ...(hasFirebase ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
  ],
  extra: {
    crashlyticsPlatforms,
    eas: { projectId: process.env.EAS_PROJECT_ID },
  },
};
