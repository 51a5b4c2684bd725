import { act, screen } from '@testing-library/react-native';
import { MEDIA_STORE_TIMEOUT_MS } from '../../src/services/mediaStoreTimeout';
import { USER_ID } from '../fakes/documents';
import { createFakeServices } from '../fakes/services';
import { advanceTimers, pressButton, selectTab, signInAndSetUp } from './steps';

let services;

beforeEach(async () => {
  services = createFakeServices();
  services.PdfView = jest.fn(() => null);
  services.backend.handlers.getStatementPdf = jest.fn(async () => ({
    pdfBase64: 'JVBERg==',
  }));
  services.backend.documents.statements = [
    {
      id: 'december',
      userId: USER_ID,
      accountId: 'checking',
      month: '2026-12',
      openingBalance: 0,
      closingBalance: 500_00,
    },
  ];
  await signInAndSetUp(services);
  await selectTab('More');
  await pressButton(/^Statements/);
  await pressButton(/^December 2026/);
  await advanceTimers(0);
});

test('a statement that cannot be rendered can still be shared', async () => {
  const [{ onError }] = services.PdfView.mock.lastCall;
  await act(async () => onError());

  expect(screen.getByText('We couldn’t show this statement')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save or share' })).toBeEnabled();
});

test('a statement is downloaded again if reading its copy times out', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  services.mediaStore.get = () => new Promise(() => {});
  await pressButton('Back');
  await advanceTimers(0);
  await pressButton(/^December 2026/);
  await advanceTimers(MEDIA_STORE_TIMEOUT_MS);

  expect(services.backend.handlers.getStatementPdf).toHaveBeenCalledTimes(2);
});
