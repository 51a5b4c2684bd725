import { PROVIDER_URL } from '../../../dev/emulators/environment';
import { PROVIDER_LOGIN } from '../../../dev/logins';
import { LINK_REDIRECT_URL } from '../../../domain/callables/linking';
import { createFakeProviderControls } from '../../fakes/provider/client';
import { signInAs } from '../../support/callers';
import { createCustomer } from '../../support/customers';
import { SUMMIT } from './fixture';

const controls = createFakeProviderControls(PROVIDER_URL);

let customer, linkSessionId, url;
beforeAll(async () => {
  customer = await signInAs(await createCustomer());
});
beforeEach(async () => {
  ({ linkSessionId, url } = await customer.call('startLink', {
    mode: 'new',
    providerInstitutionId: SUMMIT,
  }));
});

async function submitLogin(login) {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(login),
  });
  return response.text();
}

function completeLink() {
  return customer.call('completeLink', { linkSessionId });
}

test('a correct login leads to the institution’s accounts', async () => {
  expect(await submitLogin(PROVIDER_LOGIN)).toContain(LINK_REDIRECT_URL);
  const { institutionId } = await completeLink();
  expect(
    await customer.call('listLinkableAccounts', { institutionId }),
  ).toMatchObject({
    accounts: [
      { mask: '7710', currentBalance: -124_567, availableBalance: 875_433 },
    ],
  });
});

test('an incorrect login leaves the link incomplete', async () => {
  expect(await submitLogin({ ...PROVIDER_LOGIN, password: 'x' })).toContain(
    'Incorrect username or password',
  );
  await expect(completeLink()).rejects.toMatchObject({
    code: 'linkIncomplete',
  });
});

test('the page escapes the typed username', async () => {
  expect(await submitLogin({ username: '"<b>', password: 'x' })).toContain(
    'value="&quot;&lt;b&gt;"',
  );
});

test('an expired page accepts no login', async () => {
  await controls.expireLinkPages({ userId: customer.userId });
  expect(await submitLogin(PROVIDER_LOGIN)).toContain('This page has expired');
  await expect(completeLink()).rejects.toMatchObject({ code: 'linkExpired' });
});
