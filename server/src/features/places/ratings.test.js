import { describe, expect, it } from 'vitest';

import { summarizeRatings } from './ratings.js';

describe('summarizeRatings', () => {
  it.each([
    [4.25, 4.3, [0, 0, 0, 3, 1]],
    [4.35, 4.4, [0, 0, 0, 13, 7]],
    [1.15, 1.2, [17, 3, 0, 0, 0]],
    [4.33, 4.3, [0, 0, 0, 2, 1]],
  ])('rounds a mean of %d to %d', (_, expectedAverage, ratingCounts) => {
    expect(summarizeRatings(ratingCounts).ratingAvg).toBe(expectedAverage);
  });

  it('scores fifty reviews at 4.8 above one at 5', () => {
    const { ratingScore } = summarizeRatings([0, 0, 0, 10, 40]);

    expect(ratingScore).toBeGreaterThan(summarizeRatings([0, 0, 0, 0, 1]).ratingScore);
  });
});
