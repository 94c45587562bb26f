import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import { useSession } from '../../../hooks/useSession';

const SignOutButton = () => {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button variant="secondary" label={t('auth.signOut')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.confirm')}
        onConfirm={signOut}
      />
    </>
  );
};

export default SignOutButton;
