import { act, screen, waitFor } from '@testing-library/react-native';
import { buildAnnotation, buildDigests, buildRow } from '../fakes/documents';
import { createFakeServices } from '../fakes/services';
import {
  advanceTimers,
  fillField,
  pressButton,
  restartApp,
  signInAndSetUp,
} from './steps';

let services;
let setMany;

beforeEach(async () => {
  services = createFakeServices();
  services.backend.documents.digests = buildDigests([buildRow()]);
  setMany = jest.spyOn(services.keyValueStore, 'setMany');
  await signInAndSetUp(services);
  await pressButton(/^Everyday Checking/);
  await pressButton(/^CAFÉ LUNA/);
});

function blockStorageWrites() {
  setMany.mockReturnValue(new Promise(() => {}));
}

/** Restarts with no move to the background, and drops the blocked writes. */
async function crashApp() {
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

test('the last text within the limit is sent after a crash', async () => {
  await fillField('Note', 'a'.repeat(500));
  await fillField('Note', 'a'.repeat(501));
  await crashApp();

  await expectServerNote('a'.repeat(500));
});

test('a reverted edit gives way to another phone’s note', async () => {
  await fillField('Note', 'x');
  await fillField('Note', '');
  const [, onDocuments] = services.backend.watchDocuments.mock.calls.find(
    ([query]) => query.collection === 'annotations',
  );

  await act(async () => onDocuments([buildAnnotation({ note: 'Dinner' })]));
  await advanceTimers(0);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dinner');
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

test.each(['Lunch', 'Lunch with Sam'])(
  'saving "%s" is not confirmed while a draft write is pending',
  async note => {
    await fillField('Note', 'Lunch');
    blockStorageWrites();
    await fillField('Note', 'Lunch with');
    await fillField('Note', note);
    await pressButton('Save note');

    expect(screen.queryByTestId('note-status')).toBeNull();
  },
);
