import { MAX_LENGTH } from '@guzhi/contract/limits';
import { INDUSTRIES, INTERESTS } from '@guzhi/contract/users';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '../../../components/AppText';
import ChipGroup from '../../../components/ChipGroup';
import FormTextField from '../../../components/FormTextField';
import ImageField from '../../../components/media/ImageField';
import RowGroup from '../../../components/RowGroup';
import SwitchRow from '../../../components/SwitchRow';
import SchoolField from '../../people/components/SchoolField';
import CityField from './CityField';

/** The inputs of useProfileForm. */
const ProfileFields = ({ control, avatarUploads }) => {
  const { t } = useTranslation();
  const { field: interests } = useController({ control, name: 'interests' });
  const { field: industry } = useController({ control, name: 'industry' });
  const { field: visibleInPeople } = useController({ control, name: 'visibleInPeople' });

  return (
    <>
      <ImageField uploads={avatarUploads} shape="avatar" />
      <FormTextField
        control={control}
        name="displayName"
        label={t('onboarding.displayName')}
        placeholder={t('onboarding.displayNamePlaceholder')}
        maxGraphemeCount={MAX_LENGTH.displayName}
        autoCorrect={false}
      />
      <CityField control={control} />
      <View>
        <AppText variant="heading" role="heading">
          {t('onboarding.optionalTitle')}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t('onboarding.optionalHint')}
        </AppText>
      </View>
      <ChipGroup
        label={t('onboarding.interestsLabel')}
        options={INTERESTS.map((value) => ({ value, label: t(`onboarding.interests.${value}`) }))}
        value={interests.value}
        onChange={interests.onChange}
        isMultiple
      />
      <ChipGroup
        label={t('onboarding.industryLabel')}
        options={INDUSTRIES.map((value) => ({ value, label: t(`onboarding.industries.${value}`) }))}
        value={industry.value}
        onChange={industry.onChange}
      />
      <SchoolField control={control} />
      <RowGroup>
        <SwitchRow
          icon="people-outline"
          title={t('onboarding.visibleInPeople')}
          subtitle={t('onboarding.visibleInPeopleHint')}
          value={visibleInPeople.value}
          onValueChange={visibleInPeople.onChange}
        />
      </RowGroup>
    </>
  );
};

export default ProfileFields;
