import { createId, toUserSummary } from './records.js';

export const buildCity = (overrides) => ({
  id: createId(),
  nameZh: '多伦多',
  nameZhHant: '多倫多',
  nameEn: 'Toronto',
  region: 'Ontario',
  regionZh: '安大略省',
  regionZhHant: '安大略省',
  countryCode: 'CA',
  lat: 43.7,
  lng: -79.42,
  timeZone: 'America/Toronto',
  ...overrides,
});

export const TORONTO = buildCity();

export const VANCOUVER = buildCity({
  nameZh: '温哥华',
  nameZhHant: '溫哥華',
  nameEn: 'Vancouver',
  region: 'British Columbia',
  regionZh: '不列颠哥伦比亚省',
  regionZhHant: '不列顛哥倫比亞省',
  lat: 49.25,
  lng: -123.12,
  timeZone: 'America/Vancouver',
});

/** The fields of a user who has signed in but not completed onboarding. */
export const NEW_USER_FIELDS = { displayName: null, cityId: null, city: null };

export const buildUser = (overrides) => ({
  id: createId(),
  authId: 'email:member@example.com',
  email: 'member@example.com',
  displayName: 'Test Member',
  avatarId: null,
  avatarUrl: null,
  cityId: TORONTO.id,
  city: TORONTO,
  language: 'en',
  chineseScript: 'simplified',
  interests: [],
  industry: null,
  school: null,
  visibleInPeople: false,
  approxLat: null,
  approxLng: null,
  role: 'member',
  status: 'active',
  pushToken: null,
  createdAt: new Date().toISOString(),
  ...overrides,
});

/** The record satisfies both `postSchema` and `postCardSchema`. */
export const buildPost = ({
  author = buildUser({ displayName: 'Test Author' }),
  body = 'Which dentist in North York speaks Mandarin?',
  media = [],
  ...overrides
} = {}) => ({
  id: createId(),
  cityId: TORONTO.id,
  city: TORONTO,
  authorId: author.id,
  author: toUserSummary(author),
  title: null,
  body,
  bodyPreview: body,
  media,
  mediaCount: media.length,
  tags: [],
  placeId: null,
  place: null,
  linkPreviews: [],
  pinnedReply: null,
  replyCount: 0,
  isResolved: false,
  hasScamWarning: false,
  status: 'visible',
  createdAt: new Date().toISOString(),
  editedAt: null,
  ...overrides,
});
