import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import MenuButton from '../../../../components/MenuButton';
import { showToast } from '../../../../utils/toast';

const EditorMenu = ({ saving: { article, saveMutation, deleteMutation }, canRevert, onRevert }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPublished = article.status === 'published';

  const createAction = (name, icon, onPress) => {
    const label = t(`magazine.menu.${name}.label`);
    const confirmation = {
      title: t(`magazine.menu.${name}.title`),
      message: t(`magazine.menu.${name}.message`),
      confirmLabel: label,
    };
    return {
      label,
      icon,
      onPress,
      confirmation,
      isDestructive: true,
      requiresWrite: name !== 'revert',
    };
  };

  const unpublishArticle = () =>
    saveMutation.mutate(
      { status: 'draft' },
      { onSuccess: () => showToast(t('magazine.menu.unpublish.done')) },
    );

  const handleDeleted = () => {
    navigation.goBack();
    showToast(t('magazine.menu.delete.done'));
  };
  const deleteDraft = () => deleteMutation.mutate(undefined, { onSuccess: handleDeleted });

  const actions = [
    canRevert && createAction('revert', 'arrow-undo-outline', onRevert),
    isPublished && createAction('unpublish', 'eye-off-outline', unpublishArticle),
    article.id && !isPublished && createAction('delete', 'trash-outline', deleteDraft),
  ];
  if (!actions.some(Boolean)) return null;

  return <MenuButton icon="ellipsis-horizontal" label={t('common.more')} actions={actions} />;
};

export default EditorMenu;
