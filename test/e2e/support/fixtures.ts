import { test as baseTest, expect } from '@playwright/test';
import type { BankClient } from '../../../dev/bankClient';
import { PROVIDER_URL } from '../../../dev/emulators/environment';
import { createFakeProviderControls } from '../../fakes/provider/client';
import type { FakeProviderControls } from '../../fakes/provider/controls';
import { bank } from '../../support/callers';
import { closeListeners } from './closeListeners';
import { createCustomerWithAccounts } from './customer';
import { createDevice } from './device';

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

  page: async ({ page }, provide) => {
    await provide(page);
    await closeListeners(page);
  },

  context: async ({ context }, provide) => {
    const uncaughtErrors: Error[] = [];
    context.on('weberror', webError => uncaughtErrors.push(webError.error()));
    await provide(context);
    expect(uncaughtErrors, 'uncaught page errors').toEqual([]);
  },
});

export { expect };
