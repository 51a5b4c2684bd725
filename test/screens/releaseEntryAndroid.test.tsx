import { loadReleaseApp } from './releaseEntry';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

// This selects the Android branches. Jest still resolves `.ios` modules.
jest.replaceProperty(Platform, 'OS', 'android');
const ReleaseApp = loadReleaseApp();

test('boots to the Sign-in screen on a fresh install', async () => {
  render(<ReleaseApp />);

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});
