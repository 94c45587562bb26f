import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../utils/errorMessages';
import AlertNotice from './AlertNotice';

/** A failed request, shown inline. Renders nothing without an `error`. */
const ErrorNotice = ({ error, onRetry, style }) => {
  const { t } = useTranslation();
  if (!error) return null;

  return (
    <AlertNotice
      icon="alert-circle"
      color="danger"
      text={getErrorMessage(error, t)}
      actionLabel={onRetry && t('common.retry')}
      onAction={onRetry}
      style={style}
    />
  );
};

export default ErrorNotice;
