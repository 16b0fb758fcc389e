/** jest-expo's automatic mocks keep and return nothing, so each native module that matters gets a working fake. */
jest.mock('expo-sqlite', () => jest.requireActual('./fakes/native-modules').sqlite);
jest.mock('expo-secure-store', () => jest.requireActual('./fakes/native-modules').secureStore);
jest.mock('expo-sharing', () => jest.requireActual('./fakes/native-modules').sharing);
jest.mock('expo-speech', () => jest.requireActual('./fakes/native-modules').speech);
jest.mock('expo-audio', () => jest.requireActual('./fakes/native-modules').audio);
jest.mock('react-native-view-shot', () => jest.requireActual('./fakes/native-modules').viewShot);
jest.mock('expo-file-system', () => jest.requireActual('./fakes/expo-file-system'));
jest.mock('expo-font', () => ({ loadAsync: async () => {} }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: async () => {}, hide() {} }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out here, and a list that measures zero draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (width: number, height: number) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(400, 900),
    measureFirstChildLayout: sized(400, 900),
    measureItemLayout: sized(100, 100),
  };
});
