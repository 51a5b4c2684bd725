import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';

const PASSCODE = '2580';

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function selectTab(name) {
  const tab = await screen.findByRole('tab', { name });
  await act(async () => fireEvent.press(tab));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function enterPasscode(passcode = PASSCODE) {
  for (const digit of passcode) {
    await pressButton(digit);
  }
}

async function openApp(services) {
  render(<App services={services} />);
  await act(async () => {});
}

export async function restartApp(services) {
  screen.unmount();
  await openApp(services);
}

export async function submitCredentials() {
  await fillField('Username', 'jordan');
  await fillField('Password', 'unchecked by the fake');
  await pressButton('Sign in');
}

export async function signInAndSetUp(services) {
  await openApp(services);
  await submitCredentials();
  await enterPasscode();
  await enterPasscode();
}

export async function setVisibility(services, visibility) {
  const [onChange] = services.lifecycle.watchVisibility.mock.lastCall;
  await act(async () => onChange(visibility));
}

export async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns the arguments of the latest `watchDocuments` call for `collection`. */
export function findListener(services, collection) {
  return services.backend.watchDocuments.mock.calls.findLast(
    ([query]) => query.collection === collection,
  );
}

export async function emitDocuments(services, collection, documents) {
  const [, onDocuments] = findListener(services, collection);
  await act(async () => onDocuments(documents));
  await advanceTimers(0);
}
