/* eslint-env jest */

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native/Libraries/LogBox/LogBoxNotificationContainer', () => ({__esModule: true, default: () => null}));
