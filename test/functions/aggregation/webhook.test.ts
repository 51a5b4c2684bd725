import {
  getFunctionUrl,
  PROVIDER_URL,
} from '../../../dev/emulators/environment';
import { PROVIDER_LOGIN } from '../../../dev/logins';
import { handleWebhook } from '../../../functions/src/aggregation/webhook';
import { getBankDate } from '../../../functions/src/clock';
import { createFakeProviderControls } from '../../fakes/provider/client';
import { signWebhook } from '../../fakes/provider/webhooks';
import { signInAs } from '../../support/callers';
import { createTestContext } from '../../support/context';
import { createCustomer } from '../../support/customers';
import { readDigestRows } from '../../support/digests';
import { selectAsNew, SUMMIT } from './fixture';
import { createHistoryFixture } from './historyFixture';

const transaction = { date: '2019-12-20', description: 'METRO', amount: -2_90 };

describe('in process', () => {
  let fixture;
  beforeEach(async () => {
    fixture = await createHistoryFixture('cursor');
    await fixture.callControl('addTransaction', { transaction });
  });
  afterEach(() => fixture.deleteJobDocuments());

  test('a repeated webhook stores the row once', async () => {
    await fixture.callControl('sendWebhook');
    await fixture.callControl('sendWebhook');
    expect(await fixture.readRows()).toMatchObject([transaction]);
  });

  test('a webhook with a wrong signature starts no sync', async () => {
    const [{ connectionId }] = await fixture.readDocuments('providerLinks');
    const { rawBody } = signWebhook([{ connectionId }]);
    const { headers } = signWebhook([]);
    expect(await handleWebhook(fixture.context, { rawBody, headers })).toBe(
      401,
    );
    expect(await fixture.readRows()).toEqual([]);
  });

  test('a webhook for an unknown connection is acknowledged', async () => {
    const webhook = signWebhook([{ connectionId: 'unknown' }]);
    expect(await handleWebhook(fixture.context, webhook)).toBe(204);
  });

  test('a webhook during a sync causes another sync', async () => {
    const { provider } = fixture;
    const listTransactions = provider.listTransactions.bind(provider);
    jest.spyOn(provider, 'listTransactions').mockImplementationOnce(request =>
      listTransactions(request).finally(async () => {
        await fixture.callControl('addTransaction', { transaction });
        await fixture.callControl('sendWebhook');
      }),
    );
    await fixture.refreshLinks();
    await fixture.runJobAfter(0);
    expect(await fixture.readRows()).toHaveLength(2);
  });
});

test('without a provider, the webhook answers 404', async () => {
  expect(await handleWebhook(createTestContext(), signWebhook([]))).toBe(404);
});

describe('over HTTP', () => {
  test.each(['GET', 'POST'])('an unsigned %s is refused', async method => {
    const response = await fetch(getFunctionUrl('receiveProviderWebhook'), {
      method,
    });
    expect(response.status).toBe(401);
  });

  test("the fake provider's webhook delivers a new row", async () => {
    const { userId, call } = await signInAs(await createCustomer());
    const { linkSessionId, url } = await call('startLink', {
      mode: 'new',
      providerInstitutionId: SUMMIT,
    });
    await fetch(url, {
      method: 'POST',
      body: new URLSearchParams(PROVIDER_LOGIN),
      redirect: 'manual',
    });
    const { institutionId } = await call('completeLink', { linkSessionId });
    const { accounts } = await call('listLinkableAccounts', { institutionId });
    await call('selectAccounts', {
      institutionId,
      selections: selectAsNew(accounts),
    });

    const controls = createFakeProviderControls(PROVIDER_URL);
    const scope = {
      userId,
      providerInstitutionId: SUMMIT,
      accountName: 'Rewards Card',
    };
    const newTransaction = { ...transaction, date: getBankDate(Date.now()) };
    await controls.addTransaction({ ...scope, transaction: newTransaction });
    await controls.sendWebhook(scope);

    const [newestRow] = await readDigestRows(userId);
    expect(newestRow).toMatchObject(newTransaction);
  });
});
