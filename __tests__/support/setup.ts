import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React's development build records a stack for every element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

// Screens wait for a real server, which shares the processor with the other test workers.
configure({ asyncUtilTimeout: 15_000 });

// In an `act` environment, React expects the test to cause every update. Here real responses and
// timers cause them too. Testing Library still enables it during `render`, `fireEvent` and `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
