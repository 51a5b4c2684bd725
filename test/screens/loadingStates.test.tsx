import { act, screen, waitFor } from '@testing-library/react-native';
import { EMPTY_ANNOTATION } from '../../domain/history/annotations';
import {
  buildDigests,
  buildNotice,
  buildRow,
  USER_ID,
} from '../fakes/documents';
import { createFakeServices } from '../fakes/services';
import { pressButton, signInAndSetUp } from './steps';

let services;

beforeEach(() => {
  services = createFakeServices();
});

/** Makes the query for all of `collection` never settle. */
function blockCollectionQuery(collection) {
  const { fetchDocuments } = services.backend;
  const readDocuments = fetchDocuments.getMockImplementation();
  fetchDocuments.mockImplementation(query =>
    query.collection === collection && !query.filters
      ? new Promise(() => {})
      : readDocuments(query),
  );
}

describe('while photo records load', () => {
  beforeEach(async () => {
    const owner = { userId: USER_ID, accountId: 'checking' };
    const storageKey = await services.mediaStore.put(
      Uint8Array.of(1),
      'receipt',
    );
    Object.assign(services.backend.documents, {
      digests: buildDigests([buildRow({ id: 'cafe' })]),
      annotations: [
        {
          ...EMPTY_ANNOTATION,
          ...owner,
          id: 'cafe',
          photoIds: ['photo'],
          editIds: [],
          updatedAt: 0,
        },
      ],
      photos: [
        {
          ...owner,
          id: 'photo',
          transactionId: 'cafe',
          storageKey,
          kind: 'receipt',
          createdAt: 0,
        },
      ],
    });
    blockCollectionQuery('photos');
    await signInAndSetUp(services);
    await pressButton(/^Everyday Checking/);
    await pressButton(/^CAFÉ LUNA/);
    await pressButton('Photo 1');
  });

  test('a photo is shown as loading', () => {
    expect(screen.queryByText('Photo unavailable')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('deleting a photo deletes its media', async () => {
    await pressButton('Delete photo');
    await pressButton('Delete');

    await waitFor(() => expect(services.mediaStore.values.size).toBe(0));
  });
});

describe('an institution opened from a notification', () => {
  async function openInstitution() {
    services.backend.documents.notices = [
      buildNotice({ createdAt: 0, isPushShown: true }),
    ];
    const watchTaps = jest.spyOn(services.notifier, 'watchTaps');
    await signInAndSetUp(services);
    const [onTap] = watchTaps.mock.lastCall;
    await act(async () => onTap('notice'));
    await screen.findByText('Institution');
  }

  test('is shown as loading until the accounts load', async () => {
    blockCollectionQuery('accounts');
    await openInstitution();

    expect(screen.queryByText('No longer linked')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('is shown as removed if the loaded portfolio lacks it', async () => {
    await openInstitution();

    expect(await screen.findByText('No longer linked')).toBeOnTheScreen();
  });
});
