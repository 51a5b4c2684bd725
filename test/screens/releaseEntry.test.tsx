import { loadReleaseApp, mockFirebaseConfig } from './releaseEntry';
import { render, screen } from '@testing-library/react-native';

const ReleaseApp = loadReleaseApp();

test('boots to the Sign-in screen on a fresh install', async () => {
  render(<ReleaseApp />);

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

test('names a missing Firebase value', () => {
  jest.replaceProperty(mockFirebaseConfig, 'appId', '');

  expect(() => jest.isolateModules(() => require('../../index'))).toThrow(
    'Missing or invalid in config/firebase.json: appId',
  );
});
