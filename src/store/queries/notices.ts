import { useMutation } from '@tanstack/react-query';
import { noticeSchema } from '../../../domain/notices';
import { useServices } from '../../services/ServicesContext';
import { useLiveQuery } from './liveQuery';

const INBOX_SIZE = 100;

/** The newest comes first. */
export function useNoticesQuery() {
  return useLiveQuery({
    name: 'notices',
    query: {
      collection: 'notices',
      orderByDescending: ['createdAt'],
      limit: INBOX_SIZE,
    },
    schema: noticeSchema,
  });
}

export function useMarkNoticesMutation(field: 'isSeen' | 'isPushShown') {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (noticeIds: string[]) =>
      backend.runTransaction(async transaction =>
        noticeIds.forEach(id =>
          transaction.update('notices', id, { [field]: true }),
        ),
      ),
  });
}
