import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { screen } from '@testing-library/react-native';

import { renderScreen } from './renderApp';

/** `article` is the fake server's own record, so a test reads saves from it. */
export const openEditor = async (article) => {
  const server = createFakeServer({
    user: { role: 'editor' },
    records: { articles: article ? [article] : [] },
  });
  const result = await renderScreen('ArticleEditor', { server, params: { id: article?.id } });
  await screen.findByLabelText('English title');
  return result;
};

export const saveAsOtherEditor = (article, changes) =>
  Object.assign(article, changes, { version: article.version + 1 });
