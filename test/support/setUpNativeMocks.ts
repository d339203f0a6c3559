import 'react-native-gesture-handler/jestSetup';

jest.mock('@lodev09/react-native-true-sheet', () => jest.requireActual('@lodev09/react-native-true-sheet/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// expo-router/testing-library installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
    ...jest.requireActual('react-native-reanimated/mock'),
    useReducedMotion: () => true,
}));

// React Native defines these through a native module.
Object.assign(globalThis, { requestIdleCallback: jest.fn(), cancelIdleCallback: jest.fn() });
