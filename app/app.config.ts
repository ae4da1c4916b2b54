import type { ExpoConfig } from 'expo/config';

const isDevelopment = process.env.APP_VARIANT === 'development';
const identifier = `${process.env.APP_ID ?? 'org.medicalcollegeguide.app'}${isDevelopment ? '.dev' : ''}`;
const PRIMARY = '#C62E3E';

const config: ExpoConfig = {
  name: `Medical College Guide${isDevelopment ? ' (dev)' : ''}`,
  slug: 'medical-college-guide',
  version: '2.0.1',
  scheme: 'medicalcollegeguide',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  platforms: ['android', 'ios', 'web'],
  ios: {
    bundleIdentifier: identifier,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: identifier,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: PRIMARY },
    // Expo's template and libraries ask for these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  // Set for the web build alone, since it would also move a phone build's assets.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    // Its backup rules also keep the databases out of Android's transfer to a new phone, which
    // ignores `allowBackup`.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    // iOS 27 starts only apps that have the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withHttp1',
    './plugins/withoutICloudBackup',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: PRIMARY },
    ],
  ],
};

export default config;
