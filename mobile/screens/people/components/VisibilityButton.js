import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import Sheet from '../../../components/Sheet';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import PeopleVisibility from './PeopleVisibility';

const VisibilityButton = () => {
  const { t } = useTranslation();
  const { visibleInPeople } = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={visibleInPeople ? 'eye-outline' : 'eye-off-outline'}
        label={t('people.visibility')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('people.visibility')}>
        <PeopleVisibility />
      </Sheet>
    </>
  );
};

export default VisibilityButton;
