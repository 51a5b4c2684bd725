import fc from 'fast-check';
import { includesAllAccounts, matchAccounts } from './matchAccounts';

const checking = { type: 'checking', mask: '1111', name: 'Checking' };
const savings = { type: 'savings', mask: '2222', name: 'Savings' };

describe('matchAccounts', () => {
  test('prefers a provider id to equal attributes', () => {
    const result = matchAccounts(
      [{ ...checking, id: 'a' }],
      [
        { ...checking, name: 'Renamed', providerAccountId: 'old' },
        { ...checking, providerAccountId: 'new' },
      ],
      { a: 'old' },
    );
    expect(result).toEqual({
      providerAccountIds: { a: 'old' },
      isAmbiguous: false,
    });
  });

  test('matches unique attributes, ignoring case and spacing', () => {
    const result = matchAccounts(
      [{ ...checking, id: 'a' }],
      [{ ...checking, name: ' CHECKING ', providerAccountId: 'new' }],
      { a: 'old' },
    );
    expect(result).toEqual({
      providerAccountIds: { a: 'new' },
      isAmbiguous: false,
    });
  });

  test.each([{ type: 'savings' }, { mask: '9999' }])(
    'does not match an account that differs by %o',
    difference => {
      const result = matchAccounts(
        [{ ...checking, id: 'a' }],
        [{ ...checking, ...difference, providerAccountId: 'new' }],
        { a: 'old' },
      );
      expect(result).toEqual({
        providerAccountIds: { a: 'old' },
        isAmbiguous: false,
      });
    },
  );

  test('is ambiguous when only the name differs', () => {
    const result = matchAccounts(
      [{ ...checking, id: 'a' }],
      [{ ...checking, name: 'Total Checking', providerAccountId: 'new' }],
      { a: 'old' },
    );
    expect(result).toEqual({
      providerAccountIds: { a: 'old' },
      isAmbiguous: true,
    });
  });

  test('is not ambiguous when another account takes the only candidate', () => {
    const result = matchAccounts(
      [
        { ...checking, name: 'Closed', id: 'a' },
        { ...checking, id: 'b' },
      ],
      [{ ...checking, providerAccountId: 'new' }],
      { a: 'old-1', b: 'old-2' },
    );
    expect(result.isAmbiguous).toBe(false);
  });

  test('is ambiguous when two reported accounts have equal attributes', () => {
    const result = matchAccounts(
      [{ ...checking, id: 'a' }],
      [
        { ...checking, providerAccountId: 'new-1' },
        { ...checking, providerAccountId: 'new-2' },
      ],
      { a: 'old' },
    );
    expect(result).toEqual({
      providerAccountIds: { a: 'old' },
      isAmbiguous: true,
    });
  });

  test('is ambiguous when two linked accounts have equal attributes', () => {
    const providerAccountIds = { a: 'old-1', b: 'old-2' };
    const result = matchAccounts(
      [
        { ...checking, id: 'a' },
        { ...checking, id: 'b' },
      ],
      [{ ...checking, providerAccountId: 'new' }],
      providerAccountIds,
    );
    expect(result).toEqual({ providerAccountIds, isAmbiguous: true });
  });

  test('never gives two linked accounts the same provider id', () => {
    const accountsArbitrary = fc.uniqueArray(
      fc.record({
        type: fc.constantFrom('checking', 'savings'),
        mask: fc.constantFrom('1111', null),
        name: fc.constant('Account'),
        providerAccountId: fc.constantFrom(...'abcdefgh'),
      }),
      { selector: account => account.providerAccountId },
    );
    fc.assert(
      fc.property(
        accountsArbitrary,
        accountsArbitrary,
        (previous, reported) => {
          const linked = previous.map((account, index) => ({
            ...account,
            id: `id-${index}`,
          }));
          const { providerAccountIds } = matchAccounts(
            linked,
            reported,
            Object.fromEntries(
              linked.map(account => [account.id, account.providerAccountId]),
            ),
          );
          expect(new Set(Object.values(providerAccountIds)).size).toBe(
            linked.length,
          );
        },
      ),
      { seed: 1 },
    );
  });
});

describe('includesAllAccounts', () => {
  test('accepts a superset', () => {
    expect(includesAllAccounts([savings, checking], [checking])).toBe(true);
  });

  test('rejects a list that lacks an account', () => {
    expect(includesAllAccounts([checking], [checking, savings])).toBe(false);
  });

  test('counts accounts that have equal attributes', () => {
    expect(includesAllAccounts([checking], [checking, checking])).toBe(false);
  });

  test('rejects equal lists that hold no mask', () => {
    const unmasked = [{ ...checking, mask: null }];
    expect(includesAllAccounts(unmasked, unmasked)).toBe(false);
  });
});
