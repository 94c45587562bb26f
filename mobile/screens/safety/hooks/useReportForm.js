import { reportFormSchema } from '@guzhi/contract/reports';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useBlockUser } from '../../../hooks/useBlockUser';
import { createReport } from '../../../services/safetyApi';
import { refreshAllQueries } from '../../../services/safetyCache';
import { showToast } from '../../../utils/toast';
import { useNoteForm } from './useNoteForm';

export const useReportForm = (target, { shouldBlock }) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { mutate: blockUser } = useBlockUser();

  return useNoteForm({
    schema: reportFormSchema,
    mutationFn: (fields) =>
      createReport({ targetType: target.type, targetId: target.id, ...fields }),
    onSuccess: ({ isTargetHidden }) => {
      showToast(t('safety.report.sent'));
      if (shouldBlock) blockUser(target.authorId);
      else if (isTargetHidden) refreshAllQueries(queryClient);
    },
  });
};
