import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ContentMenu from '../../../components/ContentMenu';
import { copyText } from '../../../utils/clipboard';
import { showToast } from '../../../utils/toast';
import { getDisplayName } from '../../../utils/users';
import { useResolvePost } from '../hooks/usePostMutations';
import { useDeleteReply } from '../hooks/useReplyMutations';

const ReplyMenu = ({ reply, canPin, isPinned }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, postId, authorId, author, body } = reply;
  const resolution = useResolvePost(postId);
  const deletion = useDeleteReply();

  const pinReply = () =>
    resolution.mutate(
      { pinnedReplyId: id, isResolved: true },
      { onSuccess: () => showToast(t('forum.replies.pinnedToast')) },
    );
  const unpinReply = () => resolution.mutate({ pinnedReplyId: null });

  const actions = [
    canPin && {
      label: t(isPinned ? 'forum.replies.unpin' : 'forum.replies.pin'),
      icon: 'ribbon-outline',
      requiresWrite: true,
      onPress: isPinned ? unpinReply : pinReply,
    },
    { label: t('common.copyText'), icon: 'copy-outline', onPress: () => copyText(body) },
  ];

  const ownActions = [
    {
      label: t('forum.replies.edit'),
      icon: 'create-outline',
      requiresWrite: true,
      onPress: () => navigation.navigate('EditReply', { id, body }),
    },
    {
      label: t('forum.replies.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      requiresWrite: true,
      confirmation: {
        title: t('forum.replies.deleteTitle'),
        message: t('common.irreversible'),
        confirmLabel: t('common.delete'),
      },
      onPress: () => deletion.mutate(reply),
    },
  ];

  return (
    <ContentMenu
      target={{ type: 'reply', id, authorId, authorName: author.displayName }}
      actions={actions}
      ownActions={ownActions}
      label={t('forum.replies.menu', { name: getDisplayName(author, t) })}
      color="textSecondary"
      size={18}
    />
  );
};

export default ReplyMenu;
