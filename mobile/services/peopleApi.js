import client from './client';

export const getMembers = (params, config) => client.get('/people', { params, ...config });

export const getCells = (params, config) => client.get('/people/cells', { params, ...config });

export const getSchools = (params, config) => client.get('/people/schools', { params, ...config });

export const getProfile = (id, config) => client.get(`/users/${id}`, config);

export const updateLocation = ({ lat, lng }) => client.put('/me/location', { lat, lng });
