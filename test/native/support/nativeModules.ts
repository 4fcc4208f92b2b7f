require('react-native-gesture-handler/jestSetup');

// Each launch loads the testing library afresh, and Jest allows no new hooks inside a test.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// The router's testing library swaps Reanimated for this mock, on which sheets and the reorderable list cannot run.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// The real sheets, from the entry that Metro bundles for phones. Worklets cannot be made of the CommonJS build.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));
jest.mock('@react-native-async-storage/async-storage', () => require('@/test/support/memoryStorage'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-haptics');
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => undefined),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});
