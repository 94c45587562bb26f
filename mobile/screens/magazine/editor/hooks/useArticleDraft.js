import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';

import { useAdapters } from '../../../../hooks/useAdapters';
import { useCurrentUser } from '../../../../hooks/useCurrentUser';
import { useDraft } from '../../../../hooks/useDraft';
import { deleteDraft, writeDraft } from '../../../../services/draftStore';
import { findChangedFields, getDraftKind } from '../articleFields';

const ownerIdsByKind = new Map();

/** Returns `isOwner()`, which is true until another editor of the draft `kind` gets the focus. */
const useDraftOwnership = (kind) => {
  const editorId = useId();

  useFocusEffect(
    useCallback(() => {
      ownerIdsByKind.set(kind, editorId);
    }, [kind, editorId]),
  );

  return useCallback(() => ownerIdsByKind.get(kind) === editorId, [kind, editorId]);
};

/** The device's copy of the input that `article` lacks. */
export const useArticleDraft = (article, { form, draftState, getValues }) => {
  const { crashReporter } = useAdapters();
  const userId = useCurrentUser().id;
  // A closed editor's late response must not delete the input of a reopened one.
  const isOwner = useDraftOwnership(getDraftKind(article.id));
  const draft = useDraft(getDraftKind(article.id), { isWritable: isOwner });

  // A response can arrive after the screen has closed, when no effect would update the copy.
  const rebaseDraft = (serverArticle) => {
    if (!isOwner()) return;

    const kind = getDraftKind(serverArticle.id);
    const values = getValues();
    const isCoverChanged = findChangedFields(article, values).includes('cover');
    const cover = isCoverChanged ? values.cover : serverArticle.cover;
    draft.clear();
    if (findChangedFields(serverArticle, { ...values, cover }).length === 0) {
      deleteDraft(userId, kind).catch(crashReporter.recordError);
      return;
    }

    const payload = {
      article: serverArticle,
      fields: form.getValues(),
      images: [...draftState.images, ...serverArticle.images],
      coverItems: isCoverChanged ? draftState.coverItems : undefined,
    };
    writeDraft(userId, kind, { payload }).catch(crashReporter.recordError);
  };

  return { draft, rebaseDraft };
};
