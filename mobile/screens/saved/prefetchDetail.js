import { getArticle } from '../../services/articlesApi';
import { getEvent } from '../../services/eventsApi';
import { getPlace, getPlaceReviews } from '../../services/placesApi';
import { getPost, getReplies } from '../../services/postsApi';
import { eventKeys } from '../events/hooks/eventCache';
import { forumKeys } from '../forum/hooks/postCache';
import { magazineKeys } from '../magazine/hooks/articleCache';
import { placeKeys } from '../places/hooks/placeCache';

const DETAIL_QUERIES = {
  post: {
    getKey: forumKeys.post,
    fetchDetail: getPost,
    getListKey: forumKeys.replies,
    fetchList: getReplies,
  },
  place: {
    getKey: placeKeys.place,
    fetchDetail: getPlace,
    getListKey: placeKeys.placeReviews,
    fetchList: getPlaceReviews,
  },
  event: { getKey: eventKeys.event, fetchDetail: getEvent },
  article: { getKey: magazineKeys.article, fetchDetail: getArticle },
};

/** Loads what an item's detail screen shows first, unless the cache already has it. */
export const prefetchDetail = async (queryClient, { type, id }) => {
  const { getKey, fetchDetail, getListKey, fetchList } = DETAIL_QUERIES[type];
  await queryClient.query({
    queryKey: getKey(id),
    queryFn: () => fetchDetail(id),
    staleTime: 'static',
  });
  if (!fetchList) return;
  await queryClient.infiniteQuery({
    queryKey: getListKey(id),
    queryFn: () => fetchList(id),
    initialPageParam: null,
    staleTime: 'static',
  });
};
