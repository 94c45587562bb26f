import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import { useSaveToggle } from '../hooks/useSaveToggle';

const SaveButton = ({ target }) => {
  const { t } = useTranslation();
  const { isSaved, toggleSaved } = useSaveToggle(target);

  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color={isSaved ? 'amber' : 'text'}
      label={t(isSaved ? 'saved.remove' : 'saved.add')}
      onPress={toggleSaved}
      requiresWrite
    />
  );
};

export default SaveButton;
