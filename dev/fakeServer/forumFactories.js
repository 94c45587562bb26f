import { buildUser } from './factories.js';
import { createId, toUserSummary } from './records.js';

export const buildReply = ({
  author = buildUser({ displayName: 'Test Replier' }),
  ...overrides
}) => ({
  id: createId(),
  parentId: null,
  authorId: author.id,
  author: toUserSummary(author),
  body: 'Dr. Li at Yonge and Finch does.',
  linkPreviews: [],
  status: 'visible',
  hasScamWarning: false,
  createdAt: new Date().toISOString(),
  editedAt: null,
  ...overrides,
});
