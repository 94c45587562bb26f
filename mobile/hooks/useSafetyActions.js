import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBlockUser } from './useBlockUser';
import { useCurrentUser } from './useCurrentUser';

/** ContentMenu's report, block and moderate actions, in ActionSheet's shape. */
export const useSafetyActions = (target) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useCurrentUser();
  const { mutate: blockUser } = useBlockUser();
  const isOwn = viewer.id === target.authorId;

  const moderateAction = {
    label: t('moderation.menuAction'),
    icon: 'shield-half-outline',
    onPress: () =>
      navigation.dispatch(
        StackActions.push('ModerationItem', { targetType: target.type, targetId: target.id }),
      ),
  };
  const reportAction = {
    label: t('safety.report.action'),
    icon: 'flag-outline',
    isDestructive: true,
    requiresWrite: true,
    onPress: () => navigation.navigate('Report', { target }),
  };
  // No `requiresWrite`, because a suspended member can still block.
  const blockAction = {
    label: t('safety.block.action'),
    icon: 'ban-outline',
    isDestructive: true,
    confirmation: {
      title: t('safety.block.confirmTitle', {
        name: target.authorName ?? t('safety.block.unnamedUser'),
      }),
      message: t('safety.block.confirmMessage'),
      confirmLabel: t('safety.block.confirm'),
    },
    onPress: () => blockUser(target.authorId),
  };

  return [
    viewer.role === 'moderator' && moderateAction,
    !isOwn && reportAction,
    // A place belongs to the city, and the app does not show who added it.
    !isOwn && target.type !== 'place' && blockAction,
  ];
};
