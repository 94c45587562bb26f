import { MAX_LENGTH } from '@guzhi/contract/limits';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import FormTextField from '../../../components/FormTextField';
import { useSchools } from '../hooks/usePeople';
import SchoolChips from './SchoolChips';

const SUGGESTION_COUNT = 3;

/** The profile form's `school`, with suggestions from the form's city. */
const SchoolField = ({ control }) => {
  const { t } = useTranslation();
  const cityId = useWatch({ control, name: 'cityId' });
  const { field } = useController({ control, name: 'school' });
  const { data: schools = [] } = useSchools({ cityId, text: field.value, limit: SUGGESTION_COUNT });

  return (
    <View>
      <FormTextField
        control={control}
        name="school"
        label={t('onboarding.school')}
        placeholder={t('onboarding.schoolPlaceholder')}
        maxGraphemeCount={MAX_LENGTH.school}
      />
      <SchoolChips
        schools={schools.filter((school) => school !== field.value)}
        onSelect={field.onChange}
      />
    </View>
  );
};

export default SchoolField;
