import { useQuery, useQueryClient } from '@tanstack/react-query';

import { usePagedQuery } from '../../../hooks/usePagedQuery';
import {
  getArticle,
  getArticles,
  getDeskArticles,
  previewArticleBody,
} from '../../../services/articlesApi';
import { findArticleCard, magazineKeys } from './articleCache';

export const useCityArticles = (cityId) =>
  usePagedQuery({
    queryKey: magazineKeys.cityList(cityId),
    fetchPage: ({ cursor, signal }) => getArticles({ cityId, cursor }, { signal }),
  });

export const useDeskArticles = (status) =>
  usePagedQuery({
    queryKey: magazineKeys.deskList(status),
    fetchPage: ({ cursor, signal }) => getDeskArticles({ status, cursor }, { signal }),
  });

const buildArticleQuery = (id) => ({
  queryKey: magazineKeys.article(id),
  queryFn: ({ signal }) => getArticle(id, { signal }),
});

/** While the article loads, `data` is its card, which has no bodies. */
export const useArticle = (id) => {
  const queryClient = useQueryClient();
  return useQuery({
    ...buildArticleQuery(id),
    placeholderData: () => findArticleCard(queryClient, id),
  });
};

export const useEditableArticle = (id) =>
  useQuery({ ...buildArticleQuery(id), enabled: Boolean(id), refetchOnMount: 'always' });

export const useBodyPreview = (request) =>
  useQuery({
    queryKey: magazineKeys.bodyPreview(request),
    queryFn: ({ signal }) => previewArticleBody(request, { signal }),
    gcTime: 0,
    meta: { isTransient: true },
  });
