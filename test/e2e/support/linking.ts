// Links Summit Card through the server, without the app.
import { PROVIDER_URL } from '../../../dev/emulators/environment';
import { PROVIDER_LOGIN } from '../../../dev/logins';
import { createFakeProviderControls } from '../../fakes/provider/client';
import { signInAs } from '../../support/callers';
import { getDateInDays } from './money';

const provider = createFakeProviderControls(PROVIDER_URL);
const providerInstitutionId = 'summit-card';

/** Replaces the provider's history with one purchase of `amount`. */
export function setOnlyPurchase({ userId }, amount) {
  return provider.replaceTransactions({
    userId,
    providerInstitutionId,
    accountName: 'Rewards Card',
    transactions: [
      {
        id: `purchase${amount}`,
        date: getDateInDays(-1),
        description: 'Corner Bistro',
        amount,
        isPending: false,
      },
    ],
  });
}

/** Stops before the choice of accounts. Returns the institution's id. */
export async function connectInstitution(customer) {
  const caller = await signInAs(customer);
  // Importing the default history would be slow.
  await setOnlyPurchase(customer, -12_00);
  const { linkSessionId, url } = await caller.call('startLink', {
    mode: 'new',
    providerInstitutionId,
  });
  await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(PROVIDER_LOGIN),
  });
  return (await caller.call('completeLink', { linkSessionId })).institutionId;
}

export async function linkAccount(customer) {
  const institutionId = await connectInstitution(customer);
  const caller = await signInAs(customer);
  const { accounts } = await caller.call('listLinkableAccounts', {
    institutionId,
  });
  const [{ providerAccountId }] = accounts;
  await caller.call('selectAccounts', {
    institutionId,
    selections: [{ providerAccountId, matchedAccountId: null }],
  });
}

export async function expireProviderLogin(customer) {
  const caller = await signInAs(customer);
  await provider.setFailure({
    userId: customer.userId,
    providerInstitutionId,
    failure: 'loginRequired',
  });
  await caller.call('refreshInstitutions', {});
}
