import { screen, waitFor } from '@testing-library/react-native';
import {
  buildAccount,
  buildAnnotation,
  buildDigests,
  buildRow,
} from '../fakes/documents';
import { createFakeServices } from '../fakes/services';
import {
  advanceTimers,
  emitDocuments,
  enterPasscode,
  fillField,
  pressButton,
  restartApp,
  signInAndSetUp,
} from './steps';

let services;
let setMany;

async function openTransaction() {
  await pressButton(/^Everyday Checking/);
  await pressButton(/^CAFÉ LUNA/);
  await advanceTimers(1000);
}

beforeEach(async () => {
  services = createFakeServices();
  services.backend.documents.digests = buildDigests([buildRow()]);
  services.backend.documents.annotations = [buildAnnotation({ note: 'Old' })];
  setMany = jest.spyOn(services.keyValueStore, 'setMany');
  await signInAndSetUp(services);
  await openTransaction();
});

function blockStorageWrites() {
  setMany.mockReturnValue(new Promise(() => {}));
}

/** Loses the blocked writes, as a crash would. */
async function restartAndUnlock() {
  setMany.mockRestore();
  await restartApp(services);
  await enterPasscode();
  await advanceTimers(0);
}

async function restartAndReopen() {
  await restartAndUnlock();
  await openTransaction();
}

async function saveOnAnotherPhone(note) {
  const { documents } = services.backend;
  documents.annotations = [buildAnnotation({ note })];
  await emitDocuments(services, 'annotations', documents.annotations);
}

function expectEditor(text, statusText) {
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(text);
  expect(screen.getByTestId('note-status')).toHaveTextContent(statusText);
}

function expectHomeWithoutDrafts() {
  expect(screen.getByLabelText(/^Net total/)).toBeOnTheScreen();
  expect(screen.queryByText('Finish your note')).not.toBeOnTheScreen();
}

function getServerNote() {
  return services.backend.documents.annotations[0].note;
}

describe('after a restart', () => {
  test.each([
    ['typed', 'Lunch'],
    ['cleared', ''],
    ['overlong', 'a'.repeat(523)],
  ])('a %s note comes back unsaved', async (_name, text) => {
    await fillField('Note', text);
    await restartAndReopen();

    expectEditor(text, 'Not saved yet');
  });

  test('an unsaved note has not been sent', async () => {
    await fillField('Note', 'Lunch');
    await restartAndReopen();

    expect(getServerNote()).toBe('Old');
  });

  test('a discarded note does not come back', async () => {
    await fillField('Note', 'Lunch');
    await pressButton('Back');
    await pressButton('Discard');
    await restartAndReopen();

    expectEditor('Old', 'Saved');
  });

  test('a saved note does not hide a later one', async () => {
    await fillField('Note', 'Lunch');
    await pressButton('Save note');
    await screen.findByText('Saved');
    await saveOnAnotherPhone('Dinner');
    await restartAndReopen();

    expectEditor('Dinner', 'Saved');
  });
});

describe('after a restart, Home', () => {
  test('opens the draft of a row that was withdrawn', async () => {
    await fillField('Note', 'Lunch');
    Object.assign(services.backend.documents, {
      digests: buildDigests([buildRow({ status: 'removed' })]),
      annotations: [],
    });
    await restartAndUnlock();
    await pressButton(/^Finish your note/);

    expectEditor('Lunch', 'Not saved yet');
  });

  test('stops listing a draft once it is saved', async () => {
    await fillField('Note', 'Lunch');
    await restartAndUnlock();
    await pressButton(/^Finish your note/);
    await pressButton('Save note');
    await screen.findByText('Saved');
    await pressButton('Back');

    expectHomeWithoutDrafts();
  });

  test('does not list a reverted edit', async () => {
    await fillField('Note', 'Older');
    await fillField('Note', 'Old');
    await restartAndUnlock();

    expectHomeWithoutDrafts();
  });

  test('does not list a draft that equals the saved note', async () => {
    await fillField('Note', 'Lunch');
    await saveOnAnotherPhone('Lunch');
    await restartAndUnlock();

    expectHomeWithoutDrafts();
  });

  test('does not list such a draft again when the note changes', async () => {
    await fillField('Note', 'Lunch');
    await restartAndUnlock();
    await saveOnAnotherPhone('Lunch');
    await saveOnAnotherPhone('Lunch with Sam');

    expectHomeWithoutDrafts();
  });

  test('deletes a draft of a removed account', async () => {
    await fillField('Note', 'Lunch');
    await restartAndUnlock();
    await emitDocuments(services, 'accounts', []);
    await emitDocuments(services, 'accounts', [buildAccount()]);

    expectHomeWithoutDrafts();
  });

  test('keeps a draft whose account is missing only from the cache', async () => {
    await fillField('Note', 'Lunch');
    await emitDocuments(services, 'accounts', []);
    services.backend.fetchDocuments.mockReturnValue(new Promise(() => {}));
    await restartAndUnlock();
    await emitDocuments(services, 'accounts', [buildAccount()]);

    expect(screen.getByText('Finish your note')).toBeOnTheScreen();
  });
});

describe('saving a stored draft while the queue’s write is pending', () => {
  beforeEach(async () => {
    await fillField('Note', 'Lunch');
    await advanceTimers(0);
    blockStorageWrites();
    await pressButton('Save note');
  });

  test('is confirmed at once', () => {
    expectEditor('Lunch', 'Saved on this phone');
  });

  test('loses no text in a crash', async () => {
    await restartAndReopen();

    expectEditor('Lunch', 'Not saved yet');
  });
});

test('saving is not confirmed while the text is stored nowhere', async () => {
  blockStorageWrites();
  await fillField('Note', 'Lunch');
  await pressButton('Save note');

  expectEditor('Lunch', 'Not saved yet');
});

test('two notes saved in a row do not conflict', async () => {
  await fillField('Note', 'Lunch');
  await pressButton('Save note');
  await fillField('Note', 'Lunch with Sam');
  await pressButton('Save note');

  await waitFor(() => expect(getServerNote()).toBe('Lunch with Sam'));
});

test('a note that is sent before the first read returns stays on screen', async () => {
  services.backend.fetchDocuments.mockReturnValue(new Promise(() => {}));
  await restartAndReopen();
  await fillField('Note', 'Lunch');
  await pressButton('Save note');
  await screen.findByText('Saved');

  expectEditor('Lunch', 'Saved');
});

test('of two refused versions of a note, only the later is offered', async () => {
  services.backend.documents.annotations = [
    buildAnnotation({ note: 'Dinner' }),
  ];
  await fillField('Note', 'Lunch');
  await pressButton('Save note');
  await fillField('Note', 'Lunch with Sam');
  await pressButton('Save note');
  await screen.findByText('Lunch with Sam');

  expect(screen.getAllByText('A note wasn’t saved')).toHaveLength(1);
});

test('a conflict loads a note that the listener missed', async () => {
  services.backend.documents.annotations = [
    buildAnnotation({ note: 'Dinner' }),
  ];
  await fillField('Note', 'Lunch');
  await pressButton('Save note');

  expect(await screen.findByText('Saved note: Dinner')).toBeOnTheScreen();
});

test('a reverted edit shows another phone’s note', async () => {
  await fillField('Note', 'Older');
  await fillField('Note', 'Old ');
  await saveOnAnotherPhone('Dinner');

  expectEditor('Dinner', 'Saved');
});

describe('a note that another phone saves during an edit', () => {
  beforeEach(async () => {
    await fillField('Note', 'Lunch');
    await saveOnAnotherPhone('Dinner');
    await pressButton('Save note');
    await screen.findByText('A note wasn’t saved');
  });

  test('stays on the server', () => {
    expect(getServerNote()).toBe('Dinner');
  });

  test('can be edited without losing the refused text', async () => {
    await fillField('Note', 'Dinner at eight');
    await pressButton('Save note');
    await screen.findByText('Saved');

    expect(screen.getByText('Lunch')).toBeOnTheScreen();
  });

  test('is replaced by Retry', async () => {
    await pressButton('Retry');

    await waitFor(() => expect(getServerNote()).toBe('Lunch'));
  });
});
