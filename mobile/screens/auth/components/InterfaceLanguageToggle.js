import { useTranslation } from 'react-i18next';

import SegmentedTabs from '../../../components/SegmentedTabs';
import { useChangeLanguage } from '../../../hooks/useChangeLanguage';
import { INTERFACE_LANGUAGES } from '../../../locales/interfaceLanguages';

const LANGUAGE_OPTIONS = Object.entries(INTERFACE_LANGUAGES).map(([localeTag, { shortName }]) => ({
  value: localeTag,
  label: shortName,
}));

const InterfaceLanguageToggle = ({ style }) => {
  const { i18n } = useTranslation();
  const changeLanguage = useChangeLanguage();

  return (
    <SegmentedTabs
      options={LANGUAGE_OPTIONS}
      value={i18n.language}
      onChange={(localeTag) => changeLanguage(INTERFACE_LANGUAGES[localeTag].locale)}
      style={style}
    />
  );
};

export default InterfaceLanguageToggle;
