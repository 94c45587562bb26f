import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useViewerPosition } from '../../hooks/useViewerPosition';
import { showErrorToast } from '../../utils/toast';
import Notice from '../Notice';

/** Shown while the city centre stands in for the device's position. */
const ApproximateLocationNotice = ({ text, style }) => {
  const { t } = useTranslation();
  const { isApproximate, isLocating, status, requestPosition } = useViewerPosition();
  if (!isApproximate || isLocating) return null;

  // After a refusal the system shows no second prompt, so only its settings can grant access.
  const enableLocation = () =>
    status === 'denied' ? openSettings().catch(showErrorToast) : requestPosition();

  return (
    <Notice
      icon="navigate-circle"
      color="blue"
      text={text ?? t('location.approximate')}
      actionLabel={status === 'unavailable' ? t('common.retry') : t('location.enable')}
      onAction={enableLocation}
      style={style}
    />
  );
};

export default ApproximateLocationNotice;
