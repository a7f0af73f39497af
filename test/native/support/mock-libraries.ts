// Libraries with native code. Each uses its own Jest mock where it ships one.
import 'react-native-gesture-handler/jestSetup';
import { jest } from '@jest/globals';
import { UIManager } from 'react-native';

// react-native-screens asks whether its view is linked.
UIManager.getViewManagerConfig = () => ({});

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
// Only the real bottom sheet uses it.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: jest.fn(),
  reloadAppAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'US' }],
}));
jest.mock('expo-speech-recognition', () => jest.requireActual('./recognition-module'));
jest.mock('expo-linking', () => ({
  createURL: () => 'lugline://',
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
}));
jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
}));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => {
    const { File, Paths } = jest.requireActual('expo-file-system');
    const file = new File(Paths.cache, 'prices.csv');
    file.write('Size,Brand,Model,Price,Stock\n205/55R16,Michelin,Primacy 4,129.50,8');
    return { canceled: false, assets: [file] };
  },
}));
// FlashList mounts rows only once it has measured its views.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
