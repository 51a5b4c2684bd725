import { screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../domain/refusals';
import { NoResponseError } from '../../src/services/backend';
import { buildDigests, buildRow } from '../fakes/documents';
import { createFakeServices } from '../fakes/services';
import { advanceTimers, fillField, pressButton, signInAndSetUp } from './steps';

const FORBIDDEN = new Refusal('forbidden', 'Refused by the rules.');
let services;
let backend;

beforeEach(async () => {
  services = createFakeServices();
  backend = services.backend;
  backend.documents.digests = buildDigests([buildRow()]);
  await signInAndSetUp(services);
  await pressButton(/^Everyday Checking/);
  await pressButton(/^CAFÉ LUNA/);
});

async function saveNote(note) {
  await fillField('Note', note);
  await pressButton('Save note');
  await waitFor(() => expect(backend.runTransaction).toHaveBeenCalled());
}

describe('a note', () => {
  test('of 500 emoji is saved', async () => {
    await saveNote('🍕'.repeat(500));

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });

  test('past the limit says how much to remove', async () => {
    await fillField('Note', 'a'.repeat(503));

    expect(screen.getByRole('alert')).toHaveTextContent(/Remove 3 characters/);
  });

  test('is sent again after a lost request', async () => {
    backend.runTransaction.mockRejectedValueOnce(
      new NoResponseError('runTransaction'),
    );
    await saveNote('Lunch');

    expect(
      await screen.findByText('Saved', {}, { timeout: 10_000 }),
    ).toBeOnTheScreen();
  });

  test('that is refused under a live session can be retried', async () => {
    backend.runTransaction.mockRejectedValueOnce(FORBIDDEN);
    await saveNote('Lunch');
    await pressButton('Retry');

    await waitFor(() =>
      expect(backend.documents.annotations).toMatchObject([{ note: 'Lunch' }]),
    );
  });

  test('that is refused because the session ended stays queued', async () => {
    backend.runTransaction.mockRejectedValue(FORBIDDEN);
    backend.fetchDocuments.mockRejectedValue(FORBIDDEN);
    await saveNote('Lunch');
    await advanceTimers(1000);

    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
    expect(screen.queryByText('A note wasn’t saved')).toBeNull();
  });

  test('keeps its text when the disk is full', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest
      .spyOn(services.keyValueStore, 'setMany')
      .mockRejectedValue(new Error('disk full'));
    await fillField('Note', 'Lunch');
    await pressButton('Save note');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Lunch');
  });
});

describe('with ten tags on the server', () => {
  async function addTags(text) {
    await fillField('Add a tag', text);
    await pressButton('Add tag');
  }

  function expectServerTags(letters) {
    return waitFor(
      () =>
        expect(backend.documents.annotations).toMatchObject([
          { tags: [...letters] },
        ]),
      { timeout: 10_000 },
    );
  }

  beforeEach(async () => {
    await addTags('a,b,c,d,e,f,g,h,i,j');
    await expectServerTags('abcdefghij');
  });

  test('a removed tag leaves the server', async () => {
    await pressButton('Remove a');

    await expectServerTags('bcdefghij');
  });

  test('queued edits that stay within the limit are all accepted', async () => {
    await pressButton('Remove a');
    await addTags('x');
    await pressButton('Remove b');
    await addTags('a');

    await expectServerTags('cdefghijxa');
  });
});
