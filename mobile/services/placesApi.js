import client from './client';

export const getPlaces = (params, config) => client.get('/places', { params, ...config });

export const getPlaceMarkers = (params, config) =>
  client.get('/places/markers', { params, ...config });

export const getPlace = (id, config) => client.get(`/places/${id}`, config);

export const createPlace = (body, config) => client.post('/places', body, config);

export const updatePlace = (id, body) => client.patch(`/places/${id}`, body);

export const getPlaceReviews = (placeId, params, config) =>
  client.get(`/places/${placeId}/reviews`, { params, ...config });

export const getAuthorReviews = (params, config) => client.get('/reviews', { params, ...config });

export const getOwnReview = (placeId, config) =>
  client.get(`/places/${placeId}/reviews/me`, config);

export const saveOwnReview = (placeId, body) => client.put(`/places/${placeId}/reviews/me`, body);

export const deleteOwnReview = (placeId) => client.delete(`/places/${placeId}/reviews/me`);
