import { HIDE_SCOPES } from '@guzhi/contract/moderation';
import { REPORT_REASONS } from '@guzhi/contract/reports';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ChipGroup from '../../../components/ChipGroup';
import RowGroup from '../../../components/RowGroup';
import SwitchRow from '../../../components/SwitchRow';

// A target that is already hidden stays hidden.
const listHideScopes = ({ hiddenBy }) =>
  HIDE_SCOPES.filter((scope) => scope !== 'none' || hiddenBy === null);

/** The fields that only some actions have. */
const ActionOptions = ({ control, item, action }) => {
  const { t } = useTranslation();
  const { field: reasonField } = useController({ control, name: 'reason' });
  const { field: scopeField } = useController({ control, name: 'hideScope' });
  const { field: restoreField } = useController({ control, name: 'shouldRestoreContent' });

  return (
    <>
      {(action === 'hide' || action === 'suspend') && (
        <ChipGroup
          label={t('moderation.form.reason')}
          options={REPORT_REASONS.map((value) => ({ value, label: t(`safety.reasons.${value}`) }))}
          value={reasonField.value}
          onChange={reasonField.onChange}
          isRequired
        />
      )}
      {action === 'suspend' && (
        <ChipGroup
          label={t('moderation.form.hideScope')}
          options={listHideScopes(item).map((value) => ({
            value,
            label: t(`moderation.form.hideScopes.${value}`),
          }))}
          value={scopeField.value}
          onChange={scopeField.onChange}
          isRequired
        />
      )}
      {action === 'unsuspend' && (
        <RowGroup>
          <SwitchRow
            title={t('moderation.form.restoreContent')}
            subtitle={t('moderation.form.restoreContentHint')}
            value={restoreField.value}
            onValueChange={restoreField.onChange}
          />
        </RowGroup>
      )}
    </>
  );
};

export default ActionOptions;
