import { screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../domain/refusals';
import { NoResponseError } from '../../src/services/backend';
import { buildDigests, buildRow } from '../fakes/documents';
import { createFakeServices } from '../fakes/services';
import {
  enterPasscode,
  pressButton,
  restartApp,
  signInAndSetUp,
} from './steps';

const FORBIDDEN = new Refusal('forbidden', 'Refused by the rules.');
let services;
let backend;

async function openTransaction() {
  await pressButton(/^Everyday Checking/);
  await pressButton(/^CAFÉ LUNA/);
}

beforeEach(async () => {
  services = createFakeServices();
  backend = services.backend;
  backend.documents.digests = buildDigests([buildRow()]);
  await signInAndSetUp(services);
  await openTransaction();
});

test('a photo that cannot be fetched says so', async () => {
  await pressButton('Choose photo');
  await screen.findByText('1 of 5');
  services.mediaStore.values.clear();
  await restartApp(services);
  await enterPasscode();
  await openTransaction();

  expect(await screen.findByText('Photo unavailable')).toBeOnTheScreen();
});

test('a sixth photo is not offered', async () => {
  for (let photoCount = 1; photoCount <= 5; photoCount++) {
    await pressButton('Choose photo');
    await screen.findByText(`${photoCount} of 5`);
  }

  expect(
    screen.queryByRole('button', { name: /^(Take|Choose) photo$/ }),
  ).toBeNull();
});

describe('a failed attach', () => {
  test('deletes the media when the record is refused', async () => {
    backend.runTransaction.mockRejectedValueOnce(FORBIDDEN);
    await pressButton('Choose photo');
    await screen.findByText(FORBIDDEN.message);

    expect(services.mediaStore.values.size).toBe(0);
  });

  test('deletes the media on the next start when the request was lost', async () => {
    backend.runTransaction.mockRejectedValueOnce(
      new NoResponseError('runTransaction'),
    );
    await pressButton('Choose photo');
    await screen.findByRole('alert');
    expect(services.mediaStore.values.size).toBe(1);
    await restartApp(services);

    await waitFor(() => expect(services.mediaStore.values.size).toBe(0));
  });
});
