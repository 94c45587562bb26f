import { appealFormSchema } from '@guzhi/contract/moderation';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { updateCachedItem } from '../../../services/pagedCache';
import { createAppeal, getDecisions } from '../../../services/safetyApi';
import { safetyKeys } from '../../../services/safetyCache';
import { showToast } from '../../../utils/toast';
import { useNoteForm } from './useNoteForm';

export const useDecisions = () =>
  usePagedQuery({
    queryKey: safetyKeys.decisions,
    fetchPage: ({ cursor, signal }) => getDecisions({ cursor }, { signal }),
    staleTime: 0,
  });

export const useAppealForm = (decisionId) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  return useNoteForm({
    schema: appealFormSchema,
    noteName: 'text',
    mutationFn: ({ text }) => createAppeal({ decisionId, text }),
    onSuccess: (decision) => {
      updateCachedItem(queryClient, safetyKeys.decisions, decisionId, () => decision);
      showToast(t('safety.appeal.sent'));
    },
    // A refusal means that the cached decision is outdated.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: safetyKeys.decisions });
      queryClient.invalidateQueries({ queryKey: safetyKeys.suspension });
    },
  });
};
