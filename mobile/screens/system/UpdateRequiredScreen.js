import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import config from '../../config';
import { showErrorToast } from '../../utils/toast';
import SystemScreen from './SystemScreen';

const UpdateRequiredScreen = () => {
  const { t } = useTranslation();

  return (
    <SystemScreen>
      <EmptyState
        icon="arrow-up-circle-outline"
        title={t('auth.update.title')}
        message={t('auth.update.message')}
        actionLabel={config.storeUrl && t('auth.update.openStore')}
        onAction={() => Linking.openURL(config.storeUrl).catch(showErrorToast)}
      />
    </SystemScreen>
  );
};

export default UpdateRequiredScreen;
