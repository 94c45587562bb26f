import { MAX_LENGTH } from '@guzhi/contract/limits';
import { useTranslation } from 'react-i18next';

import FormTextField from '../../../../components/FormTextField';
import LanguageToggle from '../../../../components/LanguageToggle';
import ImageField from '../../../../components/media/ImageField';
import { FIELDS_BY_LANGUAGE } from '../articleFields';
import AudienceField from './AudienceField';

const BODY_MIN_HEIGHT = 260;

const EditorFields = ({
  articleForm,
  savedCity,
  coverError,
  language,
  onLanguageChange,
  onSelectionChange,
}) => {
  const { t } = useTranslation();
  const { form, coverUploads, values, setField } = articleForm;
  const { title, body } = FIELDS_BY_LANGUAGE[language];

  return (
    <>
      <LanguageToggle value={language} onChange={onLanguageChange} />
      <FormTextField
        key={title}
        control={form.control}
        name={title}
        label={t(`magazine.fields.${title}`)}
        maxGraphemeCount={MAX_LENGTH.title}
      />
      <FormTextField
        key={body}
        control={form.control}
        name={body}
        label={t(`magazine.fields.${body}`)}
        hint={t('magazine.editor.bodyHint')}
        multiline
        minHeight={BODY_MIN_HEIGHT}
        onSelectionChange={(event) => onSelectionChange(event.nativeEvent.selection)}
      />
      <ImageField
        uploads={coverUploads}
        shape="cover"
        label={t('magazine.fields.cover')}
        error={coverError}
      />
      <AudienceField
        city={values.city}
        savedCity={savedCity}
        onChange={(city) => setField('city', city)}
      />
    </>
  );
};

export default EditorFields;
