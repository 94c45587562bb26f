import { useTranslation } from 'react-i18next';

import CityChip from '../../components/CityChip';
import Screen from '../../components/Screen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import CityPeople from './components/CityPeople';
import VisibilityButton from './components/VisibilityButton';

const PeopleScreen = () => {
  const { t } = useTranslation();
  const { city } = useCurrentUser();

  const headerRight = (
    <>
      <CityChip />
      <VisibilityButton />
    </>
  );

  return (
    <Screen isTab title={t('people.title')} headerRight={headerRight}>
      {/* The key drops the filters when the city changes. */}
      <CityPeople key={city.id} city={city} />
    </Screen>
  );
};

export default PeopleScreen;
