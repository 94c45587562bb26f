import { buildImageMarkdown } from '@guzhi/contract/markdown';
import { useRef } from 'react';

import { FIELDS_BY_LANGUAGE } from '../articleFields';
import { insertBlock } from '../markdownEdits';
import { useBodyImageUpload } from './useBodyImageUpload';

/** `editBody(edit, argument)` applies one of the markdownEdits at the cursor of `language`'s body. */
export const useBodyEditing = ({ getValues, setField, addImages }, language) => {
  const fieldName = FIELDS_BY_LANGUAGE[language].body;
  const selectionsRef = useRef(new Map());

  const editBody = (edit, argument) => {
    const body = getValues()[fieldName];
    const endOfBody = { start: body.length, end: body.length };
    setField(fieldName, edit(body, selectionsRef.current.get(fieldName) ?? endOfBody, argument));
  };

  const imageUpload = useBodyImageUpload((image) => {
    addImages([image]);
    editBody(insertBlock, buildImageMarkdown(image.id));
  });

  return {
    editBody,
    imageUpload,
    setSelection: (selection) => selectionsRef.current.set(fieldName, selection),
  };
};
