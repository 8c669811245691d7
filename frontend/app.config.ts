import { networkInterfaces } from 'node:os';

import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json' with { type: 'json' };
import tokens from './src/theme/tokens.json' with { type: 'json' };

const APPLICATION_ID = 'br.com.aboio.app';
/** Both stores refuse an upload that does not raise it. */
const BUILD_NUMBER = 1;
const BRAND_COLOR = tokens.colors.brand.header;

const PERMISSION_TEXTS = {
  bluetooth: 'O Aboio usa o Bluetooth para se conectar ao bastão de leitura e à balança.',
  camera: 'O Aboio usa a câmera para fotografar cochos, aguadas, animais e estruturas.',
  faceId: 'O Aboio usa o Face ID para proteger os dados da sua fazenda.',
  localNetwork: 'O Aboio usa a rede local quando o servidor está na mesma rede do celular.',
  location: 'O Aboio usa a sua localização para marcar leituras de campo e desenhar piquetes.',
  microphone: 'O Aboio usa o microfone para você registrar pesagens e leituras por voz.',
  motion: 'O Aboio não usa os dados de movimento e de atividade física do celular.',
  photos: 'O Aboio acessa as fotos que você escolher para anexar a uma leitura de campo.',
  speech: 'O Aboio usa o reconhecimento de fala para transformar o que você diz em registros.',
};

const environment: Record<string, string | undefined> = process.env;
const isDevelopmentBuild = environment.APP_VARIANT === 'development';

/** The address at which a phone on the same network reaches the API on this computer. */
function getLocalApiUrl(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  return `http://${address ?? 'localhost'}:3000`;
}

function getApiUrl(): string | undefined {
  const apiUrl = environment.API_URL;
  if (isDevelopmentBuild) {
    return apiUrl ?? getLocalApiUrl();
  }
  if (apiUrl !== undefined && !apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must use HTTPS unless APP_VARIANT is development, received ${apiUrl}`);
  }
  return apiUrl;
}

const config: ExpoConfig = {
  name: 'Aboio',
  slug: 'aboio',
  version: packageJson.version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: tokens.colors.surface.page,
  primaryColor: tokens.colors.brand.primary,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    infoPlist: {
      CFBundleDevelopmentRegion: 'pt-BR',
      NSLocalNetworkUsageDescription: PERMISSION_TEXTS.localNetwork,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopmentBuild,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: isDevelopmentBuild ? [] : ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: isDevelopmentBuild },
        // Without scenes, an app built with Xcode 27 crashes at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission: PERMISSION_TEXTS.faceId }],
    ['expo-local-authentication', { faceIDPermission: PERMISSION_TEXTS.faceId }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links Core Motion, so the App Store refuses an upload without this text.
        motionUsagePermission: PERMISSION_TEXTS.motion,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.camera,
        photosPermission: PERMISSION_TEXTS.photos,
        microphonePermission: PERMISSION_TEXTS.microphone,
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: PERMISSION_TEXTS.microphone,
        speechRecognitionPermission: PERMISSION_TEXTS.speech,
      },
    ],
    './plugins/withoutPushEntitlement.cjs',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['react-native-ble-plx', { bluetoothAlwaysPermission: PERMISSION_TEXTS.bluetooth }],
    ['react-native-maps', { androidGoogleMapsApiKey: environment.GOOGLE_MAPS_API_KEY }],
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: { light: tokens.colors.brand.primary } } } },
    ],
    'expo-font',
    './plugins/withConfigChanges.cjs',
    './plugins/withoutBackups.cjs',
    './plugins/withoutUnusedPermissions.cjs',
    './plugins/withRequiredApiUrl.cjs',
  ],
  extra: {
    apiUrl: getApiUrl(),
    supportWhatsApp: environment.SUPPORT_WHATSAPP,
    supportEmail: environment.SUPPORT_EMAIL,
    hasGoogleMapsKey: Boolean(environment.GOOGLE_MAPS_API_KEY),
  },
};

export default config;
