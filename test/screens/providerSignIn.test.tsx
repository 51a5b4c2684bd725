import { act, screen } from '@testing-library/react-native';
import { LINK_REDIRECT_URL } from '../../domain/callables/linking';
import { Refusal } from '../../domain/refusals';
import { NoResponseError } from '../../src/services/backend';
import { createFakeServices } from '../fakes/services';
import { advanceTimers, pressButton, signInAndSetUp } from './steps';

let services, handlers;

beforeEach(() => {
  services = createFakeServices();
  services.ProviderWebView = jest.fn(() => null);
  ({ handlers } = services.backend);
  handlers.searchInstitutions = async () => ({
    institutions: [{ providerInstitutionId: 'summit', name: 'Summit Card' }],
  });
  handlers.startLink = jest.fn(async () => ({
    linkSessionId: 'link-session',
    url: 'https://provider.example/link',
  }));
  handlers.completeLink = jest.fn();
});

async function failCompletion(error) {
  handlers.completeLink.mockRejectedValue(error);
  await signInAndSetUp(services);
  await pressButton('Link account');
  await pressButton('Summit Card');
  await advanceTimers(0);
  const [{ onShouldLoad }] = services.ProviderWebView.mock.lastCall;
  await act(async () => onShouldLoad(LINK_REDIRECT_URL));
  await advanceTimers(0);
}

test('a failed completion is shown with its reason', async () => {
  await failCompletion(new Refusal('linkExpired', 'The page expired.'));

  expect(screen.getByText('We couldn’t finish linking')).toBeOnTheScreen();
  expect(screen.getByText('The page expired.')).toBeOnTheScreen();
});

test.each(['linkExpired', 'reconnectRequired', 'notFound'])(
  'a retry after %s starts a new link session',
  async code => {
    await failCompletion(new Refusal(code, 'Refused.'));
    await pressButton('Try again');

    expect(handlers.startLink).toHaveBeenCalledTimes(2);
    expect(handlers.completeLink).toHaveBeenCalledTimes(1);
  },
);

test.each([
  ['no response', new NoResponseError('completeLink')],
  ['providerUnavailable', new Refusal('providerUnavailable', 'Busy.')],
])('a retry after %s repeats the completion', async (_cause, error) => {
  await failCompletion(error);
  await pressButton('Try again');

  expect(handlers.startLink).toHaveBeenCalledTimes(1);
  expect(handlers.completeLink).toHaveBeenCalledTimes(2);
});
