import { test as baseTest, expect } from '@playwright/test';
import type { BankClient } from '../../../dev/bankClient';
import { PROVIDER_URL } from '../../../dev/emulators/environment';
import { createFakeProviderControls } from '../../fakes/provider/client';
import type { FakeProviderControls } from '../../fakes/provider/controls';
import { bank } from '../../support/callers';
import { createCustomerWithAccounts } from './customer';
import { createDevice } from './device';
import { trackListenChannels } from './listenChannels';

interface Fixtures {
  bank: BankClient;
  provider: FakeProviderControls;
  customer: Awaited<ReturnType<typeof createCustomerWithAccounts>>;
  device: ReturnType<typeof createDevice>;
}

export const test = baseTest.extend<Fixtures>({
  bank,
  provider: createFakeProviderControls(PROVIDER_URL),

  customer: async ({}, provide) => {
    await provide(await createCustomerWithAccounts());
  },

  device: async ({ page }, provide) => {
    await provide(createDevice(page));
  },

  context: async ({ context }, provide) => {
    const uncaughtErrors: Error[] = [];
    context.on('weberror', webError => uncaughtErrors.push(webError.error()));
    const terminateChannels = trackListenChannels(context);
    await provide(context);
    // Offline, the pages cannot open new channels.
    await context.setOffline(true);
    await terminateChannels();
    expect(uncaughtErrors, 'uncaught page errors').toEqual([]);
  },
});

export { expect };
