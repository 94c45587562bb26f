import { useTranslation } from 'react-i18next';

import LanguageToggle from '../../../components/LanguageToggle';
import { useChangeLanguage } from '../../../hooks/useChangeLanguage';

const InterfaceLanguageToggle = ({ style }) => {
  const { i18n } = useTranslation();
  const changeLanguage = useChangeLanguage();

  return (
    <LanguageToggle
      value={i18n.language === 'en' ? 'en' : 'zh'}
      onChange={(language) => changeLanguage({ language })}
      style={style}
    />
  );
};

export default InterfaceLanguageToggle;
