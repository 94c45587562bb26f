const MEGABYTE = 1024 * 1024;
const HOUR_SEC = 3600;
const DAY_SEC = 24 * HOUR_SEC;

export const REQUEST_TIMEOUT_MS = 15_000;
export const MAX_JSON_BYTES = 256 * 1024;
export const MAX_ARTICLE_JSON_BYTES = MEGABYTE;

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 50;

export const MAX_GRAPHEME_CODE_POINTS = 16;
export const MAX_INDEXED_KEY_BYTES = 1000;

/** Text lengths, in graphemes. */
export const MAX_LENGTH = {
  displayName: 30,
  title: 100,
  tag: 20,
  postBody: 5000,
  reply: 2000,
  review: 2000,
  description: 5000,
  note: 500,
  articleBody: 50_000,
  school: 60,
  address: 200,
  searchQuery: 50,
};
export const MIN_REVIEW_LENGTH = 10;

export const MAX_TAG_COUNT = 5;
export const MAX_EVENT_CAPACITY = 500;

export const MAX_IMAGE_COUNT = 9;
export const MAX_IMAGE_BYTES = 25 * MEGABYTE;
export const MAX_IMAGE_PIXELS = 100_000_000;
export const MAX_VIDEO_BYTES = 200 * MEGABYTE;
export const MAX_VIDEO_DURATION_SEC = 180;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
export const MAX_SIGN_IN_CODE_ATTEMPTS = 5;

export const RATE_LIMITS = {
  signInCodesPerMinute: { limit: 1, windowSec: 60 },
  signInCodesPerDay: { limit: 10, windowSec: DAY_SEC },
  signInCodesPerIpAddress: { limit: 200, windowSec: HOUR_SEC },
  posts: { limit: 30, windowSec: HOUR_SEC },
  replies: { limit: 120, windowSec: HOUR_SEC },
  reviews: { limit: 30, windowSec: HOUR_SEC },
  places: { limit: 30, windowSec: HOUR_SEC },
  events: { limit: 20, windowSec: HOUR_SEC },
  reports: { limit: 30, windowSec: HOUR_SEC },
  uploads: { limit: 200, windowSec: HOUR_SEC },
  uploadBytes: { limit: 2048 * MEGABYTE, windowSec: HOUR_SEC },
  accountExports: { limit: 5, windowSec: HOUR_SEC },
  contactRequests: { limit: 10, windowSec: DAY_SEC },
  eventAnnouncements: { limit: 5, windowSec: DAY_SEC },
  eventChangeMails: { limit: 5, windowSec: DAY_SEC },
};
