import { act, fireEvent, screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { createFakeServices } from '../fakes/services';
import {
  enterPasscode,
  pressButton,
  restartApp,
  setVisibility,
  signInAndSetUp,
} from './steps';

const LOCK_TITLE = 'Enter your passcode';
let services;

beforeEach(() => {
  services = createFakeServices();
});

describe('returning from the background', () => {
  test.each([
    {
      name: 'exactly 5 minutes',
      wallMs: 5 * MINUTE_MS,
      monotonicMs: 5 * MINUTE_MS,
      isLocked: false,
    },
    {
      name: 'over 5 minutes',
      wallMs: 5 * MINUTE_MS + 1,
      monotonicMs: 5 * MINUTE_MS + 1,
      isLocked: true,
    },
    {
      name: '6 minutes asleep',
      wallMs: 6 * MINUTE_MS,
      monotonicMs: 0,
      isLocked: true,
    },
    {
      name: 'the clock was set back',
      wallMs: -HOUR_MS,
      monotonicMs: MINUTE_MS,
      isLocked: true,
    },
  ])(
    'after $name, isLocked is $isLocked',
    async ({ wallMs, monotonicMs, isLocked }) => {
      await signInAndSetUp(services);
      await setVisibility(services, 'background');
      services.time.epochMs += wallMs;
      services.time.monotonicMs += monotonicMs;
      await setVisibility(services, 'active');

      expect(screen.queryByText(LOCK_TITLE) !== null).toBe(isLocked);
    },
  );
});

test('the app switcher shows a cover', async () => {
  await signInAndSetUp(services);
  await setVisibility(services, 'inactive');

  expect(screen.getByTestId('brand-cover')).toBeOnTheScreen();
});

test('the wrong-passcode count survives a restart', async () => {
  await signInAndSetUp(services);
  await restartApp(services);
  await enterPasscode('9051');
  await restartApp(services);
  await enterPasscode('9051');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Wrong passcode. 3 tries left.',
  );
});

test('the right passcode does not unlock if the attempt cannot be saved', async () => {
  await signInAndSetUp(services);
  await restartApp(services);
  jest
    .spyOn(services.secretStore, 'setItem')
    .mockRejectedValue(new Error('keychain failure'));
  await enterPasscode();

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('a locked app sends no heartbeat', async () => {
  await signInAndSetUp(services);
  services.backend.sendHeartbeat.mockClear();
  await restartApp(services);
  await enterPasscode('9051');

  expect(services.backend.sendHeartbeat).not.toHaveBeenCalled();
});

test('a press with no touch event, as from a screen reader, extends the session', async () => {
  await signInAndSetUp(services);
  await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE_MS));
  services.backend.sendHeartbeat.mockClear();

  await pressButton(/^Everyday Checking/);

  expect(services.backend.sendHeartbeat).toHaveBeenCalledTimes(1);
});

describe('with Face ID turned on', () => {
  const faceIdButton = { name: 'Unlock with Face ID' };

  beforeEach(async () => {
    services.biometrics.getEnrolledType.mockResolvedValue('faceId');
    await signInAndSetUp(services);
    await act(async () =>
      fireEvent(screen.getByRole('switch'), 'valueChange', true),
    );
    await pressButton('Continue');
  });

  test('three failures leave only the passcode', async () => {
    services.biometrics.verify.mockResolvedValue('failed');
    await restartApp(services);
    await pressButton(faceIdButton.name);
    await pressButton(faceIdButton.name);

    expect(services.biometrics.verify).toHaveBeenCalledTimes(3);
    expect(screen.queryByRole('button', faceIdButton)).toBeNull();
  });

  test.each(['invalidated', 'lockedOut'])(
    'the result "%s" leaves only the passcode',
    async result => {
      services.biometrics.verify.mockResolvedValue(result);
      await restartApp(services);

      expect(
        await screen.findByText(/your passcode is needed/),
      ).toBeOnTheScreen();
      expect(screen.queryByRole('button', faceIdButton)).toBeNull();
    },
  );

  test('cancelling keeps the app locked and Face ID available', async () => {
    services.biometrics.verify.mockResolvedValue('cancelled');
    await restartApp(services);

    expect(await screen.findByRole('button', faceIdButton)).toBeOnTheScreen();
  });
});

test('the footer action is disabled while a passcode is processed', async () => {
  await signInAndSetUp(services);
  await restartApp(services);
  jest
    .spyOn(services.secretStore, 'setItem')
    .mockReturnValue(new Promise(() => {}));
  for (const digit of '2580') {
    fireEvent.press(screen.getByRole('button', { name: digit }));
  }

  expect(
    screen.getByRole('button', { name: 'Forgot passcode' }),
  ).toBeDisabled();
});
