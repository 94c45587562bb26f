import { useEffect } from 'react';

import { useOpenContent } from '../hooks/useOpenContent';

/** Opens the pending link. Mount it only once the content screens can be navigated to. */
const PendingLinkOpener = ({ pendingLink: { target, clear } }) => {
  const openContent = useOpenContent();

  useEffect(() => {
    if (!target) return;
    openContent(target);
    clear();
  }, [target, clear, openContent]);

  return null;
};

export default PendingLinkOpener;
