import { act, renderHook } from '@testing-library/react-native';
import { useOrphanCandidates } from '../../src/store/queries/orphanedMedia';
import { createFakeServices } from '../fakes/services';
import { createSessionWrapper } from './sessionWrapper';
import { advanceTimers } from './steps';

test('only the orphan that cannot be deleted stays listed', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const services = createFakeServices();
  jest
    .spyOn(services.mediaStore, 'delete')
    .mockRejectedValueOnce(new Error('EIO'));
  const { result } = renderHook(useOrphanCandidates, {
    wrapper: await createSessionWrapper(services),
  });
  await act(() => result.current.addCandidates(['first', 'second']));

  await act(() => result.current.collectOrphans(['first', 'second']));
  await advanceTimers(0);

  expect(result.current.candidates).toEqual(['first']);
});
