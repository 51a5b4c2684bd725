import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import fc from 'fast-check';
import { callables } from '../../domain/callables';
import { refusalDetailsSchema } from '../../domain/refusals';
import { createIsolatedBank, PERSON_PAYEE } from '../support/isolatedBank';
import { createFixture } from './malformedInput/fixture';
import {
  applyMutation,
  isOversized,
  listMutations,
} from './malformedInput/mutations';
import {
  hasRequestFields,
  listRequestFactories,
} from './malformedInput/validRequests';

// Jest cannot load the renderer's ES modules, and no request field reaches it.
jest.mock('../../functions/src/statements/pdf/renderStatement', () => ({
  renderStatement: async () => Buffer.from('%PDF'),
}));

const ARBITRARY_REQUESTS = fc.sample(fc.jsonValue({ stringUnit: 'binary' }), {
  seed: 8,
  numRuns: 15,
});

const bank = createIsolatedBank();

afterAll(() => bank.close());

describe.each(Object.keys(callables))('%s', name => {
  let fixture;

  beforeAll(async () => {
    fixture = await createFixture(bank);
  });

  /** Returns `accepted`, `refused`, or a description of any other outcome. */
  async function getOutcome(request) {
    try {
      await fixture.call(name, request);
      return 'accepted';
    } catch (error) {
      return refusalDetailsSchema.safeParse(error.details).success
        ? 'refused'
        : `${error} for request ${inspect(request, { depth: 4, maxStringLength: 40, maxArrayLength: 2 })}`;
    }
  }

  function listFailures(outcomes) {
    return outcomes.filter(
      outcome => !['accepted', 'refused'].includes(outcome),
    );
  }

  test('accepts or refuses arbitrary JSON', async () => {
    const outcomes = await Promise.all(ARBITRARY_REQUESTS.map(getOutcome));

    expect(listFailures(outcomes)).toEqual([]);
  });

  // Precedes the hostile fields, among which wrong passwords end the session.
  if (hasRequestFields(name)) {
    test.each(listRequestFactories(name))(
      'refuses one oversized field in valid request %#',
      async createRequest => {
        const request = await createRequest(fixture);
        const failures = [];
        for (const mutation of listMutations(request).filter(isOversized)) {
          const outcome = await fixture
            .call(name, applyMutation(request, mutation))
            .then(
              () => 'accepted',
              error => error.details?.code ?? error.name,
            );
          if (outcome !== 'invalidRequest') {
            failures.push(`${mutation.path.join('.')}: ${outcome}`);
          }
        }

        expect(failures).toEqual([]);
      },
    );
  }

  test.each(listRequestFactories(name))(
    'accepts or refuses one hostile field in valid request %#',
    async createRequest => {
      let request = await createRequest(fixture);
      // Rejects if the request in validRequests.ts is missing or is not valid.
      await fixture.call(name, request);

      const outcomes = ['accepted'];
      for (const mutation of listMutations(request)) {
        // An accepted request consumes its key and may consume its target.
        if (outcomes.at(-1) === 'accepted') {
          request = await createRequest(fixture);
        }
        outcomes.push(await getOutcome(applyMutation(request, mutation)));
      }

      expect(listFailures(outcomes)).toEqual([]);
    },
  );
});

describe('text with surrogates', () => {
  async function savePayeeNamed(name) {
    const fixture = await createFixture(bank);
    return fixture.call('savePayee', {
      payeeId: randomUUID(),
      details: { ...PERSON_PAYEE, name },
    });
  }

  test('is refused if one is unpaired', async () => {
    await expect(savePayeeNamed('Sam \ud83c')).rejects.toMatchObject({
      details: { code: 'invalidRequest' },
    });
  });

  test('is accepted if all are paired', async () => {
    await expect(savePayeeNamed('Sam 🎂')).resolves.toMatchObject({
      name: 'Sam 🎂',
    });
  });
});
