import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAdapters } from '../../../hooks/useAdapters';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { readUserDraftValues, subscribeToDrafts } from '../../../services/draftStore';
import { DRAFT_KIND_PREFIX } from '../editor/articleFields';

/** The `{article, fields}` of each article with input that has not reached the server. */
export const useDeviceDrafts = () => {
  const { crashReporter } = useAdapters();
  const userId = useCurrentUser().id;
  const [drafts, setDrafts] = useState([]);

  useFocusEffect(
    useCallback(() => {
      const loadDrafts = () =>
        readUserDraftValues(userId, DRAFT_KIND_PREFIX).then(setDrafts, crashReporter.recordError);
      loadDrafts();
      // A closing editor writes or deletes its draft after this screen has regained focus.
      return subscribeToDrafts(loadDrafts);
    }, [userId, crashReporter]),
  );

  return drafts;
};
