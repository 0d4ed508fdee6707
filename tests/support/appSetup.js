import {configure} from '@testing-library/react-native';
import {NativeModules} from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({asyncUtilTimeout: 10000});

// ui-lib logs a line on every import when its native half is absent.
NativeModules.SafeAreaManager = {getSafeAreaInsets: async () => null};
