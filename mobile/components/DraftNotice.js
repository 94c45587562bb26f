import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from './ConfirmSheet';
import Notice from './Notice';

/** Tells the user that a form opened with their draft, and lets them discard it. */
const DraftNotice = ({ onDiscard }) => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Notice
        icon="document-text"
        color="primary"
        text={t('common.draft.restored')}
        actionLabel={t('common.draft.startOver')}
        onAction={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('common.draft.discardTitle')}
        message={t('common.irreversible')}
        confirmLabel={t('common.draft.discard')}
        onConfirm={onDiscard}
      />
    </>
  );
};

export default DraftNotice;
