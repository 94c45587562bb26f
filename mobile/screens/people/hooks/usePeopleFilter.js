import { MAX_CELL_ID_COUNT } from '@guzhi/contract/people';
import { useState } from 'react';

const NO_CRITERIA = { interest: null, industry: null, school: null };

/** `cellIds` is the cluster that was tapped on the map, or null for the whole city. */
export const usePeopleFilter = () => {
  const [criteria, setCriteria] = useState(NO_CRITERIA);
  const [cellIds, setCellIds] = useState(null);

  // Other criteria give other clusters, so the selected one ceases to exist.
  const updateCriteria = (changes) => {
    setCriteria({ ...criteria, ...changes });
    setCellIds(null);
  };

  return {
    criteria,
    cellIds,
    isFiltered: [cellIds, ...Object.values(criteria)].some(Boolean),
    updateCriteria,
    // A cluster over the limit spans 500 km², which the list of the whole city describes as well.
    selectCells: (ids) => setCellIds(ids.length <= MAX_CELL_ID_COUNT ? ids : null),
    clearCells: () => setCellIds(null),
    clearFilter: () => updateCriteria(NO_CRITERIA),
  };
};
