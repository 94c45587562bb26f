import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from './ConfirmSheet';

/** Asks before the user leaves a form that has changes and keeps no draft. */
const UnsavedChangesGuard = ({ hasChanges }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('common.unsavedChanges.title')}
      message={t('common.unsavedChanges.message')}
      confirmLabel={t('common.unsavedChanges.discard')}
      onConfirm={() => navigation.dispatch(blockedAction)}
    />
  );
};

export default UnsavedChangesGuard;
