import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import ErrorNotice from '../../components/ErrorNotice';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import ExportRow from './components/ExportRow';
import ScrollScreen from './components/ScrollScreen';
import { useDeleteAccount } from './hooks/useDeleteAccount';

const EFFECT_ICONS = {
  profile: 'person-outline',
  media: 'images-outline',
  events: 'calendar-outline',
};

const DeleteAccountScreen = () => {
  const { t } = useTranslation();
  const { mutate: deleteAccount, isPending, error } = useDeleteAccount();
  const [deleteContent, setDeleteContent] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  const contentEffect = t(
    deleteContent ? 'settings.deletion.contentDeleted' : 'settings.deletion.contentKept',
  );

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        variant="danger"
        label={t('settings.deletion.submit')}
        isLoading={isPending}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <ScrollScreen title={t('settings.deletion.title')} footer={footer}>
      <Notice icon="warning" text={t('settings.deletion.warning')} />
      <RowGroup title={t('settings.deletion.effectsTitle')}>
        {Object.entries(EFFECT_ICONS).map(([effect, icon]) => (
          <ListRow
            key={effect}
            left={<Icon name={icon} color="textSecondary" />}
            title={t(`settings.deletion.effects.${effect}.title`)}
            subtitle={t(`settings.deletion.effects.${effect}.hint`)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('settings.deletion.optionsTitle')}>
        <SwitchRow
          icon="chatbubbles-outline"
          title={t('settings.deletion.deleteContent')}
          subtitle={contentEffect}
          value={deleteContent}
          onValueChange={setDeleteContent}
          disabled={isPending}
        />
        <ExportRow />
      </RowGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('settings.deletion.confirmTitle')}
        message={`${contentEffect}\n${t('common.irreversible')}`}
        confirmLabel={t('settings.deletion.confirm')}
        onConfirm={() => deleteAccount({ deleteContent })}
      />
    </ScrollScreen>
  );
};

export default DeleteAccountScreen;
