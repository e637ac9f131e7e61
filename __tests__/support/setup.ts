import { configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

globalThis.WebSocket = require('ws');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15_000 });
jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);

// Responses and frames from the real server arrive at any time, so they cannot be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
