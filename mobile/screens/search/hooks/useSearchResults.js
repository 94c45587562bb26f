import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { getSearchResults } from '../../../services/searchApi';
import { eventKeys } from '../../events/hooks/eventCache';
import { forumKeys } from '../../forum/hooks/postCache';
import { magazineKeys } from '../../magazine/hooks/articleCache';
import { placeKeys } from '../../places/hooks/placeCache';

// Under its type's lists, a result opens its detail at once, and follows edits and deletions.
const LIST_KEYS = {
  post: forumKeys.postLists,
  place: placeKeys.lists,
  event: eventKeys.lists,
  article: magazineKeys.lists,
};

// An empty result is not kept, as it would claim that the new text has no match.
const keepPreviousResults = (data) => (data?.pages[0].items.length > 0 ? data : undefined);

/** `params` is `{cityId, type, q}`. The previous results stay while the next ones load. */
export const useSearchResults = (params) =>
  usePagedQuery({
    queryKey: [...LIST_KEYS[params.type], 'search', params],
    fetchPage: ({ cursor, signal }) => getSearchResults({ ...params, cursor }, { signal }),
    enabled: params.q !== '',
    placeholderData: keepPreviousResults,
    meta: { isTransient: true },
  });
