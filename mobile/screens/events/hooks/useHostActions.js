import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../utils/toast';
import { useCancelEvent } from './useHostMutations';

/** What the host can do with `event` now, most used first, in ActionSheet's shape. */
export const useHostActions = ({ id, status, isHidden, goingCount, waitlistCount }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cancellation = useCancelEvent(id);
  const canAnnounce = !isHidden && goingCount + waitlistCount > 0;

  const announceAction = canAnnounce && {
    label: t('events.host.announce'),
    icon: 'megaphone-outline',
    onPress: () => navigation.navigate('EventAnnouncement', { id }),
  };
  const editAction = {
    label: t('events.host.edit'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('EventForm', { id }),
  };
  const copyAction = {
    label: t('events.host.copy'),
    icon: 'copy-outline',
    onPress: () => navigation.navigate('EventForm', { copyFromId: id }),
  };
  const cancelAction = {
    label: t('events.host.cancel'),
    icon: 'close-circle-outline',
    isDestructive: true,
    confirmation: {
      title: t('events.host.cancelTitle'),
      message: t('events.host.cancelMessage'),
      confirmLabel: t('events.host.cancelConfirm'),
    },
    onPress: () =>
      cancellation.mutate(undefined, { onSuccess: () => showToast(t('events.host.cancelled')) }),
  };

  const actionsByStatus = {
    scheduled: [announceAction, editAction, copyAction, cancelAction],
    cancelled: [announceAction, copyAction],
    ended: [copyAction, announceAction],
  };
  return actionsByStatus[status]
    .filter(Boolean)
    .map((action) => ({ ...action, requiresWrite: true }));
};
