import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from './ConfirmSheet';

/**
 * Asks before the user leaves a form that has changes and keeps no draft. Once `isSaved`, it leaves
 * the form: by `onLeave`, or by going back.
 */
const UnsavedChangesGuard = ({ hasChanges, isSaved, onLeave }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  // An effect runs after the render that stops preventing removal. A mutation callback runs before.
  const leaveForm = useEffectEvent(onLeave ?? navigation.goBack);
  useEffect(() => {
    if (isSaved) leaveForm();
  }, [isSaved]);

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
