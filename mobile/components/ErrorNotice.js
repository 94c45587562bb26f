import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../utils/errorMessages';
import Notice from './Notice';

/** A failed request, shown inline. Renders nothing without an `error`. */
const ErrorNotice = ({ error, onRetry, style }) => {
  const { t } = useTranslation();
  if (!error) return null;

  return (
    <Notice
      role="alert"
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
