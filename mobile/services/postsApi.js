import client from './client';

export const getPosts = (params, config) => client.get('/posts', { params, ...config });

export const getPost = (id, config) => client.get(`/posts/${id}`, config);

export const createPost = (body, config) => client.post('/posts', body, config);

export const updatePost = (id, body) => client.patch(`/posts/${id}`, body);

export const deletePost = (id) => client.delete(`/posts/${id}`);

export const getReplies = (postId, params, config) =>
  client.get(`/posts/${postId}/replies`, { params, ...config });

export const createReply = (postId, body, config) =>
  client.post(`/posts/${postId}/replies`, body, config);

export const updateReply = (id, body) => client.patch(`/replies/${id}`, body);

export const deleteReply = (id) => client.delete(`/replies/${id}`);

export const getTags = (params, config) => client.get('/tags', { params, ...config });
