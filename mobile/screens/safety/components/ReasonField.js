import { REPORT_REASONS } from '@guzhi/contract/reports';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Field from '../../../components/Field';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';

const ReasonField = ({ control }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'reason' });
  const label = t('safety.report.reason');

  return (
    <Field label={label} error={fieldState.error && t('safety.report.reasonRequired')}>
      <View role="radiogroup" aria-label={label}>
        <RowGroup>
          {REPORT_REASONS.map((reason) => {
            const isSelected = reason === field.value;
            return (
              <ListRow
                key={reason}
                role="radio"
                aria-checked={isSelected}
                title={t(`safety.reasons.${reason}`)}
                subtitle={t(`safety.report.examples.${reason}`)}
                right={
                  <Icon
                    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    size={24}
                    color={isSelected ? 'primary' : 'textSecondary'}
                  />
                }
                hasChevron={false}
                onPress={() => field.onChange(reason)}
              />
            );
          })}
        </RowGroup>
      </View>
    </Field>
  );
};

export default ReasonField;
