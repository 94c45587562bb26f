import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import PlaceRow from './PlaceRow';

/** Opening a candidate leaves the form. Its draft stays, in case that was another place after all. */
const DuplicateSheet = ({ candidates, onClose, onAddAnyway }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const openCandidate = ({ id }) => {
    onClose();
    navigation.replace('PlaceDetail', { id });
  };

  return (
    <Sheet isOpen={candidates.length > 0} onClose={onClose} title={t('places.duplicate.title')}>
      <AppText variant="small" color="textSecondary">
        {t('places.duplicate.message')}
      </AppText>
      {candidates.map((place) => (
        <PlaceRow key={place.id} place={place} onPress={() => openCandidate(place)} />
      ))}
      <Button
        variant="secondary"
        label={t('places.duplicate.addAnyway')}
        onPress={onAddAnyway}
        requiresWrite
      />
    </Sheet>
  );
};

export default DuplicateSheet;
