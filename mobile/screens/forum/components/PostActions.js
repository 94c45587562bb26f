import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ContentMenu from '../../../components/ContentMenu';
import DetailActions from '../../../components/DetailActions';
import { copyText } from '../../../utils/clipboard';
import { showToast } from '../../../utils/toast';
import { useDeletePost, useResolvePost } from '../hooks/usePostMutations';

/** Post Detail's header buttons. `hasFullBody` is false while only the card's preview is known. */
const PostActions = ({ post, hasFullBody }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, authorId, author, title, body, isResolved } = post;
  const resolution = useResolvePost(id);
  const deletion = useDeletePost(id);

  const handleDeleted = () => {
    showToast(t('forum.post.deleted'));
    navigation.goBack();
  };

  const copyAction = {
    label: t('common.copyText'),
    icon: 'copy-outline',
    onPress: () => copyText(title ? `${title}\n${body}` : body),
  };

  const ownActions = [
    {
      label: t(isResolved ? 'forum.post.markUnresolved' : 'forum.post.markResolved'),
      icon: isResolved ? 'refresh-outline' : 'checkmark-circle-outline',
      requiresWrite: true,
      onPress: () =>
        resolution.mutate(
          isResolved ? { isResolved: false, pinnedReplyId: null } : { isResolved: true },
        ),
    },
    {
      label: t('forum.post.edit'),
      icon: 'create-outline',
      requiresWrite: true,
      onPress: () => navigation.navigate('ComposePost', { id }),
    },
    {
      label: t('forum.post.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      requiresWrite: true,
      confirmation: {
        title: t('forum.post.deleteTitle'),
        message: t('forum.post.deleteMessage'),
        confirmLabel: t('common.delete'),
      },
      onPress: () => deletion.mutate(undefined, { onSuccess: handleDeleted }),
    },
  ];

  return (
    <>
      <DetailActions target={{ type: 'post', id, title: title ?? t('forum.post.untitled') }} />
      <ContentMenu
        target={{ type: 'post', id, authorId, authorName: author.displayName }}
        actions={[hasFullBody && copyAction]}
        ownActions={ownActions}
      />
    </>
  );
};

export default PostActions;
