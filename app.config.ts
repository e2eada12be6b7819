import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.sirasende';
const BRAND_COLOR = '#2563EB';
const DARK_BACKGROUND_COLOR = '#0B1120';

interface PurposeTexts {
  location: string;
  photos: string;
  calendar: string;
  reminders: string;
}

const ENGLISH_PURPOSES: PurposeTexts = {
  location:
    'Your location is used to sort barbers and pitches by distance, and to put your own business on the map.',
  photos: "The photo you pick becomes your business's cover.",
  calendar: 'Bookings are added to your calendar when you ask.',
  reminders: 'Sıra Sende does not read or change your reminders.',
};

const TURKISH_PURPOSES: PurposeTexts = {
  location:
    'Konumun, berberleri ve sahaları yakınlığa göre sıralamak ve kendi işletmeni haritaya eklemek için kullanılır.',
  photos: 'Seçtiğin fotoğraf işletmenin kapağı olur.',
  calendar: 'İstediğinde randevuların takvimine eklenir.',
  reminders: 'Sıra Sende anımsatıcılarını okumaz ve değiştirmez.',
};

function createInfoPlistStrings(
  purposes: PurposeTexts,
): Record<string, string> {
  return {
    NSLocationWhenInUseUsageDescription: purposes.location,
    NSPhotoLibraryUsageDescription: purposes.photos,
    NSCalendarsUsageDescription: purposes.calendar,
    NSCalendarsFullAccessUsageDescription: purposes.calendar,
    NSRemindersUsageDescription: purposes.reminders,
    NSRemindersFullAccessUsageDescription: purposes.reminders,
  };
}

const config: ExpoConfig = {
  name: 'Sıra Sende',
  slug: 'sira-sende',
  scheme: 'sirasende',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  locales: {
    en: { ios: createInfoPlistStrings(ENGLISH_PURPOSES) },
    tr: { ios: createInfoPlistStrings(TURKISH_PURPOSES) },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    // Plain HTTP is allowed only to a development server on the local network.
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // A backup would copy the session token and the cached lists.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Libraries and the project template declare these. The app uses the
    // system's calendar and photo screens, which need none of them.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@rnmapbox/maps',
    'expo-font',
    'expo-image',
    'expo-router',
    'expo-sharing',
    'expo-sqlite',
    [
      'expo-calendar',
      {
        calendarPermission: ENGLISH_PURPOSES.calendar,
        // Never requested, but the iOS module aborts at start without this text.
        remindersPermission: ENGLISH_PURPOSES.reminders,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: ENGLISH_PURPOSES.photos,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['tr', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: ENGLISH_PURPOSES.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND_COLOR,
        defaultChannel: 'default',
        mode:
          process.env.APNS_ENVIRONMENT === 'production'
            ? 'production'
            : 'development',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
  ],
  extra: {
    apiUrl: process.env.API_URL,
    mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN,
    dataController: process.env.DATA_CONTROLLER,
  },
};

export default config;
