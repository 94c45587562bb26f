import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { createDraftController } from '../services/createDraftController';
import { useAdapters } from './useAdapters';
import { useCurrentUser } from './useCurrentUser';

/**
 * The current user's draft of one form. `kind` names the form, such as `post:new`. While the
 * memoized function `isWritable` returns false, the stored draft is neither written nor deleted.
 */
export const useDraft = (kind, { isWritable } = {}) => {
  const { crashReporter } = useAdapters();
  const userId = useCurrentUser().id;
  const [loadResult, setLoadResult] = useState(null);

  const controller = useMemo(
    () =>
      createDraftController({
        userId,
        kind,
        isWritable,
        onStorageError: crashReporter.recordError,
      }),
    [userId, kind, isWritable, crashReporter],
  );

  useEffect(() => {
    controller.load().then((values) => setLoadResult({ controller, values }));
    // The system may kill a background app without running its timers.
    const subscription = AppState.addEventListener('change', controller.flush);
    return () => {
      subscription.remove();
      controller.flush();
    };
  }, [controller]);

  return useMemo(() => {
    const { save, clear, submit } = controller;
    const isLoaded = loadResult?.controller === controller;
    return { isLoaded, initialValues: isLoaded ? loadResult.values : null, save, clear, submit };
  }, [controller, loadResult]);
};
