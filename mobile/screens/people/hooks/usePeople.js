import { MAX_LENGTH } from '@guzhi/contract/limits';
import { countGraphemes } from '@guzhi/contract/text';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { getCells, getMembers, getSchools } from '../../../services/peopleApi';
import { peopleKeys } from './peopleCache';

/** `filter` is `{cityId, interest?, industry?, school?, cellId?}`. */
export const useMembers = (filter) =>
  usePagedQuery({
    queryKey: peopleKeys.members(filter),
    fetchPage: ({ cursor, signal }) => getMembers({ ...filter, cursor }, { signal }),
  });

export const useCells = (filter) =>
  useQuery({
    queryKey: peopleKeys.cells(filter),
    queryFn: ({ signal }) => getCells(filter, { signal }),
  });

export const useSchools = ({ cityId, text, limit }) => {
  const q = useDebouncedValue(text.trim());

  return useQuery({
    queryKey: peopleKeys.schools({ cityId, q, limit }),
    queryFn: ({ signal }) => getSchools({ cityId, q, limit }, { signal }),
    select: (page) => page.items.map((school) => school.name),
    enabled: Boolean(cityId) && countGraphemes(q) <= MAX_LENGTH.school,
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });
};
