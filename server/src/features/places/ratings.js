import { RATINGS } from '@guzhi/contract/places';

import { updatePlaceRow } from './placeQueries.js';
import { countVisibleRatings } from './reviewQueries.js';

// `ratingScore` is the mean as if every place also had 5 reviews of 3.5 stars.
const PRIOR_REVIEW_COUNT = 5;
const PRIOR_RATING = 3.5;

const sumNumbers = (numbers) => numbers.reduce((sum, number) => sum + number, 0);

/** `ratingCounts[index]` is the number of reviews rated `RATINGS[index]`. */
export const summarizeRatings = (ratingCounts) => {
  const ratingCount = sumNumbers(ratingCounts);
  if (ratingCount === 0) return { ratingCounts, ratingCount, ratingAvg: 0, ratingScore: 0 };

  const starCount = sumNumbers(ratingCounts.map((count, index) => count * RATINGS[index]));
  return {
    ratingCounts,
    ratingCount,
    // Multiplying before dividing keeps a half exact, so that 4.35 rounds to 4.4.
    ratingAvg: Math.round((starCount * 10) / ratingCount) / 10,
    ratingScore:
      (starCount + PRIOR_RATING * PRIOR_REVIEW_COUNT) / (ratingCount + PRIOR_REVIEW_COUNT),
  };
};

/** Recounts a place's visible reviews. The transaction must hold `lockPlace`. */
export const recomputeRating = async (db, placeId) => {
  const rows = await countVisibleRatings(db, placeId);
  const ratingCounts = RATINGS.map(
    (rating) => rows.find((row) => row.rating === rating)?.reviewCount ?? 0,
  );
  await updatePlaceRow(db, placeId, summarizeRatings(ratingCounts));
};
