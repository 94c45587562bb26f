import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../hooks/useAdapters';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useSession } from '../../../hooks/useSession';
import { deleteAccount } from '../../../services/accountApi';
import { deleteUserDrafts } from '../../../services/draftStore';
import { deleteOrphanedDraftFiles } from '../../../services/uploads/deleteOrphanedDraftFiles';
import { showToast } from '../../../utils/toast';

export const useDeleteAccount = () => {
  const { t } = useTranslation();
  const { draftFiles, crashReporter } = useAdapters();
  const { endSession } = useSession();
  const user = useCurrentUser();

  const deleteDeviceData = async () => {
    await deleteUserDrafts(user.id);
    await deleteOrphanedDraftFiles(draftFiles);
  };

  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: async () => {
      await endSession();
      await deleteDeviceData().catch(crashReporter.recordError);
      showToast(t('settings.deletion.done'));
    },
  });
};
