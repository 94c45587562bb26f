export const LEGAL_PAGES = [
  'terms',
  'community-rules',
  'privacy',
  'child-safety',
  'account-deletion',
  'contact',
];

export const buildLegalPath = (page, localeTag) => `/legal/${page}?lang=${localeTag}`;
