import client from './client';

export const getBlocks = (params, config) => client.get('/blocks', { params, ...config });

export const blockUser = (userId) => client.put(`/blocks/${userId}`);

export const unblockUser = (userId) => client.delete(`/blocks/${userId}`);

export const createReport = (body) => client.post('/reports', body);

export const getDecisions = (params, config) => client.get('/me/decisions', { params, ...config });

export const getSuspension = (config) => client.get('/me/suspension', config);

export const createAppeal = (body) => client.post('/appeals', body);
