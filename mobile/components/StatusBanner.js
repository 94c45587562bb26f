import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import { useWriteAccess } from '../hooks/useWriteAccess';
import Notice from './Notice';

const ICONS = { offline: 'cloud-offline', suspended: 'lock-closed' };

/** Says why the app is read-only. */
const StatusBanner = () => {
  const { t } = useTranslation();
  const { reason } = useWriteAccess();
  if (!reason) return null;

  return (
    <Notice
      role="alert"
      icon={ICONS[reason]}
      text={t(`common.banners.${reason}`)}
      style={styles.banner}
    />
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});

export default StatusBanner;
