export const ACTION_STYLES = {
  dismiss: { icon: 'checkmark-circle-outline', color: 'primary' },
  restore: { icon: 'eye-outline', color: 'primary' },
  unsuspend: { icon: 'lock-open-outline', color: 'primary' },
  reject_appeal: { icon: 'close-circle-outline', color: 'purple' },
  hide: { icon: 'eye-off-outline', color: 'amber' },
  suspend: { icon: 'lock-closed-outline', color: 'danger' },
  auto_hide: { icon: 'flag-outline', color: 'blue' },
};

/** Dismissing the reports of an auto-hidden target restores it, so one button serves for both. */
export const listOfferedActions = ({ allowedActions, hiddenBy }) =>
  allowedActions.filter((action) => action !== 'restore' || hiddenBy === 'moderator');
