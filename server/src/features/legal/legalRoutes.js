import { LEGAL_PAGES } from '@guzhi/contract/legal';

import { showLegalPage } from './legalPages.js';

export const legalRoutes = LEGAL_PAGES.map((page) => ({
  method: 'get',
  path: `/legal/${page}`,
  summary: `Show the ${page} page, in the language of ?lang= or Accept-Language`,
  access: 'public',
  contentTypes: ['text/html'],
  handle: (context, { c }) => showLegalPage(context, c, page),
}));
