import { articleTextSchema } from '@guzhi/contract/articles';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useUploads } from '../../../../hooks/useUploads';
import { useZodForm } from '../../../../hooks/useZodForm';
import { pickFormFields } from '../articleFields';

/** The editor's inputs. All of `initialState` but `article` comes only from a draft on the device. */
export const useArticleForm = (initialState) => {
  const { article } = initialState;
  const form = useZodForm(articleTextSchema, {
    mode: 'onChange',
    defaultValues: pickFormFields(initialState.fields ?? article),
  });
  const coverUploads = useUploads({
    draftItems: initialState.coverItems,
    media: article.cover ? [article.cover] : [],
    maxImageCount: 1,
  });
  const [images, setImages] = useState(initialState.images ?? article.images);

  const fields = useWatch({ control: form.control });
  const [coverItem] = coverUploads.items;
  // Until its upload ends, the item's own id marks the cover as changed.
  const cover = coverItem ? (coverItem.media ?? coverItem) : null;
  const coverItems = coverUploads.draftItems;

  const setField = (name, value) => {
    if (name === 'cover') coverUploads.replaceMedia(value ? [value] : []);
    else form.setValue(name, value, { shouldValidate: true });
  };

  return {
    form,
    coverUploads,
    images,
    values: useMemo(() => ({ ...fields, cover }), [fields, cover]),
    draftState: useMemo(() => ({ fields, coverItems, images }), [fields, coverItems, images]),
    getValues: () => ({ ...form.getValues(), cover }),
    setField,
    addImages: (addedImages) => setImages((currentImages) => [...currentImages, ...addedImages]),
  };
};
