import { createFixture, LAKESHORE } from './fixture';

let fixture, institutionId;
beforeEach(async () => {
  fixture = createFixture();
  institutionId = await fixture.linkInstitution(LAKESHORE);
});
afterEach(() => fixture.deleteJobDocuments());

async function refreshWithFailure(failure) {
  await fixture.setFailure(LAKESHORE, failure);
  await fixture.call('refreshInstitutions');
}

test.each(['loginRequired', 'revoked'])(
  '%s creates a notice',
  async failure => {
    await refreshWithFailure(failure);

    expect(await fixture.readDocuments('notices')).toMatchObject([
      {
        title: 'Reconnect Lakeshore Credit Union',
        target: { type: 'institution', id: institutionId },
      },
    ]);
  },
);

test.each(['outage', 'rateLimited'])('%s creates no notice', async failure => {
  await refreshWithFailure(failure);

  expect(await fixture.readDocuments('notices')).toEqual([]);
});

test('consecutive failures create one notice', async () => {
  for (const failure of [
    'loginRequired',
    'loginRequired',
    'outage',
    'revoked',
  ]) {
    await refreshWithFailure(failure);
  }

  expect(await fixture.readDocuments('notices')).toHaveLength(1);
});

test('a failure after a reconnect creates another notice', async () => {
  await refreshWithFailure('loginRequired');
  await fixture.reconnect(institutionId);
  await refreshWithFailure('loginRequired');

  expect(await fixture.readDocuments('notices')).toHaveLength(2);
});
