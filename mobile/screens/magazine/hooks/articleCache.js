import { findCachedItem, refreshPagedQueries } from '../../../services/pagedCache';
import { HOME_QUERY_KEY } from '../../../services/queryClient';

export const magazineKeys = {
  lists: ['magazine', 'lists'],
  cityList: (cityId) => ['magazine', 'lists', 'city', cityId],
  deskLists: ['magazine', 'lists', 'desk'],
  deskList: (status) => ['magazine', 'lists', 'desk', status],
  article: (id) => ['magazine', 'article', id],
  bodyPreview: (request) => ['magazine', 'bodyPreview', request],
};

export const findArticleCard = (queryClient, id) =>
  findCachedItem(queryClient, magazineKeys.lists, id) ??
  queryClient
    .getQueriesData({ queryKey: HOME_QUERY_KEY })
    .map(([, home]) => home?.article)
    .find((card) => card?.id === id);

export const cacheSavedArticle = (queryClient, article) => {
  queryClient.setQueryData(magazineKeys.article(article.id), article);
  // An article that was never published is only on the desk.
  refreshPagedQueries(
    queryClient,
    article.publishedAt ? magazineKeys.lists : magazineKeys.deskLists,
  );
  if (article.publishedAt) queryClient.invalidateQueries({ queryKey: HOME_QUERY_KEY });
};

export const evictDeletedArticle = (queryClient, id) => {
  queryClient.invalidateQueries({ queryKey: magazineKeys.article(id) });
  refreshPagedQueries(queryClient, magazineKeys.deskLists);
};
