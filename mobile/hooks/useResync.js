import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useSocketEvent } from './useSocketEvent';

/**
 * Calls `refetch` whenever socket events may have been missed: on reconnect, and on return from
 * the background, where a dead connection can still look open.
 */
export const useResync = (refetch) => {
  const wasInterruptedRef = useRef(false);
  const callRefetch = useEffectEvent(refetch);

  const recordInterruption = () => {
    wasInterruptedRef.current = true;
  };

  useSocketEvent('disconnect', recordInterruption);
  useSocketEvent('connect_error', recordInterruption);
  useSocketEvent('connect', () => wasInterruptedRef.current && refetch());
  useEffect(() => focusManager.subscribe((isFocused) => isFocused && callRefetch()), []);
};
