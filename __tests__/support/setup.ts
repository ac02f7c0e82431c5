import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Screens wait for a real server, which shares the processor with the other test workers.
configure({ asyncUtilTimeout: 15_000 });
