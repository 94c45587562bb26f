import client from './client';

export const getSearchResults = (params, config) => client.get('/search', { params, ...config });
