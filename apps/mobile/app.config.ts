import type { ExpoConfig } from 'expo/config';

import firebaseFiles from './firebaseFiles';

const INDIGO = '#2B216C';
const MAPS_KEY = process.env.VENA_MAPS_KEY;
const APP_ID = process.env.VENA_APP_ID ?? 'com.example.vena';
const HEALTH_DATA = [
  'SLEEP',
  'HEART_RATE_VARIABILITY',
  'RESTING_HEART_RATE',
  'STEPS',
  'MENSTRUATION',
  'HEALTH_DATA_HISTORY',
];

const config: ExpoConfig = {
  name: 'Vena',
  slug: 'vena',
  scheme: 'vena',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: INDIGO,
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: { bundleIdentifier: APP_ID, usesAppleSignIn: true, googleServicesFile: firebaseFiles?.ios },
  // A backup would hold the sealed cache without its key.
  android: {
    package: APP_ID,
    googleServicesFile: firebaseFiles?.android,
    allowBackup: false,
    // The task manager's jobs, which carry positions, need the last one.
    permissions: [
      ...HEALTH_DATA.map(kind => `android.permission.health.READ_${kind}`),
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: INDIGO },
  plugins: [
    ...(firebaseFiles ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
    'expo-apple-authentication',
    'expo-secure-store',
    'expo-localization',
    'expo-font',
    'expo-background-task',
    'expo-notifications',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Vena uses your position to sort partner locations by distance, and to map your runs and rides.',
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY }],
    'expo-video',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      'react-native-ble-plx',
      {
        modes: ['central'],
        bluetoothAlwaysPermission: 'Vena reads your heart rate from your chest strap.',
      },
    ],
    ['expo-widgets', { bundleIdentifier: `${APP_ID}.widgets`, groupIdentifier: `group.${APP_ID}` }],
    'react-native-health-connect',
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Vena shows your sleep, HRV, resting pulse and steps beside your results, and can import your period days.',
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Vena uses the camera to photograph your lab reports.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Vena reads the photos of lab reports that you choose.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/icon.png', imageWidth: 160, backgroundColor: INDIGO },
    ],
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26 }, ios: firebaseFiles ? { useFrameworks: 'dynamic' } : {} },
    ],
  ],
  extra: {
    serverUrl: process.env.VENA_SERVER_URL,
    crashlytics: firebaseFiles !== null,
    hasMapsKey: Boolean(MAPS_KEY),
  },
};

export default config;
