import { useState } from 'react';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useViewerPosition } from '../../../hooks/useViewerPosition';

const DEFAULT_CHOICES = { category: null, serviceLanguage: null, sort: 'rating' };

/** `filter` is the query of GET /places. It holds the position only when sorting by distance. */
export const usePlaceFilter = () => {
  const { cityId } = useCurrentUser();
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const needsPosition = choices.sort === 'distance';
  const { position } = useViewerPosition({ shouldRequestPermission: needsPosition });

  return {
    filter: { cityId, ...choices, ...(needsPosition && position) },
    updateFilter: (changes) => setChoices({ ...choices, ...changes }),
  };
};
