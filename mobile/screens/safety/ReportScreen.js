import { MAX_LENGTH } from '@guzhi/contract/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FormScreen from '../../components/FormScreen';
import FormTextField from '../../components/FormTextField';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard';
import ReasonField from './components/ReasonField';
import { useReportForm } from './hooks/useReportForm';

const ReportScreen = ({ route }) => {
  const { t } = useTranslation();
  const { target } = route.params;
  const [shouldBlock, setShouldBlock] = useState(false);
  const { control, guardProps, formScreenProps } = useReportForm(target, { shouldBlock });

  return (
    <FormScreen
      title={t(`safety.report.titles.${target.type}`)}
      submitLabel={t('safety.report.submit')}
      {...formScreenProps}
    >
      <Notice icon="lock-closed" color="primary" text={t('safety.report.privacy')} />
      <ReasonField control={control} />
      <FormTextField
        control={control}
        name="note"
        label={t('safety.report.note')}
        placeholder={t('safety.report.notePlaceholder')}
        maxGraphemeCount={MAX_LENGTH.note}
        isOptional
        multiline
        minHeight={88}
      />
      {target.type !== 'place' && (
        <RowGroup>
          <SwitchRow
            title={t('safety.report.alsoBlock')}
            subtitle={t('safety.report.alsoBlockHint')}
            value={shouldBlock}
            onValueChange={setShouldBlock}
          />
        </RowGroup>
      )}
      <UnsavedChangesGuard {...guardProps} />
    </FormScreen>
  );
};

export default ReportScreen;
