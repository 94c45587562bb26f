import { TORONTO } from './factories.js';
import { createId, toUserSummary } from './records.js';

/** The record satisfies both `memberSchema` and `profileSchema`, and adds `cellId`. */
export const buildMember = (overrides) => ({
  id: createId(),
  displayName: 'Listed Member',
  avatarUrl: null,
  cityId: TORONTO.id,
  city: TORONTO,
  interests: [],
  industry: null,
  school: null,
  cellId: 1,
  approxLat: 43.65,
  approxLng: -79.4,
  isApproximate: false,
  isInPeople: true,
  isHidden: false,
  contact: null,
  createdAt: new Date().toISOString(),
  ...overrides,
});

export const buildContact = ({ user = buildMember(), state = 'received', ...overrides } = {}) => ({
  id: createId(),
  state,
  user: toUserSummary(user),
  note: 'Badminton on Saturday?',
  details: state === 'accepted' ? { wechatId: 'listed_member', phone: null } : null,
  updatedAt: new Date().toISOString(),
  ...overrides,
});
