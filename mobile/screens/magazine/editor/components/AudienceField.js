import { useTranslation } from 'react-i18next';

import ChipGroup from '../../../../components/ChipGroup';
import { useCurrentUser } from '../../../../hooks/useCurrentUser';
import { useAudienceName } from '../../hooks/useAudienceName';

const getOptionValue = (city) => city?.id ?? 'all';

/** Offers all cities (null), the editor's current city, and the city that the article has. */
const AudienceField = ({ city, savedCity, onChange }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const getAudienceName = useAudienceName();
  const citiesByValue = new Map(
    [user.city, savedCity, null, city].map((option) => [getOptionValue(option), option]),
  );

  return (
    <ChipGroup
      label={t('magazine.fields.city')}
      isRequired
      options={[...citiesByValue].map(([value, option]) => ({
        value,
        label: getAudienceName(option),
      }))}
      value={getOptionValue(city)}
      onChange={(value) => onChange(citiesByValue.get(value))}
    />
  );
};

export default AudienceField;
