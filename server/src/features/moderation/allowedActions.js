import { MODERATOR_ACTIONS } from '@guzhi/contract/moderation';

/** The actions that would change the case. The queue offers these, and the API refuses the rest. */
export const listAllowedActions = (moderator, { target, author, moderationCase }) => {
  const { hasOpenReports, hasOpenAppeal, scamPhrases, hiddenBy } = moderationCase;
  const isFlagged = hasOpenReports || scamPhrases.length > 0;
  const isAllowed = {
    dismiss: isFlagged,
    hide: hiddenBy !== 'moderator' && (isFlagged || !target.isDeleted),
    restore: hiddenBy !== null,
    suspend: author.status === 'active' && author.id !== moderator.id,
    unsuspend: author.status === 'suspended',
    reject_appeal: hasOpenAppeal,
  };
  return MODERATOR_ACTIONS.filter((action) => isAllowed[action]);
};
