import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { showErrorToast } from '../utils/toast';

/**
 * Sends the taps on a toggle. Requests in one `scopeId` run one at a time, and a tap that a later
 * one has replaced is never sent. `pendingIntent` is the last tap until it settles.
 */
export const useToggleMutation = ({ scopeId, sendIntent, onLastIntentSettled }) => {
  const lastIntentRef = useRef(null);

  const { mutate, isPending, variables } = useMutation({
    scope: { id: scopeId },
    mutationFn: async (intent) => {
      if (intent === lastIntentRef.current) await sendIntent(intent);
    },
    onError: showErrorToast,
    // Also after an error, because a request that timed out may have been stored.
    onSettled: async (data, error, intent) => {
      if (intent === lastIntentRef.current) await onLastIntentSettled(error);
    },
  });

  const submitIntent = (intent) => {
    lastIntentRef.current = intent;
    mutate(intent);
  };

  return { pendingIntent: isPending ? variables : null, submitIntent };
};
