import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDraft } from '../../hooks/useDraft';
import { createBlankArticle, getDraftKind } from './editor/articleFields';
import ArticleEditor from './editor/components/ArticleEditor';
import { useEditableArticle } from './hooks/useArticles';

/** Unsaved work on the device comes first, then the server's article, or offline the cached one. */
const findInitialState = ({ id, draft, query, city }) => {
  if (!draft.isLoaded) return null;
  if (draft.initialValues) return draft.initialValues;
  if (!id) return { article: createBlankArticle(city) };

  const isSettled = query.isFetchedAfterMount || query.isPaused;
  return isSettled && query.data && query.error?.status !== 404 ? { article: query.data } : null;
};

/** Writes a new article, or edits the article `id`. */
const ArticleEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const id = route.params?.id;
  const { city } = useCurrentUser();
  const draft = useDraft(getDraftKind(id));
  const query = useEditableArticle(id);
  const title = t(id ? 'magazine.editor.editTitle' : 'magazine.editor.newTitle');

  // Held in state, so that a later refetch or failure cannot unmount the form.
  const [initialState, setInitialState] = useState(null);
  if (initialState) return <ArticleEditor title={title} initialState={initialState} />;

  const loadedState = findInitialState({ id, draft, query, city });
  if (loadedState) setInitialState(loadedState);
  return (
    <Screen title={title}>
      <QueryFallback query={query} />
    </Screen>
  );
};

export default ArticleEditorScreen;
