import client from './client';

export const geocodeAddress = (body) => client.post('/geocode', body);
