import client from './client';

export const getQueue = (params, config) => client.get('/moderation/queue', { params, ...config });

export const getQueueItem = ({ targetType, targetId }, config) =>
  client.get(`/moderation/targets/${targetType}/${targetId}`, config);

export const getLog = (params, config) => client.get('/moderation/log', { params, ...config });

export const createAction = (body) => client.post('/moderation/actions', body);
