import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import { clearPersistedCache } from '../../services/persistedCache';
import SystemScreen from './SystemScreen';

const CrashScreen = ({ onRestart }) => {
  const { t } = useTranslation();

  // Cached data that caused the error would cause it again on every start.
  const restartApp = () => clearPersistedCache().finally(onRestart);

  return (
    <SystemScreen>
      <EmptyState
        icon="construct-outline"
        title={t('auth.crash.title')}
        message={t('auth.crash.message')}
        actionLabel={t('auth.crash.restart')}
        onAction={restartApp}
      />
    </SystemScreen>
  );
};

export default CrashScreen;
