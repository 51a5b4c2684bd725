export const USER_ID = 'customer-1';

export function buildInstitution(overrides = {}) {
  return {
    id: 'own-bank',
    userId: USER_ID,
    name: 'Tributary Bank',
    source: 'own',
    providerInstitutionId: null,
    linkStatus: 'active',
    syncFailure: null,
    needsAccountSelection: false,
    lastSyncAt: 0,
    createdAt: 0,
    ...overrides,
  };
}

export function buildAccount(overrides = {}) {
  return {
    id: 'checking',
    userId: USER_ID,
    institutionId: 'own-bank',
    source: 'own',
    name: 'Everyday Checking',
    type: 'checking',
    mask: '4821',
    currency: 'USD',
    availableBalance: 500_00,
    currentBalance: 500_00,
    balanceUpdatedAt: 0,
    balanceVersion: 1,
    isUnreported: false,
    ...overrides,
  };
}
