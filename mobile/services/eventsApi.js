import client from './client';

export const getEvents = (params, config) => client.get('/events', { params, ...config });

export const getEvent = (id, config) => client.get(`/events/${id}`, config);

export const createEvent = (body, config) => client.post('/events', body, config);

export const updateEvent = (id, body) => client.patch(`/events/${id}`, body);

export const cancelEvent = (id) => client.post(`/events/${id}/cancel`);

export const createRsvp = (eventId) => client.put(`/events/${eventId}/rsvp`);

export const cancelRsvp = (eventId) => client.delete(`/events/${eventId}/rsvp`);

export const getAttendees = (eventId, params, config) =>
  client.get(`/events/${eventId}/attendees`, { params, ...config });

export const removeAttendee = (eventId, userId) =>
  client.delete(`/events/${eventId}/attendees/${userId}`);

export const getAnnouncements = (eventId, params, config) =>
  client.get(`/events/${eventId}/announcements`, { params, ...config });

export const createAnnouncement = (eventId, body, config) =>
  client.post(`/events/${eventId}/announcements`, body, config);
