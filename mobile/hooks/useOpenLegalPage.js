import { buildLegalPath } from '@guzhi/contract/legal';
import { useTranslation } from 'react-i18next';

import { openExternalUrl } from '../utils/externalLinks';
import { useAdapters } from './useAdapters';

/** Returns `openLegalPage(page)`, which opens one of LEGAL_PAGES in the interface language. */
export const useOpenLegalPage = () => {
  const { transport } = useAdapters();
  const { i18n } = useTranslation();

  return (page) => openExternalUrl(`${transport.apiUrl}${buildLegalPath(page, i18n.language)}`);
};
