// Replaces native modules of libraries only. The app's own modules are never mocked.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// Jest has no layout engine, so FlashList is told that its window fits forty rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const windowLayout = { x: 0, y: 0, width: 400, height: 4000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => windowLayout,
    measureFirstChildLayout: () => windowLayout,
    measureItemLayout: () => ({ ...windowLayout, height: 100 }),
  };
});

// expo-router's drawer imports InteractionManager, whose deprecation warning is not ours to fix.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({
  __esModule: true,
  default: () => {},
}));
