import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import SwitchRow from '../../../components/SwitchRow';
import { colors } from '../../../constants/theme';
import { usePeopleVisibility } from '../hooks/usePeopleVisibility';

const PeopleVisibility = ({ title }) => {
  const { t } = useTranslation();
  const { isVisible, hasCell, setVisibility, isSaving, updateLocation, isLocating } =
    usePeopleVisibility();

  return (
    <RowGroup title={title}>
      <SwitchRow
        icon="people-outline"
        title={t('onboarding.visibleInPeople')}
        subtitle={t('onboarding.visibleInPeopleHint')}
        value={isVisible}
        onValueChange={setVisibility}
        // A suspended member may still leave People.
        requiresWrite={!isVisible}
      />
      {isVisible && (
        <ListRow
          icon="navigate-outline"
          title={t('people.location.update')}
          subtitle={t(hasCell ? 'people.location.atCell' : 'people.location.atCityCenter')}
          right={isLocating && <ActivityIndicator color={colors.primary} aria-hidden />}
          hasChevron={!isLocating}
          onPress={updateLocation}
          disabled={isSaving || isLocating}
          requiresWrite
        />
      )}
    </RowGroup>
  );
};

export default PeopleVisibility;
