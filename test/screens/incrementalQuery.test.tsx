import { renderHook, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';
import { SECOND_MS } from '../../domain/time';
import { useRefetchOnAccountRemoval } from '../../src/hooks/accounts/useRefetchOnAccountRemoval';
import { NoResponseError } from '../../src/services/backend';
import {
  useAnnotationsQuery,
  useUpdateAnnotation,
} from '../../src/store/queries/annotations';
import { buildAccount, buildAnnotation } from '../fakes/documents';
import { createFakeServices } from '../fakes/services';
import { createSessionWrapper } from './sessionWrapper';
import { advanceTimers, emitDocuments, findListener } from './steps';

let services;

beforeEach(() => {
  services = createFakeServices();
  services.backend.fetchDocumentsInBulk = jest.fn(
    services.backend.fetchDocuments,
  );
});

/** Their `updatedAt` values count up from 1. */
function buildAnnotations(count) {
  return range(1, count + 1).map(updatedAt =>
    buildAnnotation({ id: `row-${updatedAt}`, updatedAt }),
  );
}

async function renderQuery(annotations) {
  services.backend.documents.annotations = annotations;
  const { result } = renderHook(
    () => {
      useRefetchOnAccountRemoval();
      return {
        ...useAnnotationsQuery(),
        updateAnnotation: useUpdateAnnotation(),
      };
    },
    { wrapper: await createSessionWrapper(services) },
  );
  await advanceTimers(0);
  return result;
}

test.each([
  [0, 0],
  [10, 0],
  [25, 15],
])(
  'with %i documents, listens to those updated after %i',
  async (count, expected) => {
    await renderQuery(buildAnnotations(count));

    const [query] = findListener(services, 'annotations');
    expect(query.filters).toEqual([['updatedAt', '>', expected]]);
  },
);

test('the cursor ignores timestamps in the future', async () => {
  services.time.epochMs = 20;
  await renderQuery(buildAnnotations(50));

  const [query] = findListener(services, 'annotations');
  expect(query.filters).toEqual([['updatedAt', '>', 10]]);
});

test('merges the listener’s documents into the bulk read', async () => {
  const [first, second, third] = buildAnnotations(3);
  const changed = { ...first, note: 'Lunch' };
  const result = await renderQuery([first, second]);
  await emitDocuments(services, 'annotations', [third, changed]);

  expect(result.current.data).toEqual([changed, second, third]);
});

test('keeps the identity of an unchanged document', async () => {
  const [first, second] = buildAnnotations(2);
  const result = await renderQuery([first, second]);
  const expected = result.current.data[1];
  await emitDocuments(services, 'annotations', [
    second,
    { ...first, note: 'Lunch' },
  ]);

  expect(result.current.data[1]).toBe(expected);
});

test('retries a failed bulk read', async () => {
  services.backend.fetchDocumentsInBulk.mockRejectedValueOnce(
    new NoResponseError('annotations'),
  );
  const result = await renderQuery(buildAnnotations(1));
  expect(result.current.data).toBeUndefined();
  await advanceTimers(10 * SECOND_MS);

  expect(result.current.data).toHaveLength(1);
});

test('does not repeat a successful bulk read', async () => {
  await renderQuery(buildAnnotations(1));
  await emitDocuments(services, 'accounts', [
    buildAccount({ currentBalance: 0 }),
  ]);
  await advanceTimers(60 * SECOND_MS);

  expect(services.backend.fetchDocumentsInBulk).toHaveBeenCalledTimes(1);
});

test('opens a new listener after a refetch', async () => {
  const result = await renderQuery(buildAnnotations(1));
  const initialListener = findListener(services, 'annotations');
  result.current.refetch();
  await advanceTimers(0);

  expect(findListener(services, 'annotations')).not.toBe(initialListener);
});

test('drops the documents of a removed account', async () => {
  const result = await renderQuery(buildAnnotations(1));
  services.backend.documents.annotations = [];
  await emitDocuments(services, 'accounts', []);

  await waitFor(() => expect(result.current.data).toEqual([]));
});

test('retries a failed read after an account is removed', async () => {
  const result = await renderQuery(buildAnnotations(1));
  services.backend.documents.annotations = [];
  services.backend.fetchDocumentsInBulk.mockRejectedValueOnce(
    new NoResponseError('annotations'),
  );
  await emitDocuments(services, 'accounts', []);
  await emitDocuments(services, 'annotations', []);
  await advanceTimers(10 * SECOND_MS);

  expect(result.current.data).toEqual([]);
});

test('a slow bulk read does not undo a later write', async () => {
  const annotations = buildAnnotations(1);
  const result = await renderQuery(annotations);
  services.backend.fetchDocumentsInBulk.mockReturnValueOnce(
    new Promise(resolve => setTimeout(resolve, SECOND_MS, annotations)),
  );
  result.current.refetch();
  result.current.updateAnnotation({ transactionId: 'row-1' }, annotation => ({
    ...annotation,
    note: 'Lunch',
  }));
  await advanceTimers(SECOND_MS);

  expect(result.current.data).toMatchObject([{ note: 'Lunch' }]);
});
