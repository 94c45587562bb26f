import { useAdapters } from '../../../../hooks/useAdapters';
import { useCurrentUser } from '../../../../hooks/useCurrentUser';
import { useDraft } from '../../../../hooks/useDraft';
import { deleteDraft, writeDraft } from '../../../../services/draftStore';
import { findChangedFields, getDraftKind } from '../articleFields';

/** The device's copy of the input that `article` lacks. */
export const useArticleDraft = (article, { form, draftState, getValues }) => {
  const { crashReporter } = useAdapters();
  const userId = useCurrentUser().id;
  const draft = useDraft(getDraftKind(article.id));

  // A response can arrive after the screen has closed, when no effect would update the copy.
  const rebaseDraft = (serverArticle) => {
    const kind = getDraftKind(serverArticle.id);
    const values = getValues();
    const isCoverChanged = findChangedFields(article, values).includes('cover');
    const cover = isCoverChanged ? values.cover : serverArticle.cover;
    draft.clear();
    if (findChangedFields(serverArticle, { ...values, cover }).length === 0) {
      return deleteDraft(userId, kind).catch(crashReporter.recordError);
    }

    const payload = {
      article: serverArticle,
      fields: form.getValues(),
      images: [...draftState.images, ...serverArticle.images],
      coverItems: isCoverChanged ? draftState.coverItems : undefined,
    };
    return writeDraft(userId, kind, { payload }).catch(crashReporter.recordError);
  };

  return { draft, rebaseDraft };
};
