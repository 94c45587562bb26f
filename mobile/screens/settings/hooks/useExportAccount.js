import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '../../../hooks/useAdapters';
import { getAccountExport } from '../../../services/accountApi';
import { showErrorToast } from '../../../utils/toast';

export const useExportAccount = () => {
  const { shareSheet } = useAdapters();

  return useMutation({
    mutationFn: async () =>
      shareSheet.shareFile({
        fileName: 'guzhi-data.json',
        mimeType: 'application/json',
        text: JSON.stringify(await getAccountExport(), null, 2),
      }),
    onError: showErrorToast,
  });
};
