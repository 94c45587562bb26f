import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ContentMenu from '../../../components/ContentMenu';
import DetailActions from '../../../components/DetailActions';
import { useLocalizedName } from '../../../hooks/useLocalizedName';

const PlaceHeaderActions = ({ place }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getLocalizedName = useLocalizedName();
  const { id, createdBy, canEdit } = place;

  const editAction = {
    label: t('places.edit'),
    icon: 'create-outline',
    requiresWrite: true,
    onPress: () => navigation.push('PlaceForm', { id }),
  };

  return (
    <>
      <DetailActions target={{ type: 'place', id, title: getLocalizedName(place) }} />
      <ContentMenu
        target={{ type: 'place', id, authorId: createdBy }}
        actions={[canEdit && editAction]}
      />
    </>
  );
};

export default PlaceHeaderActions;
