import { useTranslation } from 'react-i18next';

import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { useChangeLanguage } from '../../../hooks/useChangeLanguage';
import { INTERFACE_LANGUAGES } from '../../../locales/interfaceLanguages';

const LanguageChoices = () => {
  const { t, i18n } = useTranslation();
  const changeLanguage = useChangeLanguage();

  return (
    <RowGroup title={t('settings.language')}>
      {Object.entries(INTERFACE_LANGUAGES).map(([localeTag, { name, locale }]) => {
        const isSelected = localeTag === i18n.language;
        return (
          <ListRow
            key={name}
            role="radio"
            aria-checked={isSelected}
            title={name}
            right={isSelected && <Icon name="checkmark-circle" size={22} color="primary" />}
            hasChevron={false}
            onPress={() => changeLanguage(locale)}
          />
        );
      })}
    </RowGroup>
  );
};

export default LanguageChoices;
