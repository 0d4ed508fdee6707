import {configure} from '@testing-library/react-native';
import {NativeModules} from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({asyncUtilTimeout: 10000});

// ui-lib logs a line on every import when its native half is absent.
NativeModules.SafeAreaManager = {getSafeAreaInsets: async () => null};

jest.mock('@gorhom/bottom-sheet', () => require('../fakes/bottomSheet'));

// A list draws its next batch on a timer of its own, which no test can wrap in act().
const logError = console.error;
console.error = (message, component, ...rest) => {
  if (
    !(/not wrapped in act/.test(message) && component === 'VirtualizedList')
  ) {
    logError(message, component, ...rest);
  }
};
