import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { getLog, getQueue, getQueueItem } from '../../../services/moderationApi';

// Hidden content must not be stored on the phone, and other moderators change it at any time.
const QUERY_OPTIONS = { meta: { isTransient: true }, staleTime: 0 };

export const getTargetId = (item) => item.targetId;

export const useQueue = () =>
  usePagedQuery({
    queryKey: ['moderation', 'queue'],
    fetchPage: ({ cursor, signal }) => getQueue({ cursor }, { signal }),
    getItemKey: getTargetId,
    ...QUERY_OPTIONS,
  });

export const useQueueItem = (target) =>
  useQuery({
    queryKey: ['moderation', 'item', target.targetId],
    queryFn: ({ signal }) => getQueueItem(target, { signal }),
    ...QUERY_OPTIONS,
  });

export const useLog = () =>
  usePagedQuery({
    queryKey: ['moderation', 'log'],
    fetchPage: ({ cursor, signal }) => getLog({ cursor }, { signal }),
    ...QUERY_OPTIONS,
  });
