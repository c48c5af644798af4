jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
// expo-router/testing-library substitutes this partial mock for Reanimated; it lacks functions that the lists call.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// Jest has no layout pass, so FlashList is given a viewport of 400 × 900 and items of 400 × 60.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));
// jest-expo's stub of the native module returns undefined.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
