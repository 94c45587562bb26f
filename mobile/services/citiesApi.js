import client from './client';

export const getCities = (params, config) => client.get('/cities', { params, ...config });

export const getHome = (cityId) => client.get(`/cities/${cityId}/home`);
