import { getLocaleTag } from '@guzhi/contract/common';
import { useTranslation } from 'react-i18next';

import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { useChangeLanguage } from '../../../hooks/useChangeLanguage';

// Each name is in its own language, so that a reader finds it whatever the interface shows.
const LANGUAGE_CHOICES = [
  { name: '简体中文', locale: { language: 'zh', chineseScript: 'simplified' } },
  { name: 'English', locale: { language: 'en' } },
];

const LanguageChoices = () => {
  const { t, i18n } = useTranslation();
  const changeLanguage = useChangeLanguage();

  return (
    <RowGroup title={t('settings.language')}>
      {LANGUAGE_CHOICES.map(({ name, locale }) => {
        const isSelected = getLocaleTag(locale) === i18n.resolvedLanguage;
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
