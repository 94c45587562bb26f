import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../utils/errorMessages';
import EmptyState from './EmptyState';

const ErrorState = ({ error, onRetry }) => {
  const { t } = useTranslation();

  if (error.status === 404) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('common.contentUnavailable')}
        message={t('common.contentUnavailableMessage')}
      />
    );
  }

  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      message={getErrorMessage(error, t)}
      actionLabel={t('common.retry')}
      onAction={() => onRetry()}
    />
  );
};

export default ErrorState;
