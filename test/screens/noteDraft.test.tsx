import { screen, waitFor } from '@testing-library/react-native';
import { buildDigests, buildRow } from '../fakes/documents';
import { createFakeServices } from '../fakes/services';
import {
  advanceTimers,
  fillField,
  pressButton,
  restartApp,
  signInAndSetUp,
} from './steps';

let services;

beforeEach(async () => {
  services = createFakeServices();
  services.backend.documents.digests = buildDigests([buildRow()]);
  await signInAndSetUp(services);
  await pressButton(/^Everyday Checking/);
  await pressButton(/^CAFÉ LUNA/);
});

function blockStorageWrites() {
  return jest
    .spyOn(services.keyValueStore, 'setMany')
    .mockReturnValue(new Promise(() => {}));
}

/** Restarts the app without letting it finish a write. */
async function crashApp() {
  const setMany = blockStorageWrites();
  screen.update(<></>);
  await advanceTimers(0);
  setMany.mockRestore();
  await restartApp(services);
}

function expectServerNote(note) {
  return waitFor(() =>
    expect(services.backend.documents.annotations).toMatchObject([
      { note, editIds: [expect.any(String)] },
    ]),
  );
}

test('a typed note is not sent while its editor is open', async () => {
  await fillField('Note', 'Lunch');
  await advanceTimers(1000);

  expect(services.backend.runTransaction).not.toHaveBeenCalled();
});

test('a typed note is sent after a crash', async () => {
  await fillField('Note', 'Lunch');
  await crashApp();

  await expectServerNote('Lunch');
});

test('a discarded note is not sent after a crash', async () => {
  await fillField('Note', 'Lunch');
  await pressButton('Back');
  await pressButton('Discard');
  await crashApp();
  await advanceTimers(1000);

  expect(services.backend.runTransaction).not.toHaveBeenCalled();
});

test('a sent note is not sent again after a crash', async () => {
  await fillField('Note', 'Lunch');
  await pressButton('Save note');
  await screen.findByText('Saved');
  await crashApp();
  await advanceTimers(1000);

  expect(services.backend.runTransaction).toHaveBeenCalledTimes(1);
});

describe('saving a stored draft while the queue’s write is pending', () => {
  beforeEach(async () => {
    await fillField('Note', 'Lunch');
    blockStorageWrites();
    await pressButton('Save note');
  });

  test('is confirmed at once', () => {
    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
  });

  test('survives a crash', async () => {
    await crashApp();

    await expectServerNote('Lunch');
  });
});

test('saving is not confirmed while the latest text is not stored', async () => {
  await fillField('Note', 'Lunch');
  blockStorageWrites();
  await fillField('Note', 'Lunch with Sam');
  await pressButton('Save note');

  expect(screen.queryByTestId('note-status')).toBeNull();
});
