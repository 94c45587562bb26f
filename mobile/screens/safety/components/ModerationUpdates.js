import { NOTIFICATION_KIND_BY_TYPE } from '@guzhi/contract/notifications';
import { useQueryClient } from '@tanstack/react-query';

import { useSocketEvent } from '../../../hooks/useSocketEvent';
import { refreshAllQueries } from '../../../services/safetyCache';

// `content_auto_hidden` is excluded, because a reload could reorder the queue during a tap.
const isAboutViewer = (type) =>
  NOTIFICATION_KIND_BY_TYPE[type] === 'moderation' && type !== 'content_auto_hidden';

/** Shows a hide, a suspension or their reversal on the open screens as it happens. */
const ModerationUpdates = () => {
  const queryClient = useQueryClient();

  useSocketEvent('notification:created', ({ type }) => {
    if (isAboutViewer(type)) refreshAllQueries(queryClient);
  });

  return null;
};

export default ModerationUpdates;
