import { useEffect, useEffectEvent } from 'react';

import { subscribeToApiErrors } from '../services/client';

/** Calls `listener` whenever any request of the current session fails with `code`. */
export const useApiErrorListener = (code, listener) => {
  const handleError = useEffectEvent((error) => {
    if (error.code === code) listener();
  });

  useEffect(() => subscribeToApiErrors((error) => handleError(error)), []);
};
