import { createCardFixture } from './fixture';

let bank;
beforeEach(async () => {
  bank = await createCardFixture();
});
afterEach(() => bank.close());

const readStatus = async (cardId = bank.cardId) =>
  (await bank.readDocument('cards', cardId)).status;
const getDeclineReason = async (cardId = bank.cardId) =>
  (await bank.authorizePurchase({ cardId })).declineReason;
const expectRefusal = (request, code) =>
  expect(request).rejects.toMatchObject({ code });

test('issueCard refuses a loan account', async () => {
  const accountId = await bank.openAccount(
    { userId: bank.userId, name: 'Auto Loan', type: 'loan' },
    -100_00,
  );

  await expectRefusal(
    bank.callAsBank('issueCard', { accountId, mask: '1111' }),
    'invalidAccount',
  );
});

test.each([
  ['switchCard', { isOn: false }],
  ['reorderCard', { reason: 'lost' }],
  ['activateCard', {}],
])("%s refuses another customer's card", async (name, fields) => {
  await expectRefusal(
    bank.callAsCustomer('other', name, { cardId: bank.cardId, ...fields }),
    'notFound',
  );
});

test('a card that is off declines purchases', async () => {
  await bank.callOnCard('switchCard', { isOn: false });

  expect(await readStatus()).toBe('off');
  expect(await getDeclineReason()).toBe('cardOff');
});

test('a card that is on again approves purchases', async () => {
  await bank.callOnCard('switchCard', { isOn: false });
  await bank.callOnCard('switchCard', { isOn: true });

  expect(await getDeclineReason()).toBeNull();
});

test.each(['lost', 'stolen'])('a %s card is closed at once', async reason => {
  await bank.callOnCard('reorderCard', { reason });

  expect(await readStatus()).toBe('closed');
  expect(await getDeclineReason()).toBe('cardClosed');
});

test.each([
  ['switchCard', { isOn: true }],
  ['activateCard', {}],
])('%s refuses a closed card', async (name, fields) => {
  await bank.callOnCard('reorderCard', { reason: 'lost' });

  await expectRefusal(bank.callOnCard(name, fields), 'conflict');
});

test('parallel reorders create one replacement and one notice', async () => {
  await Promise.all([
    bank.callOnCard('reorderCard', { reason: 'lost' }),
    bank.callOnCard('reorderCard', { reason: 'lost' }),
  ]);

  expect(await bank.listDocuments('cards')).toHaveLength(2);
  expect(await bank.listDocuments('notices')).toMatchObject([
    { title: 'Replacement card ordered' },
  ]);
});

describe('after reordering a damaged card', () => {
  let replacementId;
  beforeEach(async () => {
    await bank.callOnCard('reorderCard', { reason: 'damaged' });
    replacementId = (await bank.listDocuments('cards')).find(
      card => card.order,
    ).id;
  });

  const advanceOrder = (status, fields = { mask: '8842' }) =>
    bank.callAsBank('advanceCardOrder', {
      cardId: replacementId,
      status,
      ...fields,
    });
  const activateReplacement = () =>
    bank.callOnCard('activateCard', { cardId: replacementId });

  test('the bank finds the replacement among the received orders', async () => {
    const { cards } = await bank.callAsBank('listCardOrders', {
      status: 'received',
    });

    expect(cards).toMatchObject([{ id: replacementId, mask: null }]);
  });

  test('the replacement cannot ship without a mask', async () => {
    await expectRefusal(advanceOrder('shipped', {}), 'invalidRequest');
  });

  test('the replacement keeps the mask that it shipped with', async () => {
    await advanceOrder('shipped', { mask: '1957' });
    await advanceOrder('delivered', {});

    expect((await bank.readDocument('cards', replacementId)).mask).toBe('1957');
  });

  test('the card still works', async () => {
    expect(await readStatus()).toBe('reordered');
    expect(await getDeclineReason()).toBeNull();
  });

  test('the card can be turned off', async () => {
    await bank.callOnCard('switchCard', { isOn: false });

    expect(await getDeclineReason()).toBe('cardOff');
  });

  test('a loss closes the card without a second replacement', async () => {
    await bank.callOnCard('reorderCard', { reason: 'lost' });

    expect(await readStatus()).toBe('closed');
    expect(await bank.listDocuments('cards')).toHaveLength(2);
  });

  test('the replacement declines purchases', async () => {
    expect(await getDeclineReason(replacementId)).toBe('cardNotActivated');
  });

  test('the replacement cannot be activated before it ships', async () => {
    await expectRefusal(activateReplacement(), 'conflict');
  });

  test('activating the replacement closes the card', async () => {
    await advanceOrder('shipped');
    await activateReplacement();

    expect(await readStatus(replacementId)).toBe('active');
    expect(await readStatus()).toBe('closed');
  });

  test('a repeated activation changes nothing', async () => {
    await advanceOrder('shipped');
    await activateReplacement();
    await bank.callOnCard('switchCard', { cardId: replacementId, isOn: false });
    await activateReplacement();

    expect(await readStatus(replacementId)).toBe('off');
  });

  test('the order cannot move backward', async () => {
    await advanceOrder('delivered');

    await expectRefusal(advanceOrder('shipped'), 'conflict');
  });
});
