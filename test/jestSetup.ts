import { configure } from '@testing-library/react-native';
import { PHONE_SIZE, setWindowSize } from './windowSize';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10_000 });

// The preset's window is as wide as a tablet's.
beforeEach(() => setWindowSize(PHONE_SIZE));
