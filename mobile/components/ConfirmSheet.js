import { useTranslation } from 'react-i18next';

import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';

/** Closes, then calls `onConfirm`. */
const ConfirmSheet = ({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  onConfirm,
  isDestructive = true,
  requiresWrite,
  children,
}) => {
  const { t } = useTranslation();

  const handleConfirm = () => {
    onClose();
    onConfirm();
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
      {children}
      <Button
        label={confirmLabel ?? t('common.confirm')}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={handleConfirm}
        requiresWrite={requiresWrite}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
};

export default ConfirmSheet;
