import { createId } from './records.js';

const buildUserSummary = (displayName) => ({ id: createId(), displayName, avatarUrl: null });

export const buildBlock = (user = buildUserSummary('Blocked Member'), blockerId = createId()) => ({
  ...user,
  blockerId,
  blockedId: user.id,
  createdAt: new Date().toISOString(),
});

export const buildQueueItem = ({ targetId = createId(), ...overrides } = {}) => ({
  targetType: 'post',
  targetId,
  version: 0,
  openedAt: new Date().toISOString(),
  hiddenBy: null,
  content: { title: null, text: 'Reported text', media: [] },
  reportedVersions: [],
  link: { type: 'post', id: targetId },
  reasons: [{ reason: 'spam', reportCount: 2 }],
  defaultReason: 'spam',
  reportNotes: [],
  scamPhrases: [],
  appeals: [],
  author: buildUserSummary('Reported Author'),
  authorRecord: {
    status: 'active',
    joinedAt: new Date().toISOString(),
    reportCount: 4,
    hideCount: 1,
    suspensionCount: 0,
  },
  allowedActions: ['dismiss', 'hide', 'suspend'],
  ...overrides,
});

/** The record satisfies both `decisionSchema` and `logEntrySchema`. */
export const buildLoggedAction = (overrides) => ({
  id: createId(),
  targetType: 'post',
  targetId: createId(),
  action: 'hide',
  reason: 'spam',
  note: null,
  includesAllContent: false,
  excerpt: 'Reported text',
  author: buildUserSummary('Reported Author'),
  moderator: buildUserSummary('Other Moderator'),
  isActive: true,
  canAppeal: true,
  appealState: null,
  createdAt: new Date().toISOString(),
  ...overrides,
});
