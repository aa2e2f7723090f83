require('react-native-gesture-handler/jestSetup');

for (const [name, value] of Object.entries(global.nodeNetworkGlobals)) {
  Object.defineProperty(global, name, { value, configurable: true, writable: true });
}

// Reanimated deep-copies a plain object, which would evaluate every lazy export of react-native.
Object.setPrototypeOf(require('react-native'), {});

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
  };
});
jest.mock('expo-camera', () => require('./mocks/expoCamera'));
jest.mock('expo-video', () => require('./mocks/expoVideo'));
jest.mock('expo-image-picker', () => require('./mocks/expoImagePicker'));
jest.mock('react-native/Libraries/Utilities/BackHandler', () => require('./mocks/backHandler'));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./mocks/modal'));
// The test renderer has no node handles, and the sheet warns about each scrollable without one.
jest.mock('@gorhom/bottom-sheet/lib/commonjs/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));
// A toast fades in from opacity 0, so `toBeVisible` would depend on the frame that a test reads.
jest.mock('react-native-toast-message/lib/src/components/AnimatedContainer', () => ({
  AnimatedContainer: ({ children }) => children,
}));
