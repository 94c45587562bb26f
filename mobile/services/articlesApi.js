import client from './client';

export const getArticles = (params, config) => client.get('/articles', { params, ...config });

export const getArticle = (id, config) => client.get(`/articles/${id}`, config);

export const getDeskArticles = (params, config) =>
  client.get('/editor/articles', { params, ...config });

export const createArticle = (body, config) => client.post('/articles', body, config);

export const updateArticle = (id, body) => client.patch(`/articles/${id}`, body);

export const deleteArticle = (id) => client.delete(`/articles/${id}`);

export const previewArticleBody = (body, config) => client.post('/editor/preview', body, config);
