import i18n from '../locales/i18n';
import { showToast } from '../utils/toast';
import { useWriteAccess } from './useWriteAccess';

/** Backs the `requiresWrite` prop of the shared controls. */
export const useWriteGuard = (requiresWrite = true) => {
  const { canWrite, reason } = useWriteAccess();

  return {
    isBlocked: requiresWrite && !canWrite,
    showBlockReason: () => showToast(i18n.t(`common.writeBlocked.${reason}`), 'info'),
  };
};
