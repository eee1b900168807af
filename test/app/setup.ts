import {configure} from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A scene's first visit loads and transforms its modules.
configure({asyncUtilTimeout: 15_000});

afterEach(() => {
  if (jest.isMockFunction(Date.now)) {
    jest.mocked(Date.now).mockRestore();
  }
});
