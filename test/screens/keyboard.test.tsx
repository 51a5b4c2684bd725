import { Keyboard } from 'react-native';
import { MINUTE_MS } from '../../domain/time';
import { buildAccount } from '../fakes/documents';
import { createFakeServices } from '../fakes/services';
import { fillField, pressButton, setVisibility, signInAndSetUp } from './steps';

const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
let services;

beforeEach(async () => {
  services = createFakeServices();
  services.backend.documents.accounts.push(
    buildAccount({ id: 'savings', name: 'Savings', type: 'savings' }),
  );
  await signInAndSetUp(services);
  await pressButton('Transfer');
  await fillField('Amount', '25');
  dismissKeyboard.mockClear();
});

test('locking dismisses the keyboard', async () => {
  await setVisibility(services, 'background');
  services.time.epochMs += 6 * MINUTE_MS;
  await setVisibility(services, 'active');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('opening a picker dismisses the keyboard', async () => {
  await pressButton(/^From/);

  expect(dismissKeyboard).toHaveBeenCalled();
});
