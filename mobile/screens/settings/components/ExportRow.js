import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import ListRow from '../../../components/ListRow';
import { colors } from '../../../constants/theme';
import { useExportAccount } from '../hooks/useExportAccount';

const ExportRow = () => {
  const { t } = useTranslation();
  const { mutate: exportAccount, isPending } = useExportAccount();

  return (
    <ListRow
      icon="download-outline"
      title={t('settings.export')}
      subtitle={t('settings.exportHint')}
      right={isPending && <ActivityIndicator color={colors.primary} aria-hidden />}
      hasChevron={!isPending}
      disabled={isPending}
      onPress={() => exportAccount()}
    />
  );
};

export default ExportRow;
