import { useCallback, useRef } from 'react';

import { createIdempotently } from '../services/createIdempotently';

/** Returns `submit({create, update})` for a form that has no draft to hold its Idempotency-Key. */
export const useIdempotentCreate = () => {
  const pendingKeyRef = useRef(null);

  return useCallback(
    (requests) =>
      createIdempotently({
        ...requests,
        pendingKey: pendingKeyRef.current,
        savePendingKey: (key) => {
          pendingKeyRef.current = key;
        },
      }),
    [],
  );
};
