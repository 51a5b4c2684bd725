import { renderHook } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { useDepositTermsQuery } from '../../src/store/queries/deposits';
import { createFakeServices } from '../fakes/services';
import { createSessionWrapper } from './sessionWrapper';
import { advanceTimers } from './steps';

test('the received date changes when the cut-off passes', async () => {
  const services = createFakeServices();
  services.backend.handlers.getDepositTerms = jest
    .fn()
    .mockResolvedValueOnce({ receivedOn: '2027-01-08', remainingMs: MINUTE_MS })
    .mockResolvedValue({
      receivedOn: '2027-01-11',
      remainingMs: 240 * MINUTE_MS,
    });
  const { result } = renderHook(() => useDepositTermsQuery().data, {
    wrapper: await createSessionWrapper(services),
  });
  await advanceTimers(MINUTE_MS + SECOND_MS);

  expect(result.current.receivedOn).toBe('2027-01-11');
});
