// The router's testing library mocks Reanimated with a version that lacks what the gestures need.
jest.requireActual('expo-router/testing-library');
jest.dontMock('react-native-reanimated');

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
