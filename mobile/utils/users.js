/** `displayName` is null once the account is deleted. */
export const getDisplayName = (user, t) => user.displayName ?? t('common.deletedUser');
