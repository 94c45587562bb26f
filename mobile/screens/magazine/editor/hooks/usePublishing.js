import { findMissingFields } from '@guzhi/contract/articles';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playLightHaptic } from '../../../../utils/haptics';
import { showToast } from '../../../../utils/toast';

/** Publishes or updates the article. `onInvalid(fieldName)` gets the first field that prevents it. */
export const usePublishing = ({ form, values }, saveMutation, onInvalid) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAttempted, setIsAttempted] = useState(false);

  const handlePublished = () => {
    navigation.goBack();
    playLightHaptic();
    showToast(t('magazine.editor.published'));
  };

  const revealFirstError = (fieldErrors = {}) => {
    const [fieldName] = Object.keys(fieldErrors);
    if (fieldName) onInvalid(fieldName);
  };

  const publishTexts = (texts) => {
    const missingFields = findMissingFields({ ...texts, coverId: values.cover?.id });
    if (missingFields.length === 0) {
      saveMutation.mutate(
        { status: 'published' },
        { onSuccess: handlePublished, onError: (error) => revealFirstError(error.fields) },
      );
      return;
    }
    const fieldErrors = missingFields.map((name) => [name, { code: 'required' }]);
    form.showServerErrors({ fields: Object.fromEntries(fieldErrors) });
    setIsAttempted(true);
    showToast(t('magazine.editor.incomplete'), 'error');
    onInvalid(missingFields[0]);
  };

  return {
    publish: form.handleSubmit(publishTexts, revealFirstError),
    isPublishing: saveMutation.isPending && saveMutation.variables.status === 'published',
    coverError: isAttempted && !values.cover ? t('magazine.editor.coverRequired') : undefined,
  };
};
