/** The item with the lowest cost, or undefined when there are no items. */
export const findMinimum = (items, getCost) => {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))];
};
