import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import { useWriteAccess } from '../hooks/useWriteAccess';
import Notice from './Notice';
import SuspendedBanner from './SuspendedBanner';

/** Says why the app is read-only. */
const StatusBanner = () => {
  const { t } = useTranslation();
  const { reason } = useWriteAccess();
  if (!reason) return null;
  if (reason === 'suspended') return <SuspendedBanner style={styles.banner} />;

  return (
    <Notice
      role="alert"
      icon="cloud-offline"
      text={t('common.banners.offline')}
      style={styles.banner}
    />
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});

export default StatusBanner;
