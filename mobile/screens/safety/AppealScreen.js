import { MAX_LENGTH } from '@guzhi/contract/limits';
import { useTranslation } from 'react-i18next';

import FormScreen from '../../components/FormScreen';
import FormTextField from '../../components/FormTextField';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard';
import DecisionCard from './components/DecisionCard';
import { useAppealForm } from './hooks/useDecisions';

const AppealScreen = ({ route }) => {
  const { t } = useTranslation();
  const { decision } = route.params;
  const { control, guardProps, formScreenProps } = useAppealForm(decision.id);

  return (
    <FormScreen
      title={t('safety.appeal.action')}
      submitLabel={t('safety.appeal.submit')}
      requiresWrite={false}
      {...formScreenProps}
    >
      <DecisionCard decision={decision} />
      <FormTextField
        control={control}
        name="text"
        label={t('safety.appeal.text')}
        hint={t('safety.appeal.hint')}
        maxGraphemeCount={MAX_LENGTH.note}
        multiline
        minHeight={140}
      />
      <UnsavedChangesGuard {...guardProps} />
    </FormScreen>
  );
};

export default AppealScreen;
