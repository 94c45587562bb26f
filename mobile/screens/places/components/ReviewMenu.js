import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ContentMenu from '../../../components/ContentMenu';
import { copyText } from '../../../utils/clipboard';
import { getDisplayName } from '../../../utils/users';
import { useDeleteReview } from '../hooks/useReviews';

const ReviewMenu = ({ review: { id, placeId, authorId, author, text } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeleteReview(placeId);

  const ownActions = [
    {
      label: t('common.edit'),
      icon: 'create-outline',
      requiresWrite: true,
      onPress: () => navigation.navigate('WriteReview', { placeId }),
    },
    {
      label: t('places.reviews.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      requiresWrite: true,
      confirmation: {
        title: t('places.reviews.deleteTitle'),
        message: t('common.irreversible'),
        confirmLabel: t('common.delete'),
      },
      onPress: () => deletion.mutate(),
    },
  ];

  return (
    <ContentMenu
      target={{ type: 'review', id, authorId, authorName: author.displayName }}
      actions={[
        { label: t('common.copyText'), icon: 'copy-outline', onPress: () => copyText(text) },
      ]}
      ownActions={ownActions}
      label={t('places.reviews.menu', { name: getDisplayName(author, t) })}
      color="textSecondary"
      size={18}
    />
  );
};

export default ReviewMenu;
