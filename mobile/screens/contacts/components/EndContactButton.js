import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import { useEndContact } from '../hooks/useContacts';

/** Declines or withdraws, by the state of `contact`, after a confirmation. */
const EndContactButton = ({ contact, ...buttonProps }) => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: endContact, isPending } = useEndContact();
  const getText = (key) =>
    t(`contacts.${contact.state}.end.${key}`, { name: contact.user.displayName });

  return (
    <>
      <Button
        size="small"
        label={getText('action')}
        onPress={() => setIsConfirming(true)}
        isLoading={isPending}
        requiresWrite
        {...buttonProps}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={getText('title')}
        message={getText('message')}
        confirmLabel={getText('confirm')}
        onConfirm={() => endContact(contact)}
      />
    </>
  );
};

export default EndContactButton;
