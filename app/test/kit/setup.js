import 'react-native-gesture-handler/jestSetup';
import '../../src/helpers/i18n';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn(async () => {}) } }));

// It cannot even be imported on the Android preset. Tests of alerts bring a stand-in of their own.
jest.mock('expo-notifications', () => ({ setNotificationHandler() {} }));

// FlashList draws no rows until it has measured a window.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  };
});

// Metro finds these files with `require.context`, which Jest lacks.
jest.mock('../../src/assets/translations/catalogues', () => ({
  catalogues: require('./sourceFiles').loadFolder('assets/translations', '.json'),
}));
jest.mock('../../src/navigators/declared', () => ({
  declaredRoutes: require('./sourceFiles')
    .loadFolder('navigators/routes', '.js')
    .flatMap(([, routes]) => routes.default),
}));
