import { MAX_CHECK_JPEG_BYTES } from '../../../domain/deposits';
import { createCheckImage } from '../../support/checkImages';
import { readDocument } from '../../support/collections';
import { AMOUNT, OPENING_BALANCE, TODAY, TOMORROW } from '../movements/fixture';
import { createDepositFixture, DEPOSIT_LIMIT } from './fixture';

let bank;

beforeEach(async () => {
  bank = await createDepositFixture();
});

function createPaddedImage(byteCount) {
  const image = createCheckImage();
  const jpeg = Buffer.concat(
    [Buffer.from(image.jpegBase64, 'base64')],
    byteCount,
  );
  return { ...image, jpegBase64: jpeg.toString('base64') };
}

async function createOtherCustomer() {
  const userId = await bank.enrollCustomer();
  const accountId = await bank.openAccount(
    { userId, name: 'Checking', type: 'checking' },
    0,
  );
  return { userId, accountId };
}

test('stores a submitted deposit', async () => {
  const { id } = await bank.submitDeposit();
  expect(await bank.listDocuments('deposits')).toMatchObject([
    {
      id,
      status: 'submitted',
      amount: AMOUNT,
      submittedOn: TODAY,
      receivedOn: TODAY,
    },
  ]);
});

test('credits nothing', async () => {
  await bank.submitDeposit();
  expect(await bank.readBalance()).toBe(OPENING_BALANCE);
});

test.each(['front', 'back'])('creates a photo record of the %s', async side => {
  const image = createCheckImage();
  const deposit = await bank.submitDeposit({ [side]: image });
  expect(
    await readDocument(bank.collections.photos, deposit[`${side}PhotoId`]),
  ).toMatchObject({
    kind: 'check',
    userId: bank.userId,
    storageKey: image.storageKey,
  });
});

describe('the request key', () => {
  test('replays the receipt', async () => {
    const request = bank.createRequest();
    const expected = await bank.submitDeposit(request);
    expect(await bank.submitDeposit(request)).toEqual(expected);
  });

  test('resolves to the receipt', async () => {
    const receipt = await bank.submitDeposit({ requestKey: 'key' });
    expect(await bank.call('resolveRequestKey', { requestKey: 'key' })).toEqual(
      { receipt },
    );
  });

  test('cannot be reused with other images', async () => {
    await bank.submitDeposit({ requestKey: 'key' });
    await expect(
      bank.submitDeposit({ requestKey: 'key' }),
    ).rejects.toMatchObject({ code: 'conflict' });
  });
});

describe('the account', () => {
  test('must belong to the customer', async () => {
    const { accountId } = await createOtherCustomer();
    await expect(bank.submitDeposit({ accountId })).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test.each([{ type: 'loan' }, { source: 'external' }])(
    'must not have %j',
    async fields => {
      await bank.collections.accounts.doc(bank.checkingId).update(fields);
      await expect(bank.submitDeposit()).rejects.toMatchObject({
        code: 'invalidAccount',
      });
    },
  );
});

describe('the daily limit', () => {
  test('can be used in full', async () => {
    await bank.submitDeposit({ amount: DEPOSIT_LIMIT });
    expect(await bank.readDepositLimit()).toBe(0);
  });

  test('refuses one cent more', async () => {
    await bank.submitDeposit({ amount: DEPOSIT_LIMIT });
    await expect(bank.submitDeposit({ amount: 1 })).rejects.toMatchObject({
      code: 'limitExceeded',
    });
  });

  test('resets on the next bank date', async () => {
    await bank.submitDeposit();
    bank.setDate(TOMORROW);
    expect(await bank.readDepositLimit()).toBe(DEPOSIT_LIMIT);
  });

  test('holds for parallel deposits', async () => {
    const fields = { amount: DEPOSIT_LIMIT };
    await Promise.allSettled([
      bank.submitDeposit(fields),
      bank.submitDeposit(fields),
    ]);
    expect(await bank.listDocuments('deposits')).toHaveLength(1);
  });
});

describe('an image', () => {
  test('may have the maximum size on both sides', async () => {
    const front = createPaddedImage(MAX_CHECK_JPEG_BYTES);
    const back = createPaddedImage(MAX_CHECK_JPEG_BYTES);
    expect(await bank.submitDeposit({ front, back })).toMatchObject({
      status: 'submitted',
    });
  });

  test('must not exceed the maximum size', async () => {
    const front = createPaddedImage(MAX_CHECK_JPEG_BYTES + 1);
    await expect(bank.submitDeposit({ front })).rejects.toMatchObject({
      code: 'invalidImage',
    });
  });

  test.each(['', 'not base64!', 'iVBORw0KGgo='])(
    'must be a JPEG, unlike %j',
    async jpegBase64 => {
      const back = { storageKey: 'key', jpegBase64 };
      await expect(bank.submitDeposit({ back })).rejects.toMatchObject({
        code: 'invalidImage',
      });
    },
  );

  test('cannot be used for both sides', async () => {
    const front = createCheckImage();
    const back = { ...front, storageKey: 'other-key' };
    await expect(bank.submitDeposit({ front, back })).rejects.toMatchObject({
      code: 'duplicateImage',
    });
  });

  test.each(['submitted', 'underReview', 'accepted'])(
    'cannot be reused from a deposit with status %s',
    async status => {
      const image = createCheckImage();
      await bank.advanceDeposit(
        await bank.submitDeposit({ front: image }),
        status,
      );
      await expect(bank.submitDeposit({ back: image })).rejects.toMatchObject({
        code: 'duplicateImage',
      });
    },
  );

  test('can be reused from a rejected deposit', async () => {
    const { front, back } = bank.createRequest();
    await bank.advanceDeposit(
      await bank.submitDeposit({ front, back }),
      'rejected',
    );
    expect(await bank.submitDeposit({ front, back })).toMatchObject({
      status: 'submitted',
    });
  });

  test('is deposited once when two customers send it in parallel', async () => {
    const { userId, accountId } = await createOtherCustomer();
    const front = createCheckImage();
    const results = await Promise.allSettled([
      bank.submitDeposit({ front }),
      bank.callAsCustomer(
        userId,
        'submitDeposit',
        bank.createRequest({ accountId, front }),
      ),
    ]);
    const outcomes = results.map(
      ({ value, reason }) => value?.status ?? reason.code,
    );
    expect(outcomes.sort()).toEqual(['duplicateImage', 'submitted']);
  });
});
