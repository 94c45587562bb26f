import { MAX_LENGTH } from '@guzhi/contract/limits';
import { countGraphemes } from '@guzhi/contract/text';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getTags } from '../../../services/postsApi';
import { forumKeys } from './postCache';

const selectNames = (page) => page.items.map((tag) => tag.name);

/** The names of the city's most used tags, or of those that match `searchText`. */
export const useTags = (cityId, searchText = '') => {
  const isSearch = searchText !== '';

  return useQuery({
    queryKey: forumKeys.tagList({ cityId, searchText }),
    queryFn: ({ signal }) => getTags({ cityId, q: searchText || undefined }, { signal }),
    select: selectNames,
    enabled: countGraphemes(searchText) <= MAX_LENGTH.tag,
    placeholderData: isSearch ? keepPreviousData : undefined,
    meta: { isTransient: isSearch },
  });
};
