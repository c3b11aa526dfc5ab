import { configure } from '@testing-library/react-native';
// Registers the router's mocks for linking, gestures and Reanimated.
import 'expo-router/testing-library';

// Routes load lazily, so with a cold cache they are transformed while a test is running.
jest.setTimeout(180_000);
configure({ asyncUtilTimeout: 20_000 });

jest.mock('@/routeContext', () => {
  const { getMockContext } = require('expo-router/testing-library');
  return { routeContext: getMockContext('app') };
});
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
    measureParentSize: measureViewport,
  };
});
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: { ...require('../../app.json').expo, extra: { router: { sitemap: false } } },
  },
}));
jest.mock('expo-splash-screen', () => ({ hideAsync: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// The library's own mock lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  __esModule: true,
  useReducedMotion: () => true,
}));
