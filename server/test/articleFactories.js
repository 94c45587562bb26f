import { requireSuccess } from '@guzhi/dev/apiClient.js';

import { createTestUser } from './factories.js';
import { createTestImage } from './mediaFactories.js';

const ARTICLE_TEXT = {
  titleZh: '测试文章',
  bodyZh: '测试正文',
  titleEn: 'Test article',
  bodyEn: 'Test body',
};

export const createTestEditor = (server, columns) =>
  createTestUser(server, { role: 'editor', ...columns });

/** A draft for the editor's city, with text in both languages and no cover. */
export const createTestDraft = (editor, fields) =>
  requireSuccess(
    editor.api.post('/articles', { cityId: editor.cityId, ...ARTICLE_TEXT, ...fields }),
  );

export const createTestArticle = async (editor, fields) => {
  const cover = await createTestImage(editor);
  return createTestDraft(editor, { coverId: cover.id, status: 'published', ...fields });
};

export const patchArticle = (editor, article, changes) =>
  editor.api.patch(`/articles/${article.id}`, changes);
