import groupBy from 'lodash/groupBy';
import { EMPTY_ANNOTATION } from '../../domain/history/annotations';
import { encodeDigestRows } from '../../domain/history/digest';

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

export function buildRow(overrides = {}) {
  return {
    id: 'cafe',
    accountId: 'checking',
    date: '2027-01-05',
    description: 'CAFÉ LUNA',
    amount: -48_00,
    status: 'posted',
    kind: 'other',
    ...overrides,
  };
}

export function buildAnnotation(overrides = {}) {
  return {
    ...EMPTY_ANNOTATION,
    id: 'cafe',
    userId: USER_ID,
    accountId: 'checking',
    editIds: [],
    updatedAt: 0,
    ...overrides,
  };
}

export function buildNotice(overrides = {}) {
  return {
    id: 'notice',
    userId: USER_ID,
    title: 'Reconnect Summit Card',
    body: 'Summit Card needs you to sign in again.',
    target: { type: 'institution', id: 'summit' },
    createdAt: Date.parse('2027-01-08T14:00:00Z'),
    channel: 'push',
    isPushShown: false,
    isSeen: false,
    ...overrides,
  };
}

/** Returns one digest per account and month. `rows` must be newest first. */
export function buildDigests(rows) {
  const groups = groupBy(
    rows,
    row => `${row.accountId}_${row.date.slice(0, 7)}`,
  );
  return Object.entries(groups).map(([id, groupRows]) => ({
    id,
    userId: USER_ID,
    accountId: groupRows[0].accountId,
    month: id.slice(-7),
    partIndex: 0,
    rows: encodeDigestRows(groupRows),
  }));
}
